import { type LiveRecord, SETTINGS_RECORD_ID, TRANSFER_BATCH_SIZE } from '@portico/core';
import fc from 'fast-check';
import times from 'lodash/times';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { insertCheckIn, insertHabit } from '../../test/builders/habit';
import { buildJournalEntry, insertJournalEntry } from '../../test/builders/journalEntry';
import { liveRecordArbitrary } from '../../test/builders/recordArbitraries';
import { createTestStore } from '../../test/database';
import { createBackupBytes, importBytes, listLiveRecords } from '../../test/transfer';
import { backfillMissedCheckIns } from './checkInBackfillRepository';
import { setDeviceValue } from './deviceValueRepository';
import { saveEntitlement } from './entitlementRepository';
import { listHabits } from './habitRepository';
import { ACCOUNT } from './identityRepository';
import { listJournalEntries } from './journalRepository';
import type { LocalStore } from './LocalStore';
import {
  deleteRecord,
  getRecord,
  getRecordData,
  getRecordVersion,
  putRecords,
  saveRecord,
} from './recordRepository';
import { updateSettings } from './settingsRepository';

let store: LocalStore;

beforeEach(() => {
  vi.useFakeTimers({ now: new Date('2027-01-08T12:00:00Z') });
  store = createTestStore();
});

afterEach(() => {
  vi.useRealTimers();
});

function editEntry(targetStore: LocalStore, id: string, body: string): void {
  vi.advanceTimersByTime(1000);
  saveRecord(targetStore, 'journalEntry', id, buildJournalEntry({ body }));
}

function putSyncedEntry(
  targetStore: LocalStore,
  id: string,
  updatedAt: number,
  body: string,
): void {
  const version = { id, updatedAt, baseUpdatedAt: updatedAt, deleted: false } as const;
  const data = buildJournalEntry({ body });
  putRecords(targetStore, [{ type: 'journalEntry', ...version, data }], 'synced');
}

function listBodies(targetStore: LocalStore): string[] {
  return listJournalEntries(targetStore)
    .entries.map(({ body }) => body)
    .sort();
}

describe('backup', () => {
  it('gives the same records after a restore into an empty database', () => {
    const recordsArbitrary = fc.uniqueArray(liveRecordArbitrary, {
      selector: ({ type, id }) => `${type}:${id}`,
      maxLength: 60,
      size: 'max',
    });
    function assertRoundTrip(records: LiveRecord[]): void {
      const [sourceStore, emptyStore] = [createTestStore(), createTestStore()];
      putRecords(sourceStore, records, 'synced');

      importBytes(emptyStore, createBackupBytes(sourceStore));

      expect(records.map(({ type, id }) => getRecord(emptyStore, type, id))).toEqual(records);
      expect(listLiveRecords(emptyStore)).toHaveLength(records.length);
    }
    fc.assert(fc.property(recordsArbitrary, assertRoundTrip), { seed: 1, numRuns: 25 });
  });

  it('includes every record of a table with several pages', () => {
    const entryCount = 2 * TRANSFER_BATCH_SIZE + 1;
    times(entryCount, () => insertJournalEntry(store));

    expect(importBytes(createTestStore(), createBackupBytes(store)).writtenCounts).toEqual({
      journalEntry: entryCount,
    });
  });

  it('omits the account and the entitlement', () => {
    setDeviceValue(store, ACCOUNT, { userId: 'user-1', email: 'reader@example.com' });
    saveEntitlement(store, { premium: true, expiresAt: null });

    expect(JSON.parse(createBackupBytes(store).toString())).toEqual({
      format: 'portico-backup',
      version: 1,
      exportedAt: '2027-01-08T12:00:00.000Z',
      records: [],
    });
  });

  it('omits tombstones', () => {
    deleteRecord(store, 'journalEntry', insertJournalEntry(store));

    expect(JSON.parse(createBackupBytes(store).toString())).toMatchObject({ records: [] });
  });

  it('omits missed check-ins', () => {
    insertCheckIn(store, insertHabit(store, { fromDate: '2027-01-01' }), '2027-01-03');
    backfillMissedCheckIns(store, '2027-01-08');

    expect(listLiveRecords(store).map(({ type }) => type)).toEqual(['habit', 'checkIn']);
  });
});

