import type { Principle } from '@portico/content';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GradientCard } from '../../../components/GradientCard';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import { PRINCIPLE_APPEARANCES } from '../principleAppearances';

export function PrincipleSummary({ principle }: { principle: Principle }): ReactElement {
  const { icon, gradient } = PRINCIPLE_APPEARANCES[principle.id];
  return (
    <GradientCard gradient={gradient} hasCornerCircles style={styles.card}>
      <Icon icon={icon} size={36} color="onAccent" />
      <Text variant="quote" color="onAccent" align="center">
        {principle.summary}
      </Text>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xxl },
});
