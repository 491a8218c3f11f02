import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientCard } from '../../../components/GradientCard';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { Text } from '../../../components/Text';
import { type GradientName, spacing } from '../../../theme';

export interface StepProps {
  onComplete: () => void;
}

export const STEP_ILLUSTRATION_SIZE = 64;

interface StepLayoutProps {
  gradient: GradientName;
  illustration: ReactNode;
  title: string;
  message: string;
  actions: ReactNode;
  children?: ReactNode;
}

export function StepLayout({
  gradient,
  illustration,
  title,
  message,
  actions,
  children,
}: StepLayoutProps): ReactElement {
  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <GradientCard gradient={gradient} hasCornerCircles style={styles.introduction}>
        {illustration}
        <Text variant="screenTitle" color="onAccent" role="heading" align="center">
          {title}
        </Text>
        <Text color="onAccentSecondary" align="center">
          {message}
        </Text>
      </GradientCard>
      {children}
      <View style={styles.actions}>{actions}</View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
  },
  actions: { gap: spacing.sm, marginTop: spacing.xs },
});
