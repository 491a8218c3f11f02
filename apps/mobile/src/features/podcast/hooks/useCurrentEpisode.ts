import type { Episode } from '@portico/content';

import { useContent } from '../../../hooks/useContent';
import { usePlaybackState } from './usePodcastServices';

/** Returns the episode that is in the player, in the active language. */
export function useCurrentEpisode(): Episode | undefined {
  const { episodesById } = useContent();
  return usePlaybackState(({ track }) => (track ? episodesById.get(track.episode.id) : undefined));
}
