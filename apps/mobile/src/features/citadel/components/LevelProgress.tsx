import type { Citadel } from '@portico/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';

export function LevelProgress({ citadel }: { citadel: Citadel }): ReactElement {
  const { t } = useTranslation();
  const { points, level, levelFraction, pointsToNextLevel } = citadel;
  return (
    <View style={styles.progress}>
      <ProgressBar label={t('citadel.progress')} fraction={levelFraction} isOnGradient />
      <View style={styles.labels}>
        <Text variant="label" color="onAccent">
          {t('citadel.points', { count: points })}
        </Text>
        <Text variant="secondary" color="onAccentSecondary">
          {pointsToNextLevel === null
            ? t('citadel.complete')
            : t('citadel.remainingPoints', { points: pointsToNextLevel, level: level + 1 })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
