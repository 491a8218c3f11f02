import { type Citadel, MAX_CITADEL_LEVEL } from '@portico/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import { ARTWORK_COLORS } from '../artwork/layers';
import { getStructure } from '../artwork/structures';
import { CitadelArtwork } from './CitadelArtwork';
import { LevelHeading } from './LevelHeading';
import { LevelProgress } from './LevelProgress';

export function CitadelSummary({ citadel }: { citadel: Citadel }): ReactElement {
  const { t } = useTranslation();
  const { level } = citadel;
  return (
    <Card style={styles.card}>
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
    </Card>
  );
}

const styles = StyleSheet.create({
  // The ground of the artwork continues behind the text.
  card: { gap: 0, padding: 0, overflow: 'hidden', backgroundColor: ARTWORK_COLORS.ground },
  details: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
