import type { Episode } from '@portico/content';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../../hooks/useDependencies';
import { useLanguage } from '../../../i18n/useLanguage';
import { buildTrackFileName, type EpisodeTrack } from '../services/episodeTrack';

/** `episode` must come from the content of the active language. */
export function useEpisodeTrack(episode: Episode): EpisodeTrack {
  const { t } = useTranslation();
  const { apiBaseUrl } = useDependencies();
  const language = useLanguage();
  const artist = t('podcast.lockScreenArtist', { number: episode.number });
  return useMemo(
    () => ({
      episode,
      streamUrl: apiBaseUrl + episode.audioUrl,
      fileName: buildTrackFileName(episode.id, language),
      metadata: { title: episode.title, artist },
    }),
    [apiBaseUrl, artist, episode, language],
  );
}
