import { type Episode, loadContent } from '@portico/content';
import type { Language } from '@portico/core';

import type { LocalStore } from '../../src/db/LocalStore';
import { saveRecord } from '../../src/db/recordRepository';
import {
  buildTrackFileName,
  type EpisodeTrack,
} from '../../src/features/podcast/services/episodeTrack';

export function getEpisode(episodeNumber: number, language: Language = 'en'): Episode {
  const episode = loadContent(language).episodes.find(({ number }) => number === episodeNumber);
  if (!episode) {
    throw new Error(`episodeNumber ${episodeNumber} is not in the content of language ${language}`);
  }
  return episode;
}

export function buildEpisodeTrack(overrides: Partial<Episode> = {}): EpisodeTrack {
  const episode = { ...getEpisode(1), ...overrides };
  return {
    episode,
    streamUrl: `unconfigured://api${episode.audioUrl}`,
    fileName: buildTrackFileName(episode.id, 'en'),
    metadata: { title: episode.title, artist: 'Portico' },
  };
}

/** Saves only the record, as sync does, of an episode that was played up to `positionSec`. */
export function insertEpisodeProgress(
  store: LocalStore,
  episodeId: string,
  positionSec: number,
): void {
  saveRecord(store, 'episodeProgress', episodeId, {
    episodeId,
    positionSec,
    playedSec: positionSec,
  });
}
