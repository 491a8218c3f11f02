import type { Episode } from '@portico/content';
import Lock from 'lucide-react-native/icons/lock';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles, radius, useAppTheme } from '../../../theme';
import { useEpisodePlayback } from '../hooks/useEpisodePlayback';
import { isPlaybackActive } from '../services/playbackState';

/** Several small buttons share a screen, so their labels name the episode. */
const VARIANTS = {
  large: { color: 'onAccent', iconSize: 28, playKey: 'play', pauseKey: 'pause' },
  small: { color: 'primaryText', iconSize: 18, playKey: 'playTitle', pauseKey: 'pauseTitle' },
} as const;

interface PlayButtonProps {
  episode: Episode;
  size: keyof typeof VARIANTS;
}

export function PlayButton({ episode, size }: PlayButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { t } = useTranslation();
  const { status, isLocked, togglePlayback } = useEpisodePlayback(episode);
  const { color, iconSize, playKey, pauseKey } = VARIANTS[size];
  const { title } = episode;
  const isActive = isPlaybackActive(status);

  if (isLocked) {
    const label = t('podcast.unlockTitle', { title });
    return <IconButton icon={Lock} color="textSecondary" label={label} onPress={togglePlayback} />;
  }
  return (
    <Touchable
      role="button"
      label={t(`podcast.player.${isActive ? pauseKey : playKey}`, { title })}
      aria-busy={status === 'loading'}
      onPress={togglePlayback}
      style={[styles.button, styles[size]]}
    >
      {status === 'loading' ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon icon={isActive ? Pause : Play} color={color} size={iconSize} isFilled />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  large: { width: 64, height: 64, backgroundColor: colors.primary },
  small: { backgroundColor: colors.primaryTint },
}));
