import type { Episode } from '@portico/content';
import { type Language, LANGUAGES } from '@portico/core';

import { useContent } from '../../../hooks/useContent';
import type { DownloadedFile } from '../../../platform/downloadStorage';
import { buildTrackFileName } from '../services/episodeTrack';
import { useDownloads } from './usePodcastServices';

interface DownloadedEpisode extends DownloadedFile {
  episode: Episode;
  /** The language of the recording. `episode` is in the active language. */
  language: Language;
}

/** Lists the complete downloads of every language, in episode order. */
export function useDownloadedEpisodes(): DownloadedEpisode[] {
  const { episodes } = useContent();
  const downloads = useDownloads((state) => state);
  return episodes.flatMap((episode) =>
    LANGUAGES.flatMap((language) => {
      const fileName = buildTrackFileName(episode.id, language);
      const download = downloads[fileName];
      return download?.status === 'complete'
        ? [{ episode, language, fileName, sizeBytes: download.sizeBytes }]
        : [];
    }),
  );
}
