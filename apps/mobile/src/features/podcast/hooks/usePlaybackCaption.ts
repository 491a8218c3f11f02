import type { Episode } from '@portico/content';
import { roundPlaybackMinutes } from '@portico/core';
import { useTranslation } from 'react-i18next';

import type { ColorName } from '../../../theme';
import { useEpisodePlayback } from './useEpisodePlayback';
import { usePlaybackState } from './usePodcastServices';

/** Returns why playback has stopped, or else the remaining time. */
export function usePlaybackCaption(episode: Episode): { text: string; color: ColorName } {
  const { t } = useTranslation();
  const { status, isLocked, needsConnection } = useEpisodePlayback(episode);
  const remainingMinutes = usePlaybackState(({ positionSec }) =>
    roundPlaybackMinutes(episode.durationSec - positionSec),
  );
  if (isLocked) {
    return { text: t('subscription.premium'), color: 'textSecondary' };
  }
  if (needsConnection && (status === 'loading' || status === 'failed')) {
    return { text: t('podcast.offline.title'), color: 'warning' };
  }
  if (status === 'failed') {
    return { text: t('podcast.player.failedTitle'), color: 'danger' };
  }
  if (status === 'ended') {
    return { text: t('podcast.player.ended'), color: 'primaryText' };
  }
  return { text: t('podcast.remaining', { count: remainingMinutes }), color: 'textSecondary' };
}
