import { loadContent } from '@portico/content';
import { syncRecordSchema } from '@portico/core';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { getEpisode, insertEpisodeProgress } from '../../test/builders/episode';
import { createTestStore } from '../../test/database';
import { findResumableEpisodeId, saveEpisodeProgress } from './episodeProgressRepository';
import type { LocalStore } from './LocalStore';
import { getRecord, getRecordData } from './recordRepository';

const { episodesById } = loadContent('en');
const episode = getEpisode(1);
let store: LocalStore;

beforeEach(() => {
  vi.useFakeTimers();
  store = createTestStore();
});

afterEach(() => {
  vi.useRealTimers();
});

describe('saveEpisodeProgress', () => {
  it('writes a valid sync record for fractional seconds', () => {
    saveEpisodeProgress(store, episode, { positionSec: 12.7, addedPlayedSec: 3.4 });

    const record = syncRecordSchema.parse(getRecord(store, 'episodeProgress', episode.id));
    expect(record.data).toEqual({ episodeId: episode.id, positionSec: 12, playedSec: 3 });
  });

  it('accumulates fractions of playedSec across saves', () => {
    for (let saveCount = 1; saveCount <= 8; saveCount += 1) {
      saveEpisodeProgress(store, episode, { positionSec: saveCount * 0.25, addedPlayedSec: 0.25 });
    }

    expect(getRecordData(store, 'episodeProgress', episode.id)?.playedSec).toBe(2);
  });
});

describe('findResumableEpisodeId', () => {
  it('returns the most recently played episode', () => {
    for (const episodeId of ['episode-01', 'episode-03', 'episode-02']) {
      insertEpisodeProgress(store, episodeId, 50);
      vi.advanceTimersByTime(1000);
    }

    expect(findResumableEpisodeId(store, episodesById)).toBe('episode-02');
  });

  it('skips an episode that was played to its end', () => {
    insertEpisodeProgress(store, 'episode-02', 50);
    vi.advanceTimersByTime(1000);
    insertEpisodeProgress(store, episode.id, episode.durationSec);

    expect(findResumableEpisodeId(store, episodesById)).toBe('episode-02');
  });

  it('skips an unknown episode id', () => {
    insertEpisodeProgress(store, 'episode-13', 50);

    expect(findResumableEpisodeId(store, episodesById)).toBeNull();
  });
});
