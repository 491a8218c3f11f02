import { type Citadel, MAX_CITADEL_LEVEL } from '@portico/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GradientCard } from '../../../components/GradientCard';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import { getStructure } from '../artwork/structures';
import { CitadelArtwork } from './CitadelArtwork';
import { LevelHeading } from './LevelHeading';
import { LevelProgress } from './LevelProgress';

export function CitadelSummary({ citadel }: { citadel: Citadel }): ReactElement {
  const { t } = useTranslation();
  const { level } = citadel;
  return (
    <GradientCard gradient="citadel" style={styles.card}>
      <CitadelArtwork level={level} />
      <View style={styles.details}>
        <LevelHeading level={level} variant="wordmark" />
        <Text color="onAccentSecondary">
          {t(`citadel.structures.${getStructure(level).id}.motto`)}
        </Text>
        <LevelProgress citadel={citadel} />
        {level < MAX_CITADEL_LEVEL && (
          <Text variant="label" color="highlight">
            {t('citadel.next', {
              name: t(`citadel.structures.${getStructure(level + 1).id}.name`),
            })}
          </Text>
        )}
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  details: { gap: spacing.md, padding: spacing.lg },
});
