import { createExcerpt, type DailyEntryType } from '@portico/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradientCard } from '../../../components/GradientCard';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { ReviewDay } from '../../../db/journalHistoryRepository';
import { useFormatters } from '../../../i18n/useFormatters';
import { useStackNavigation } from '../../../navigation/routes';
import { createThemedStyles, iconSize, radius, spacing } from '../../../theme';
import { ENTRY_TYPE_ICONS } from '../../journal/entryTypeIcons';

const EXCERPT_LENGTH = 160;

interface ReviewEntryTileProps {
  day: ReviewDay;
  type: DailyEntryType;
}

export function ReviewEntryTile({ day, type }: ReviewEntryTileProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useStackNavigation();
  const entry = day[type];
  const typeName = t(`journal.shortTypes.${type}`);
  const text = entry ? createExcerpt(entry.body, [], EXCERPT_LENGTH) : t('review.notWritten');
  const color = entry ? 'onAccent' : 'textSecondary';
  const content = (
    <>
      <View style={styles.heading}>
        <Icon icon={ENTRY_TYPE_ICONS[type]} size={iconSize.sm} color={color} />
        <Text variant="overline" color={color}>
          {typeName}
        </Text>
      </View>
      <Text variant="secondary" color={color}>
        {text}
      </Text>
    </>
  );
  return (
    <Touchable
      role="button"
      label={`${formatDate(day.date, 'weekdayMonthDay')}, ${typeName}. ${text}`}
      onPress={() => navigation.navigate('JournalEditor', { type, date: day.date })}
      style={styles.target}
    >
      {entry ? (
        <GradientCard gradient={type} style={styles.tile}>
          {content}
        </GradientCard>
      ) : (
        <View style={[styles.tile, styles.emptyTile]}>{content}</View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { flexGrow: 1 },
  tile: { flexGrow: 1, gap: spacing.xs, padding: spacing.md },
  emptyTile: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
