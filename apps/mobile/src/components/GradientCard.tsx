import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles, type GradientName, gradients, radius, spacing } from '../theme';

interface GradientCardProps {
  gradient: GradientName;
  children: ReactNode;
  hasCornerCircles?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function GradientCard({
  gradient,
  children,
  hasCornerCircles = false,
  style,
}: GradientCardProps): ReactElement {
  const styles = useStyles();
  return (
    <LinearGradient
      colors={gradients[gradient]}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.card, style]}
    >
      {hasCornerCircles && (
        <>
          <View style={[styles.circle, styles.topCircle]} />
          <View style={[styles.circle, styles.bottomCircle]} />
        </>
      )}
      {children}
    </LinearGradient>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radius.card, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    borderRadius: radius.full,
    backgroundColor: colors.accentDecoration,
  },
  topCircle: { top: -56, right: -40, width: 160, height: 160 },
  bottomCircle: { bottom: -48, left: -36, width: 120, height: 120 },
}));
