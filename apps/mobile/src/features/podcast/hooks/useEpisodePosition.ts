import type { Episode } from '@portico/content';

import { getEpisodeProgress } from '../../../db/episodeProgressRepository';
import { useStoreQuery } from '../../../hooks/useStoreQuery';
import { useEpisodeTrack } from './useEpisodeTrack';
import { usePlaybackState, usePodcastServices } from './usePodcastServices';

interface EpisodePosition {
  /** Whole seconds. */
  positionSec: number;
  seekToPosition: (positionSec: number) => void;
}

/** Re-renders every second during playback, so only small leaf components should call it. */
export function useEpisodePosition(episode: Episode): EpisodePosition {
  const { playbackController } = usePodcastServices();
  const track = useEpisodeTrack(episode);
  const playerPositionSec = usePlaybackState((state) =>
    state.track?.fileName === track.fileName ? Math.floor(state.positionSec) : null,
  );
  const storedPositionSec = useStoreQuery({
    queryKey: ['episodePosition', episode.id, episode.durationSec],
    topics: ['episodeProgress'],
    readData: (store) => Math.floor(getEpisodeProgress(store, episode).positionSec),
  });
  return {
    positionSec: playerPositionSec ?? storedPositionSec,
    seekToPosition: (positionSec) => playbackController.seekTrack(track, positionSec),
  };
}
