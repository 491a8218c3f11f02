import type { Episode } from '@portico/content';

import { findResumableEpisodeId } from '../../../db/episodeProgressRepository';
import { useContent } from '../../../hooks/useContent';
import { useStoreQuery } from '../../../hooks/useStoreQuery';

export function useResumableEpisodeQuery(): Episode | undefined {
  const { episodesById, manifest } = useContent();
  const episodeId = useStoreQuery({
    queryKey: ['resumableEpisode', manifest.language],
    topics: ['episodeProgress', 'completion'],
    readData: (store) => findResumableEpisodeId(store, episodesById),
  });
  return episodeId === null ? undefined : episodesById.get(episodeId);
}
