import type { Episode } from '@portico/content';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/toastStore';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useContentAccess } from '../../subscription/hooks/useContentAccess';
import { isPlaybackActive, type PlaybackStatus } from '../services/playbackState';
import { useEpisodeTrack } from './useEpisodeTrack';
import { useDownloads, usePlaybackState, usePodcastServices } from './usePodcastServices';

interface EpisodePlayback {
  /** Null when the episode is not in the player. */
  status: PlaybackStatus | null;
  isLocked: boolean;
  isDownloaded: boolean;
  needsConnection: boolean;
  /** Shows the paywall first if the episode is locked. */
  togglePlayback: () => void;
}

/** Does not re-render as the position advances. */
export function useEpisodePlayback(episode: Episode): EpisodePlayback {
  const { t } = useTranslation();
  const { playbackController } = usePodcastServices();
  const { canAccess, requestAccess } = useContentAccess();
  const isOnline = useIsOnline();
  const track = useEpisodeTrack(episode);
  const isDownloaded = useDownloads(
    (downloads) => downloads[track.fileName]?.status === 'complete',
  );
  const status = usePlaybackState((state) =>
    state.track?.episode.id === episode.id ? state.status : null,
  );
  const needsConnection = !isOnline && !isDownloaded;

  function startPlayback(): void {
    // A paused stream can resume from its buffer.
    if (needsConnection && status !== 'paused') {
      showToast({ message: t('podcast.offline.title') });
    } else {
      playbackController.playTrack(track);
    }
  }

  function togglePlayback(): void {
    if (isPlaybackActive(status)) {
      playbackController.pausePlayback();
    } else {
      requestAccess(episode, startPlayback);
    }
  }

  return { status, isLocked: !canAccess(episode), isDownloaded, needsConnection, togglePlayback };
}
