import type { SyncRecord } from '@portico/core';

import type { LocalStore } from '../../src/db/LocalStore';
import { getRecord, getRecordData, saveRecord } from '../../src/db/recordRepository';
import { journalEntries } from '../../src/db/schema/journal';
import { recordVersions } from '../../src/db/schema/recordVersions';
import { buildJournalEntry } from '../builders/journalEntry';

export const NO_UNSYNCED_RECORDS = { pendingCount: 0, rejectedCount: 0 };

/** Ordered by body. */
export function listEntries(store: LocalStore): (typeof journalEntries.$inferSelect)[] {
  return store.database.select().from(journalEntries).orderBy(journalEntries.body).all();
}

export function listEntryBodies(store: LocalStore): string[] {
  return listEntries(store).map((entry) => entry.body);
}

/** Ordered by type and id. */
export function listLiveRecords(store: LocalStore): SyncRecord[] {
  return store.database
    .select()
    .from(recordVersions)
    .orderBy(recordVersions.type, recordVersions.id)
    .all()
    .flatMap(({ type, id }) => getRecord(store, type, id) ?? [])
    .filter((record) => !record.deleted);
}

export function editEntry(store: LocalStore, id: string, body: string): void {
  const entry = buildJournalEntry({ ...getRecordData(store, 'journalEntry', id), body });
  saveRecord(store, 'journalEntry', id, entry);
}
