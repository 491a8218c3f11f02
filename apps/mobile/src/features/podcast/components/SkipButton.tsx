import type { Episode } from '@portico/content';
import { PLAYBACK_SKIP_SEC } from '@portico/core';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useAppTheme } from '../../../theme';
import { useEpisodePosition } from '../hooks/useEpisodePosition';

const DIRECTIONS = {
  back: { Glyph: RotateCcw, offsetSec: -PLAYBACK_SKIP_SEC, labelKey: 'skipBack' },
  forward: { Glyph: RotateCw, offsetSec: PLAYBACK_SKIP_SEC, labelKey: 'skipForward' },
} as const;

interface SkipButtonProps {
  episode: Episode;
  direction: keyof typeof DIRECTIONS;
}

export function SkipButton({ episode, direction }: SkipButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { t } = useTranslation();
  const { positionSec, seekToPosition } = useEpisodePosition(episode);
  const { Glyph, offsetSec, labelKey } = DIRECTIONS[direction];
  return (
    <Touchable
      role="button"
      label={t(`podcast.player.${labelKey}`, { seconds: PLAYBACK_SKIP_SEC })}
      onPress={() => seekToPosition(positionSec + offsetSec)}
      style={styles.button}
    >
      <Glyph size={42} strokeWidth={1.3} color={colors.text} />
      <Text variant="caption" maxFontSizeMultiplier={1} style={styles.interval}>
        {PLAYBACK_SKIP_SEC}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  interval: { position: 'absolute' },
});
