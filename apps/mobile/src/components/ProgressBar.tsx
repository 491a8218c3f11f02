import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, useAppTheme } from '../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  height?: number;
  isOnGradient?: boolean;
}

export function ProgressBar({
  label,
  fraction,
  height = 6,
  isOnGradient = false,
}: ProgressBarProps): ReactElement {
  const { colors } = useAppTheme();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  const trackColor = isOnGradient ? colors.accentPanel : colors.border;
  const fillColor = isOnGradient ? colors.onAccent : colors.primaryText;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height, backgroundColor: trackColor }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: fillColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.full, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.full },
});
