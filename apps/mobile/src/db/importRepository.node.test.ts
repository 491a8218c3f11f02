import {
  addCalendarDays,
  completeTask,
  deriveImportedEntryId,
  deriveImportedHabitId,
  mergeRecord,
  type SyncRecord,
  toLocalDateTime,
  TRANSFER_BATCH_SIZE,
} from '@portico/core';
import times from 'lodash/times';
import { afterEach, assert, beforeEach, describe, expect, it, vi } from 'vitest';

import { buildDayOneArchive, buildLoopArchive } from '../../../../packages/core/test/importFiles';
import { insertHabit } from '../../test/builders/habit';
import { buildJournalEntry } from '../../test/builders/journalEntry';
import { createTestStore } from '../../test/database';
import { importBytes, listLiveRecords } from '../../test/transfer';
import { listHabitSummaries } from './habitProgressRepository';
import { listHabits } from './habitRepository';
import { previewImport, writeImport } from './importRepository';
import { listJournalEntries } from './journalRepository';
import type { LocalStore } from './LocalStore';
import { deleteRecord, getRecord, saveRecord } from './recordRepository';

const TODAY = '2027-01-08';
const ENTRY_ID = deriveImportedEntryId('A', 0);
const ONE_ENTRY_ARCHIVE = buildDayOneArchive([{ uuid: 'A', text: 'Manhã tranquila' }]);
const LARGE_ENTRY_COUNT = 2 * TRANSFER_BATCH_SIZE;
const LARGE_ARCHIVE = buildDayOneArchive(times(LARGE_ENTRY_COUNT, () => ({})));

let store: LocalStore;

beforeEach(() => {
  vi.useFakeTimers({ now: toLocalDateTime(TODAY, '12:00') });
  store = createTestStore();
});

afterEach(() => {
  vi.useRealTimers();
});

/** Builds an export of the daily habit "Read", which is done on the `dayCount` dates before today. */
function buildStreakArchive(dayCount: number): Uint8Array {
  return buildLoopArchive([
    {
      Name: 'Read',
      checkmarks: times(dayCount, (index) => [addCalendarDays(TODAY, -1 - index), 'YES_MANUAL']),
    },
  ]);
}

function createWriteTask(bytes: Uint8Array): ReturnType<typeof writeImport> {
  const { content } = completeTask(previewImport(store, bytes));
  return writeImport(store, { content, daysByHabitId: {} });
}

function getImportedEntry(sourceStore: LocalStore): SyncRecord {
  const record = getRecord(sourceStore, 'journalEntry', ENTRY_ID);
  assert(record);
  return record;
}

describe('previewImport', () => {
  it('writes nothing', () => {
    completeTask(previewImport(store, ONE_ENTRY_ARCHIVE));

    expect(listLiveRecords(store)).toEqual([]);
  });

  it('returns the counts that the import then reports', () => {
    const archive = buildLoopArchive(times(22, () => ({ checkmarks: [[TODAY, 'YES_MANUAL']] })));

    const { counts } = completeTask(previewImport(store, archive));

    expect(counts).toMatchObject({
      writtenCounts: { habit: 22, checkIn: 22 },
      pausedByLimitCount: 2,
    });
    expect(importBytes(store, archive)).toEqual(counts);
  });

  it('lists as unscheduled only the new, unarchived habits that are not daily', () => {
    const knownHabit = { Name: 'Known', FrequencyDenominator: '7' };
    importBytes(store, buildLoopArchive([knownHabit]));
    const archive = buildLoopArchive([
      knownHabit,
      { Name: 'Daily' },
      { Name: 'Archived', FrequencyDenominator: '7', 'Archived?': 'true' },
      { Name: 'Weekly', FrequencyDenominator: '7' },
    ]);

    expect(completeTask(previewImport(store, archive)).unscheduledHabits).toMatchObject([
      { name: 'Weekly' },
    ]);
  });
});

