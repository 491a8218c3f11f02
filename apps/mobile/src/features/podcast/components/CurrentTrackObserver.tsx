import { useEffect } from 'react';

import { useContentAccess } from '../../subscription/hooks/useContentAccess';
import { useCurrentEpisode } from '../hooks/useCurrentEpisode';
import { useEpisodeTrack } from '../hooks/useEpisodeTrack';
import { usePodcastServices } from '../hooks/usePodcastServices';
import type { EpisodeTrack } from '../services/episodeTrack';

/** Keeps the player in the active language, and stops it when premium lapses. */
export function CurrentTrackObserver({ track }: { track: EpisodeTrack }): null {
  const { playbackController } = usePodcastServices();
  const isLocked = !useContentAccess().canAccess(track.episode);
  const localizedTrack = useEpisodeTrack(useCurrentEpisode() ?? track.episode);

  useEffect(() => {
    if (isLocked) {
      playbackController.unloadAudio('paused');
    }
  }, [isLocked, playbackController]);

  useEffect(() => {
    if (localizedTrack.fileName !== track.fileName) {
      playbackController.replaceTrack(localizedTrack);
    }
  }, [localizedTrack, playbackController, track]);

  return null;
}
