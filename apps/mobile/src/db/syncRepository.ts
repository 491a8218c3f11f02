import type { PullResponse, PushResult, SyncRecord } from '@portico/core';

import { defineDeviceValue, setDeviceValue } from './deviceValueRepository';
import type { LocalStore } from './LocalStore';
import {
  getRecordVersion,
  putRecords,
  putRecordVersions,
  type RecordVersion,
} from './recordRepository';
import { invalidateBaseVersions, queueRecordsWithStatus } from './syncQueueRepository';

/**
 * New at each sign-in. The install id would not do: a system backup copies it to a second phone,
 * and the server keeps no conflict copy between two versions from one `deviceId`.
 */
export const SYNC_DEVICE_ID = defineDeviceValue('syncDeviceId', '');

export const SYNC_CURSOR = defineDeviceValue<string | null>('syncCursor', null);

/** True while the cursor can be past the account's version of a record with the status `local`. */
export const HAS_SKIPPED_RECORDS = defineDeviceValue('hasSkippedRecords', false);

/** Null until the first sync after a sign-in completes. */
export const LAST_SYNCED_AT = defineDeviceValue<number | null>('lastSyncedAt', null);

/** A pushed version that the server refused as stale, and the version that won. */
export interface LostConflict {
  sentRecord: SyncRecord;
  winner: SyncRecord;
}

function putServerRecords(store: LocalStore, records: readonly SyncRecord[]): void {
  const syncedRecords = records.map((record) => ({ ...record, baseUpdatedAt: record.updatedAt }));
  putRecords(store, syncedRecords, 'synced');
}

/**
 * `results` has the order of `sentRecords`. A result affects only the version that was sent.
 * Stale records stay pending, and are returned for `applyConflictWinners`.
 */
export function applyPushResults(
  store: LocalStore,
  sentRecords: readonly SyncRecord[],
  results: readonly PushResult[],
): LostConflict[] {
  const versions: RecordVersion[] = [];
  const lostConflicts: LostConflict[] = [];
  sentRecords.forEach((sentRecord, index) => {
    const result = results[index];
    const version = getRecordVersion(store, sentRecord.type, sentRecord.id);
    if (!result || !version) {
      throw new Error(`The pushed record at index ${index} has no result or no stored version`);
    }
    const isEditedSincePush = version.updatedAt !== sentRecord.updatedAt;
    if (result.status === 'applied') {
      const syncStatus = isEditedSincePush ? 'pending' : 'synced';
      versions.push({ ...version, baseUpdatedAt: sentRecord.updatedAt, syncStatus });
    } else if (result.status === 'stale') {
      lostConflicts.push({ sentRecord, winner: result.record });
    } else if (!isEditedSincePush) {
      versions.push({ ...version, syncStatus: 'rejected' });
    }
  });
  putRecordVersions(store, versions);
  return lostConflicts;
}

/** A record edited since its push stays queued with its base, so its next push conflicts again. */
export function applyConflictWinners(store: LocalStore, conflicts: readonly LostConflict[]): void {
  const winners = conflicts
    .filter(
      ({ sentRecord: { type, id, updatedAt } }) =>
        getRecordVersion(store, type, id)?.updatedAt === updatedAt,
    )
    .map(({ winner }) => winner);
  putServerRecords(store, winners);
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
  const newerRecords = records.filter((record) =>
    isReplacedByPull(getRecordVersion(store, record.type, record.id), record),
  );
  store.runTransaction([], () => {
    putServerRecords(store, newerRecords);
    setDeviceValue(store, SYNC_CURSOR, cursor);
  });
}

/** Replaces `local` tombstones only, and leaves the cursor unchanged. */
export function applySkippedRecords(store: LocalStore, records: readonly SyncRecord[]): void {
  putServerRecords(
    store,
    records.filter(({ type, id }) => getRecordVersion(store, type, id)?.syncStatus === 'local'),
  );
}

/**
 * Makes the next sync push every record and pull from the start. The server has another history,
 * in which a `baseUpdatedAt` of this device can match text that the device has never seen.
 */
export function queueFullSync(store: LocalStore): void {
  store.runTransaction([], () => {
    invalidateBaseVersions(store);
    queueRecordsWithStatus(store, 'synced');
    queueRecordsWithStatus(store, 'rejected');
    setDeviceValue(store, SYNC_CURSOR, null);
  });
}