describe('writeImport', () => {
  it('makes imported entries searchable', () => {
    importBytes(store, ONE_ENTRY_ARCHIVE);

    expect(listJournalEntries(store, { query: 'manha' }).entries).toMatchObject([{ id: ENTRY_ID }]);
  });

  it('keeps the streak of a daily habit', () => {
    importBytes(store, buildStreakArchive(400));

    expect(listHabitSummaries(store, TODAY)).toMatchObject([{ streak: 400 }]);
  });

  it('pauses the habits beyond 20 active ones', () => {
    times(19, () => insertHabit(store));

    importBytes(store, buildLoopArchive([{ Name: 'Twentieth' }, { Name: 'Excess' }]));

    expect(listHabits(store).filter(({ archived }) => archived)).toMatchObject([
      { name: 'Excess', schedules: [{ fromDate: TODAY, days: [] }] },
    ]);
  });

  it('yields the completed fraction after each batch', () => {
    expect([...createWriteTask(LARGE_ARCHIVE)]).toEqual([0.5, 1]);
  });

  it('notifies subscribers once', () => {
    const handleChange = vi.fn();
    store.subscribeToChanges(['journalEntry'], handleChange);

    importBytes(store, LARGE_ARCHIVE);

    expect(handleChange).toHaveBeenCalledOnce();
  });

  it('writes no habit before all of its check-ins', () => {
    createWriteTask(buildStreakArchive(TRANSFER_BATCH_SIZE + 1)).next();

    expect(listLiveRecords(store).map(({ type }) => type)).toEqual(
      times(TRANSFER_BATCH_SIZE, () => 'checkIn'),
    );
  });
});

describe('a repeated import', () => {
  it.each([
    ['Day One', ONE_ENTRY_ARCHIVE],
    ['Loop', buildStreakArchive(3)],
  ])('of a %s file changes nothing', (_source, archive) => {
    importBytes(store, archive);
    const expectedRecords = listLiveRecords(store);
    vi.setSystemTime(toLocalDateTime('2027-02-01'));

    expect(importBytes(store, archive).writtenCounts).toEqual({});
    expect(listLiveRecords(store)).toEqual(expectedRecords);
  });

  it('does not overwrite an edited entry', () => {
    importBytes(store, ONE_ENTRY_ARCHIVE);
    saveRecord(store, 'journalEntry', ENTRY_ID, buildJournalEntry({ body: 'Edited' }));

    importBytes(store, ONE_ENTRY_ARCHIVE);

    expect(listJournalEntries(store).entries).toMatchObject([{ body: 'Edited' }]);
  });

  it('does not restore a deleted entry', () => {
    importBytes(store, ONE_ENTRY_ARCHIVE);
    deleteRecord(store, 'journalEntry', ENTRY_ID);

    importBytes(store, ONE_ENTRY_ARCHIVE);

    expect(listLiveRecords(store)).toEqual([]);
  });

  it('on a second device loses to a deletion in sync, without a conflict copy', () => {
    importBytes(store, ONE_ENTRY_ARCHIVE);
    deleteRecord(store, 'journalEntry', ENTRY_ID);
    vi.setSystemTime(toLocalDateTime('2027-02-01'));
    const secondStore = createTestStore();
    importBytes(secondStore, ONE_ENTRY_ARCHIVE);

    const result = mergeRecord(
      { record: getImportedEntry(store), deviceId: 'first' },
      { record: getImportedEntry(secondStore), deviceId: 'second' },
    );

    expect(result).toMatchObject({ outcome: 'stale', conflictCopy: null });
  });

  it('adds the new check-ins of a known habit', () => {
    importBytes(store, buildStreakArchive(3));

    expect(importBytes(store, buildStreakArchive(5)).writtenCounts).toEqual({ checkIn: 2 });
  });

  it('adds no check-in of a deleted habit', () => {
    importBytes(store, buildStreakArchive(3));
    deleteRecord(store, 'habit', deriveImportedHabitId('Read'));

    expect(importBytes(store, buildStreakArchive(5)).writtenCounts).toEqual({});
  });

  it('completes an interrupted import', () => {
    createWriteTask(LARGE_ARCHIVE).next();

    expect(importBytes(store, LARGE_ARCHIVE).unchangedCount).toBe(TRANSFER_BATCH_SIZE);
    expect(listLiveRecords(store)).toHaveLength(LARGE_ENTRY_COUNT);
  });
});
