import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradientCard } from '../../../components/GradientCard';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useStackNavigation } from '../../../navigation/routes';
import { createThemedStyles, iconSize, radius, spacing } from '../../../theme';
import { getStructure } from '../artwork/structures';
import { useCitadelQuery } from '../hooks/useCitadelQuery';
import { CitadelArtwork } from './CitadelArtwork';
import { LevelHeading } from './LevelHeading';
import { LevelProgress } from './LevelProgress';

export function CitadelBanner(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isCompact = useIsCompactLayout();
  const citadel = useCitadelQuery();
  const { level, points } = citadel;
  const labelParts = [
    t('citadel.title'),
    t('citadel.level', { level }),
    t(`citadel.structures.${getStructure(level).id}.name`),
    t('citadel.points', { count: points }),
  ];
  return (
    <Touchable
      role="button"
      label={labelParts.join(', ')}
      onPress={() => navigation.navigate('Citadel')}
    >
      <GradientCard gradient="citadel" style={styles.stack}>
        <View style={[styles.stack, !isCompact && styles.row]}>
          <View style={[styles.artwork, !isCompact && styles.column]}>
            <CitadelArtwork level={level} />
          </View>
          <View style={[styles.labels, !isCompact && styles.column]}>
            <LevelHeading level={level} variant="sheetTitle" />
            <View style={styles.row}>
              <Text variant="secondary" color="onAccentSecondary">
                {t('citadel.title')}
              </Text>
              <Icon icon={ChevronRight} size={iconSize.sm} color="onAccent" />
            </View>
          </View>
        </View>
        <View aria-hidden>
          <LevelProgress citadel={citadel} />
        </View>
      </GradientCard>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
  labels: { gap: spacing.sm },
  artwork: {
    overflow: 'hidden',
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.accentDecoration,
  },
}));
