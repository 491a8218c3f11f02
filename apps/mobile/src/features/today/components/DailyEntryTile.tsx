import type { CalendarDate, DailyEntryType } from '@portico/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GradientCard } from '../../../components/GradientCard';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useStackNavigation } from '../../../navigation/routes';
import { iconSize, spacing } from '../../../theme';
import { ENTRY_TYPE_ICONS } from '../../journal/entryTypeIcons';
import { useDailyEntryQuery } from '../hooks/useDailyEntryQuery';

interface DailyEntryTileProps {
  type: DailyEntryType;
  date: CalendarDate;
}

export function DailyEntryTile({ type, date }: DailyEntryTileProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isWritten = useDailyEntryQuery(type, date) !== null;
  const title = t(`journal.types.${type}`);
  const status = isWritten ? t('today.written') : t(`today.invitations.${type}`);
  return (
    <Touchable
      role="button"
      label={`${title}, ${status}`}
      onPress={() => navigation.navigate('JournalEditor', { type })}
      style={styles.tile}
    >
      <GradientCard gradient={type} style={[styles.tile, styles.card]}>
        <View style={styles.icons}>
          <Icon icon={ENTRY_TYPE_ICONS[type]} size={iconSize.lg} color="onAccent" />
          {isWritten && <Icon icon={CircleCheck} size={iconSize.lg} color="onAccent" />}
        </View>
        <Text variant="button" color="onAccent">
          {title}
        </Text>
        <Text variant="secondary" color="onAccentSecondary">
          {status}
        </Text>
      </GradientCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  card: { gap: 2 },
  icons: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: spacing.sm },
});