describe('restore', () => {
  it('queues the restored records for sync', () => {
    const sourceStore = createTestStore();
    const id = insertJournalEntry(sourceStore);

    importBytes(store, createBackupBytes(sourceStore));

    expect(getRecordVersion(store, 'journalEntry', id)?.syncStatus).toBe('pending');
  });

  it('keeps an entry that was written after the backup', () => {
    const backup = createBackupBytes(store);
    insertJournalEntry(store, { body: 'New' });

    importBytes(store, backup);

    expect(listBodies(store)).toEqual(['New']);
  });

  it('keeps a newer edit and adds the backup text as a conflict copy', () => {
    const id = insertJournalEntry(store, { body: 'Old' });
    const backup = createBackupBytes(store);
    editEntry(store, id, 'New');

    importBytes(store, backup);

    expect(listJournalEntries(store).entries).toMatchObject([
      { id, body: 'New' },
      { conflictOfId: id, body: 'Old' },
    ]);
  });

  it('applies a newer backup version and keeps the stored text as a conflict copy', () => {
    const id = insertJournalEntry(store, { body: 'This phone' });
    const otherStore = createTestStore();
    editEntry(otherStore, id, 'Other phone');

    importBytes(store, createBackupBytes(otherStore));

    expect(listJournalEntries(store).entries).toMatchObject([
      { id, body: 'Other phone' },
      { conflictOfId: id, body: 'This phone' },
    ]);
  });

  it('updates the search index of a replaced entry', () => {
    const id = insertJournalEntry(store, { body: 'Anger' });
    const otherStore = createTestStore();
    editEntry(otherStore, id, 'Calm');

    importBytes(store, createBackupBytes(otherStore));

    expect(listJournalEntries(store, { query: 'calm' }).entries).toMatchObject([{ id }]);
  });

  it('adds no copy of a synced version that the stored edit derives from', () => {
    const id = insertJournalEntry(store);
    putSyncedEntry(store, id, 5, 'Old');
    const backup = createBackupBytes(store);
    editEntry(store, id, 'New');

    importBytes(store, backup);

    expect(listBodies(store)).toEqual(['New']);
  });

  it('copies a synced version once the later edit is synced too', () => {
    const id = insertJournalEntry(store);
    putSyncedEntry(store, id, 5, 'Old');
    const backup = createBackupBytes(store);
    putSyncedEntry(store, id, 9, 'New');

    importBytes(store, backup);

    expect(listBodies(store)).toEqual(['New', 'Old']);
  });

  it('keeps newer settings', () => {
    updateSettings(store, { language: 'es' });
    const backup = createBackupBytes(store);
    updateSettings(store, { language: 'pt' });

    importBytes(store, backup);

    expect(getRecordData(store, 'settings', SETTINGS_RECORD_ID)?.language).toBe('pt');
  });

  it.each([
    { clockOffsetMs: 5000, expectedOffsetMs: 5000 },
    { clockOffsetMs: -5000, expectedOffsetMs: 1 },
  ])(
    'restores a deleted entry with a new updatedAt at clock offset $clockOffsetMs',
    ({ clockOffsetMs, expectedOffsetMs }) => {
      const id = insertJournalEntry(store, { body: 'Deleted' });
      const backup = createBackupBytes(store);
      vi.advanceTimersByTime(1000);
      const deletedAt = Date.now();
      deleteRecord(store, 'journalEntry', id);
      vi.setSystemTime(deletedAt + clockOffsetMs);

      importBytes(store, backup);

      expect(getRecord(store, 'journalEntry', id)).toMatchObject({
        updatedAt: deletedAt + expectedOffsetMs,
        data: { body: 'Deleted' },
      });
    },
  );

  it('changes nothing the second time', () => {
    const editedId = insertJournalEntry(store);
    const deletedId = insertJournalEntry(store);
    insertHabit(store);
    const backup = createBackupBytes(store);
    editEntry(store, editedId, 'Edited');
    deleteRecord(store, 'journalEntry', deletedId);
    importBytes(store, backup);
    const expectedRecords = listLiveRecords(store);
    vi.advanceTimersByTime(1000);

    importBytes(store, backup);

    expect(listLiveRecords(store)).toEqual(expectedRecords);
  });

  it('copies a version once when two backups are restored alternately', () => {
    const sourceStore = createTestStore();
    const id = insertJournalEntry(sourceStore, { body: 'Old' });
    const oldBackup = createBackupBytes(sourceStore);
    editEntry(sourceStore, id, 'New');

    for (const backup of [oldBackup, createBackupBytes(sourceStore), oldBackup]) {
      importBytes(store, backup);
    }

    expect(listBodies(store)).toEqual(['New', 'Old']);
  });

  it('keeps the texts of two backups whose versions have the same updatedAt', () => {
    const id = insertJournalEntry(store, { body: 'Stored' });

    for (const body of ['First backup', 'Second backup']) {
      const sourceStore = createTestStore();
      putSyncedEntry(sourceStore, id, 1, body);
      importBytes(store, createBackupBytes(sourceStore));
    }

    expect(listBodies(store)).toEqual(['First backup', 'Second backup', 'Stored']);
  });

  it('pauses a restored habit when 20 are active', () => {
    const sourceStore = createTestStore();
    const id = insertHabit(sourceStore);
    times(20, () => insertHabit(store));

    importBytes(store, createBackupBytes(sourceStore));

    expect(listHabits(store).filter(({ archived }) => archived)).toMatchObject([{ id }]);
  });

  it('restores a backup with 21 active habits unchanged', () => {
    const sourceStore = createTestStore();
    times(21, () => insertHabit(sourceStore));

    importBytes(store, createBackupBytes(sourceStore));

    expect(listLiveRecords(store)).toEqual(listLiveRecords(sourceStore));
  });
});
