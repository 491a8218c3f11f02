import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { buildEntry } from '../../../../api/test/recordBuilders';
import { insertJournalEntry } from '../../../test/builders/journalEntry';
import { createTestStore } from '../../../test/database';
import { captureWarnings } from '../../../test/sync/setUpClients';
import type { LocalStore } from '../../db/LocalStore';
import { saveRecord } from '../../db/recordRepository';
import { readPushBatch } from '../../db/syncQueueRepository';
import { applyPulledPage, applyPushResults } from '../../db/syncRepository';
import { SyncScheduler } from './SyncScheduler';

/** Acknowledges the records that were pending when an attempt started. */
class FakeEngine {
  readonly attemptTimesSec: number[] = [];
  isFailing = false;
  durationMs = 0;

  async syncRecords(): Promise<number> {
    this.attemptTimesSec.push(Math.floor(Date.now() / 1000));
    if (this.isFailing) {
      throw new Error('The server is unavailable');
    }
    const records = readPushBatch(store)?.records ?? [];
    await new Promise((resolve) => setTimeout(resolve, this.durationMs));
    const results = records.map(({ type, id }) => ({ type, id, status: 'applied' as const }));
    applyPushResults(store, records, results);
    return Date.now();
  }
}

let store: LocalStore;
let engine: FakeEngine;
let scheduler: SyncScheduler;
let stopScheduling: () => void;

async function advanceSeconds(secondCount: number): Promise<void> {
  await vi.advanceTimersByTimeAsync(secondCount * 1000);
}

async function playEpisode(durationSec: number): Promise<void> {
  for (let positionSec = 0; positionSec < durationSec; positionSec += 5) {
    const progress = { episodeId: 'episode-01', positionSec, playedSec: positionSec };
    saveRecord(store, 'episodeProgress', progress.episodeId, progress);
    await advanceSeconds(5);
  }
}

function startScheduler(options: Partial<Pick<FakeEngine, 'isFailing' | 'durationMs'>> = {}): void {
  engine = Object.assign(new FakeEngine(), options);
  scheduler = new SyncScheduler(store, engine, new QueryClient());
  stopScheduling = scheduler.startScheduling();
}

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  captureWarnings();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  store = createTestStore();
});

afterEach(() => {
  stopScheduling();
  vi.useRealTimers();
});

describe('SyncScheduler', () => {
  it('syncs at start and once after a series of edits', async () => {
    startScheduler();
    await advanceSeconds(10);

    insertJournalEntry(store);
    insertJournalEntry(store);
    await advanceSeconds(600);

    expect(engine.attemptTimesSec).toEqual([0, 11]);
  });

  it('does not sync after a pulled change', async () => {
    startScheduler();
    await advanceSeconds(10);

    applyPulledPage(store, { records: [buildEntry('remote')], cursor: 'cursor', hasMore: false });
    await advanceSeconds(600);

    expect(engine.attemptTimesSec).toEqual([0]);
  });

  it('syncs again after an edit made during a sync', async () => {
    startScheduler({ durationMs: 10_000 });
    await advanceSeconds(2);

    insertJournalEntry(store);
    await advanceSeconds(600);

    expect(engine.attemptTimesSec).toEqual([0, 11]);
  });

  it('syncs every 30 s during playback', async () => {
    startScheduler();
    await advanceSeconds(10);

    await playEpisode(100);

    expect(engine.attemptTimesSec).toEqual([0, 40, 70, 100]);
  });

  it('backs off from 2 s, doubling, to 5 min', async () => {
    startScheduler({ isFailing: true });

    await advanceSeconds(1500);

    expect(engine.attemptTimesSec).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1110, 1410]);
  });

  it('does not reset the backoff after a change', async () => {
    startScheduler({ isFailing: true });

    await playEpisode(40);
    insertJournalEntry(store);
    await playEpisode(90);

    expect(engine.attemptTimesSec).toEqual([0, 2, 6, 14, 30, 62, 126]);
  });

  it('skips the backoff delay for syncNow', async () => {
    startScheduler({ isFailing: true });
    await advanceSeconds(10);

    await expect(scheduler.syncNow()).rejects.toThrow('unavailable');

    expect(engine.attemptTimesSec.at(-1)).toBe(10);
  });

  it('skips the backoff delay on foreground', async () => {
    startScheduler({ isFailing: true });
    await advanceSeconds(10);
    engine.isFailing = false;

    focusManager.setFocused(false);
    focusManager.setFocused(true);
    await advanceSeconds(600);

    expect(engine.attemptTimesSec).toEqual([0, 2, 6, 10]);
  });

  it('sends a pending position when the app moves to the background', async () => {
    startScheduler();
    await advanceSeconds(5);
    await playEpisode(5);

    focusManager.setFocused(false);

    expect(engine.attemptTimesSec).toEqual([0, 10]);
  });

  it('makes no attempt until the device is online', async () => {
    onlineManager.setOnline(false);
    startScheduler();
    insertJournalEntry(store);
    await advanceSeconds(100);

    onlineManager.setOnline(true);
    await advanceSeconds(600);

    expect(engine.attemptTimesSec).toEqual([100]);
  });

  it('makes no attempt after it is stopped', async () => {
    startScheduler({ isFailing: true });
    insertJournalEntry(store);

    stopScheduling();
    await advanceSeconds(600);

    expect(engine.attemptTimesSec).toEqual([0]);
  });
});
