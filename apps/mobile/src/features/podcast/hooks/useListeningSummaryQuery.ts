import type { Episode } from '@portico/content';

import { getListeningSummary, type ListeningSummary } from '../../../db/episodeProgressRepository';
import { useStoreQuery } from '../../../hooks/useStoreQuery';

export function useListeningSummaryQuery(episode: Episode): ListeningSummary {
  return useStoreQuery({
    queryKey: ['listeningSummary', episode.id, episode.durationSec],
    topics: ['episodeProgress', 'completion'],
    readData: (store) => getListeningSummary(store, episode),
  });
}
