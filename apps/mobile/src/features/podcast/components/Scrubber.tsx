import type { Episode } from '@portico/content';
import { formatPlaybackTime, PLAYBACK_SKIP_SEC } from '@portico/core';
import Slider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { MIN_TOUCH_TARGET, spacing, useAppTheme } from '../../../theme';
import { useEpisodePosition } from '../hooks/useEpisodePosition';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The times flank the slider, which keeps its thumb out of the edge where iOS swipes back. */
export function Scrubber({ episode }: { episode: Episode }): ReactElement {
  const { colors } = useAppTheme();
  const { t } = useTranslation();
  const { positionSec, seekToPosition } = useEpisodePosition(episode);
  const [dragPositionSec, setDragPositionSec] = useState<number | null>(null);
  const displayedSec = dragPositionSec ?? positionSec;
  const { durationSec } = episode;

  /** A change outside a drag must not freeze the displayed position. */
  function handleValueChange(valueSec: number): void {
    setDragPositionSec((previousSec) => (previousSec === null ? null : valueSec));
  }

  function handleSlidingComplete(valueSec: number): void {
    seekToPosition(valueSec);
    setDragPositionSec(null);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const sign = nativeEvent.actionName === 'increment' ? 1 : -1;
    seekToPosition(positionSec + sign * PLAYBACK_SKIP_SEC);
  }

  return (
    <View
      accessible
      // role="slider" gets no adjustable trait on iOS.
      accessibilityRole="adjustable"
      aria-label={t('podcast.player.position')}
      aria-valuemin={0}
      aria-valuemax={durationSec}
      aria-valuenow={positionSec}
      aria-valuetext={t('podcast.player.positionValue', {
        position: formatPlaybackTime(positionSec),
        duration: formatPlaybackTime(durationSec),
      })}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <View aria-hidden style={styles.row}>
        <Text variant="caption" color="textSecondary" style={styles.time}>
          {formatPlaybackTime(displayedSec)}
        </Text>
        <Slider
          testID="scrubber"
          tapToSeek
          step={1}
          maximumValue={durationSec}
          value={displayedSec}
          minimumTrackTintColor={colors.primaryText}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.primaryText}
          onSlidingStart={setDragPositionSec}
          onValueChange={handleValueChange}
          onSlidingComplete={handleSlidingComplete}
          style={styles.slider}
        />
        <Text variant="caption" color="textSecondary" style={styles.time}>
          {t('podcast.player.remainingTime', {
            time: formatPlaybackTime(durationSec - displayedSec),
          })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  time: { fontVariant: ['tabular-nums'] },
  slider: { flex: 1, height: MIN_TOUCH_TARGET },
});
