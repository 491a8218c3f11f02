import type { PullResponse, PushResult, SyncRecord } from '@portico/core';

import { defineDeviceValue, setDeviceValue } from './deviceValueRepository';
import type { LocalStore } from './LocalStore';
import { getRecordVersion, putRecord, type RecordVersion } from './recordRepository';
import { getVersionStatements } from './recordStatements';
import { queueRecordsWithStatus } from './syncQueueRepository';

/**
 * New at each sign-in. The install id would not do: a system backup copies it to a second phone,
 * and the server keeps no conflict copy between two versions from one `deviceId`.
 */
export const SYNC_DEVICE_ID = defineDeviceValue('syncDeviceId', '');

export const SYNC_CURSOR = defineDeviceValue<string | null>('syncCursor', null);

/** Null until the first sync after a sign-in completes. */
export const LAST_SYNCED_AT = defineDeviceValue<number | null>('lastSyncedAt', null);

function putServerRecord(store: LocalStore, record: SyncRecord): void {
  putRecord(store, { ...record, baseUpdatedAt: record.updatedAt }, 'synced');
}

function applyPushResult(store: LocalStore, sentRecord: SyncRecord, result: PushResult): void {
  const { upsertVersion } = getVersionStatements(store.database);
  const version = getRecordVersion(store, sentRecord.type, sentRecord.id);
  const isEditedSincePush = version?.updatedAt !== sentRecord.updatedAt;
  if (result.status === 'applied') {
    const syncStatus = isEditedSincePush ? 'pending' : 'synced';
    upsertVersion.run({ ...version, baseUpdatedAt: sentRecord.updatedAt, syncStatus });
    return;
  }
  // The later edit stays queued with its base, so its push conflicts with a winner it has not seen.
  if (isEditedSincePush) {
    return;
  }
  if (result.status === 'stale') {
    putServerRecord(store, result.record);
  } else {
    upsertVersion.run({ ...version, syncStatus: 'rejected' });
  }
}

/** `results` has the order of `sentRecords`. A result affects only the version that was sent. */
export function applyPushResults(
  store: LocalStore,
  sentRecords: readonly SyncRecord[],
  results: readonly PushResult[],
): void {
  store.runTransaction(['syncQueue'], () => {
    sentRecords.forEach((record, index) => {
      const result = results[index];
      if (!result) {
        throw new Error(`The push response has no result at index ${index}`);
      }
      applyPushResult(store, record, result);
    });
  });
}

/** An unsynced change is never replaced: its push resolves the conflict and returns the winner. */
function isReplacedByPull(version: RecordVersion | null, pulledRecord: SyncRecord): boolean {
  if (!version || version.syncStatus === 'local') {
    return true;
  }
  return version.syncStatus === 'synced' && version.updatedAt < pulledRecord.updatedAt;
}

/** Commits the records of a page together with its cursor. */
export function applyPulledPage(store: LocalStore, { records, cursor }: PullResponse): void {
  store.runTransaction([], () => {
    for (const record of records) {
      if (isReplacedByPull(getRecordVersion(store, record.type, record.id), record)) {
        putServerRecord(store, record);
      }
    }
    setDeviceValue(store, SYNC_CURSOR, cursor);
  });
}

/** Makes the next sync push every record and pull from the start. */
export function queueFullSync(store: LocalStore): void {
  store.runTransaction([], () => {
    queueRecordsWithStatus(store, 'synced');
    queueRecordsWithStatus(store, 'rejected');
    setDeviceValue(store, SYNC_CURSOR, null);
  });
}
