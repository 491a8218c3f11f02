import type { Episode } from '@portico/content';
import {
  isListeningComplete,
  isListeningResumable,
  type ListeningProgress,
  resolveListeningProgress,
  roundPlaybackMinutes,
  truncateListeningProgress,
} from '@portico/core';
import { desc, gt } from 'drizzle-orm';

import { isItemFinished, markItemFinished } from './completionRepository';
import { cacheStatements } from './database';
import { defineDeviceValue, getDeviceValue, setDeviceValue } from './deviceValueRepository';
import type { LocalStore } from './LocalStore';
import { getRecordData, saveRecord } from './recordRepository';
import { episodeProgress } from './schema/progress';

/** What this device last saved, by episode id, with the fractions and duration that a record omits. */
const LOCAL_PROGRESS = defineDeviceValue<Record<string, ListeningProgress>>(
  'listeningProgress',
  {},
);

export interface ListeningSummary {
  isFinished: boolean;
  /** Null when there is nothing to resume. */
  remainingMinutes: number | null;
}

const getStatements = cacheStatements((database) => ({
  selectStartedIds: database
    .select({ id: episodeProgress.id })
    .from(episodeProgress)
    .where(gt(episodeProgress.positionSec, 0))
    .orderBy(desc(episodeProgress.updatedAt))
    .prepare(),
}));

export function getEpisodeProgress(store: LocalStore, episode: Episode): ListeningProgress {
  const { id, durationSec } = episode;
  const record = getRecordData(store, 'episodeProgress', id);
  return record
    ? resolveListeningProgress(record, getDeviceValue(store, LOCAL_PROGRESS)[id], durationSec)
    : { positionSec: 0, playedSec: 0, durationSec };
}

/** Stores `positionSec`, adds `addedPlayedSec` to the total, and finishes the episode when due. */
export function saveEpisodeProgress(
  store: LocalStore,
  episode: Episode,
  { positionSec, addedPlayedSec }: { positionSec: number; addedPlayedSec: number },
): void {
  const { id, durationSec } = episode;
  store.runTransaction(['episodeProgress'], () => {
    const playedSec = getEpisodeProgress(store, episode).playedSec + addedPlayedSec;
    const progress = { positionSec, playedSec, durationSec };
    saveRecord(store, 'episodeProgress', id, {
      episodeId: id,
      ...truncateListeningProgress(progress),
    });
    setDeviceValue(store, LOCAL_PROGRESS, {
      ...getDeviceValue(store, LOCAL_PROGRESS),
      [id]: progress,
    });
    if (isListeningComplete(progress)) {
      markItemFinished(store, { kind: 'episode', id });
    }
  });
}

export function getListeningSummary(store: LocalStore, episode: Episode): ListeningSummary {
  const progress = getEpisodeProgress(store, episode);
  const isFinished = isItemFinished(store, { kind: 'episode', id: episode.id });
  return {
    isFinished,
    remainingMinutes: isListeningResumable(progress, isFinished)
      ? roundPlaybackMinutes(progress.durationSec - progress.positionSec)
      : null,
  };
}

/** Returns the id of the most recently played episode of `episodesById` that can be resumed. */
export function findResumableEpisodeId(
  store: LocalStore,
  episodesById: ReadonlyMap<string, Episode>,
): string | null {
  const row = getStatements(store.database)
    .selectStartedIds.all()
    .find(({ id }) => {
      const episode = episodesById.get(id);
      return episode && getListeningSummary(store, episode).remainingMinutes !== null;
    });
  return row?.id ?? null;
}
