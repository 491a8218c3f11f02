import {
  MAX_PUSH_BYTE_COUNT,
  MAX_PUSH_RECORD_COUNT,
  splitIntoPushBatches,
  type SyncRecord,
} from '@portico/core';
import { and, count, eq, getTableColumns, gt, isNotNull, isNull, sql } from 'drizzle-orm';

import { cacheStatements } from './database';
import type { LocalStore } from './LocalStore';
import { getRecordData } from './recordRepository';
import { recordVersions, type SyncStatus } from './schema/recordVersions';

export interface UnsyncedCounts {
  pendingCount: number;
  rejectedCount: number;
}

interface PushBatch {
  records: SyncRecord[];
  /** The `afterRowId` of the next batch. */
  lastRowId: number;
}

/** Matches no version. Unlike null, it does not mark a record as never synced. */
const UNKNOWN_BASE_UPDATED_AT = 0;

const { syncStatus, ...versionColumns } = getTableColumns(recordVersions);
const rowId = sql<number>`rowid`;
const hasStatus = eq(syncStatus, sql.placeholder('status'));
const isPending = eq(syncStatus, 'pending');
const isTombstone = eq(recordVersions.deleted, true);

const getStatements = cacheStatements((database) => ({
  countVersions: database
    .select({ count: count() })
    .from(recordVersions)
    .where(hasStatus)
    .prepare(),
  selectPendingVersions: database
    .select({ rowId, version: versionColumns })
    .from(recordVersions)
    .where(and(isPending, gt(rowId, sql.placeholder('afterRowId'))))
    .orderBy(rowId)
    .limit(MAX_PUSH_RECORD_COUNT)
    .prepare(),
  queueVersions: database
    .update(recordVersions)
    .set({ syncStatus: 'pending' })
    .where(hasStatus)
    .prepare(),
  invalidateBaseVersions: database
    .update(recordVersions)
    .set({ baseUpdatedAt: UNKNOWN_BASE_UPDATED_AT })
    .where(isNotNull(recordVersions.baseUpdatedAt))
    .prepare(),
  markTombstonesUnsynced: database
    .update(recordVersions)
    .set({ baseUpdatedAt: null })
    .where(isTombstone)
    .prepare(),
  dequeueUnsyncedTombstones: database
    .update(recordVersions)
    .set({ syncStatus: 'local' })
    .where(and(isPending, isTombstone, isNull(recordVersions.baseUpdatedAt)))
    .returning({ id: recordVersions.id })
    .prepare(),
}));

export function countUnsyncedRecords(store: LocalStore): UnsyncedCounts {
  const { countVersions } = getStatements(store.database);
  return {
    pendingCount: countVersions.get({ status: 'pending' })?.count ?? 0,
    rejectedCount: countVersions.get({ status: 'rejected' })?.count ?? 0,
  };
}

/** Returns the pending records after `afterRowId` that fit in one push, or null if there are none. */
export function readPushBatch(store: LocalStore, afterRowId = 0): PushBatch | null {
  const rows = getStatements(store.database).selectPendingVersions.all({ afterRowId });
  const candidates: SyncRecord[] = [];
  // A lower bound of the UTF-8 size, which avoids reading entries that cannot fit.
  let minByteCount = 0;
  for (const { version } of rows) {
    const data = version.deleted ? null : getRecordData(store, version.type, version.id);
    candidates.push({ ...version, data } as SyncRecord);
    minByteCount += data && 'body' in data ? data.body.length : 0;
    if (minByteCount >= MAX_PUSH_BYTE_COUNT) {
      break;
    }
  }
  const [records = []] = splitIntoPushBatches(candidates);
  const lastRow = rows[records.length - 1];
  return lastRow ? { records, lastRowId: lastRow.rowId } : null;
}

export function queueRecordsWithStatus(store: LocalStore, status: SyncStatus): void {
  store.runTransaction(['syncQueue'], () => {
    getStatements(store.database).queueVersions.run({ status });
  });
}

export function invalidateBaseVersions(store: LocalStore): void {
  getStatements(store.database).invalidateBaseVersions.run();
}

export function markTombstonesUnsynced(store: LocalStore): void {
  getStatements(store.database).markTombstonesUnsynced.run();
}

/**
 * Removes the tombstones of never-synced records from the queue, and returns their count. Such a
 * tombstone of a morning entry would delete the account's own entry for that date.
 */
export function dequeueUnsyncedTombstones(store: LocalStore): number {
  return store.runTransaction(
    ['syncQueue'],
    () => getStatements(store.database).dequeueUnsyncedTombstones.all().length,
  );
}
