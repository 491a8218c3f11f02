import type { Episode } from '@portico/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '../../../components/ProgressBar';
import { useEpisodePosition } from '../hooks/useEpisodePosition';

interface EpisodeProgressBarProps {
  episode: Episode;
  height: number;
}

/** Hidden from screen readers, which get the remaining time from the label beside it. */
export function EpisodeProgressBar({ episode, height }: EpisodeProgressBarProps): ReactElement {
  const { t } = useTranslation();
  const { positionSec } = useEpisodePosition(episode);
  return (
    <View aria-hidden>
      <ProgressBar
        label={t('podcast.player.position')}
        fraction={positionSec / episode.durationSec}
        height={height}
      />
    </View>
  );
}
