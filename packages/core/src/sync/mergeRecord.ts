import { hasSameJournalText, type LiveRecord, type SyncRecord } from '../records';
import { createConflictCopy } from './conflictCopy';

const MAX_REPLACED_VERSION_COUNT = 200;

/** A version of a record, and the device that sent it. */
export interface DeviceRecord {
  record: SyncRecord;
  deviceId: string;
}

export interface ReplacedVersion {
  deviceId: string;
  updatedAt: number;
  baseUpdatedAt: number | null;
}

export interface StoredRecord extends DeviceRecord {
  /** The versions of a journal entry that were stored before this one, without their text. */
  replacedVersions?: ReplacedVersion[];
}

export interface MergeResult {
  /** `applied`: the incoming record wins. `stale`: it loses. `unchanged`: it is already stored. */
  outcome: 'applied' | 'stale' | 'unchanged';
  /** To be written if `outcome` is `applied`. */
  winner: StoredRecord;
  /** To be inserted unless its id exists, so that a retry does not undo a change to the copy. */
  conflictCopy: LiveRecord<'journalEntry'> | null;
}

/**
 * Merges two versions of one record. The greater `updatedAt` wins, and `stored` wins a tie. Journal
 * text that loses to a version written without knowledge of it is returned as a conflict copy.
 * No clock is read: timestamps are only compared with each other, however far off they are.
 */
export function mergeRecord(stored: StoredRecord | undefined, incoming: DeviceRecord): MergeResult {
  if (!stored) {
    return { outcome: 'applied', winner: incoming, conflictCopy: null };
  }
  if (isSameVersion(stored.record, incoming.record)) {
    return { outcome: 'unchanged', winner: stored, conflictCopy: null };
  }
  if (incoming.record.updatedAt > stored.record.updatedAt) {
    return {
      outcome: 'applied',
      winner: { ...incoming, replacedVersions: appendReplacedVersion(stored) },
      conflictCopy: isStoredUnseen(stored, incoming) ? copyLosingText(stored, incoming) : null,
    };
  }
  return {
    outcome: 'stale',
    winner: stored,
    conflictCopy: isIncomingUnseen(stored, incoming) ? copyLosingText(incoming, stored) : null,
  };
}

function isSameVersion(first: SyncRecord, second: SyncRecord): boolean {
  return (
    first.updatedAt === second.updatedAt &&
    JSON.stringify(first.data) === JSON.stringify(second.data)
  );
}

/** False for an acknowledged or pulled version that is uploaded again after a server restore. */
function isEdited(version: Pick<SyncRecord, 'updatedAt' | 'baseUpdatedAt'>): boolean {
  return version.updatedAt !== version.baseUpdatedAt;
}

/** Returns whether `incoming` was written without knowledge of `stored`. */
function isStoredUnseen(stored: StoredRecord, incoming: DeviceRecord): boolean {
  const isOwnEdit = stored.deviceId === incoming.deviceId && isEdited(stored.record);
  return !isOwnEdit && incoming.record.baseUpdatedAt !== stored.record.updatedAt;
}

/** Returns whether `stored` was written without knowledge of `incoming`. */
function isIncomingUnseen(stored: StoredRecord, { record, deviceId }: DeviceRecord): boolean {
  // Two devices can produce the same updatedAt, so a retry must also match the device.
  const isRetry = stored.replacedVersions?.some(
    (version) => version.deviceId === deviceId && version.updatedAt === record.updatedAt,
  );
  return !isRetry && (isEdited(record) || !isKnownSuccessor(stored, record.updatedAt));
}

/**
 * Returns whether `stored` is known to derive from the acknowledged version `updatedAt`. After a
 * restore it may not: the server can lose that version and then accept an independent one.
 */
function isKnownSuccessor(
  { record, replacedVersions = [] }: StoredRecord,
  updatedAt: number,
): boolean {
  const wasReplaced = replacedVersions.some((version) => version.updatedAt === updatedAt);
  const wasEdited = [...replacedVersions, record].some(
    (version) => isEdited(version) && version.baseUpdatedAt === updatedAt,
  );
  return wasReplaced || wasEdited;
}

function appendReplacedVersion(stored: StoredRecord): ReplacedVersion[] {
  const { record, deviceId, replacedVersions = [] } = stored;
  if (record.type !== 'journalEntry') {
    return [];
  }
  const version = { deviceId, updatedAt: record.updatedAt, baseUpdatedAt: record.baseUpdatedAt };
  return [...replacedVersions, version].slice(-MAX_REPLACED_VERSION_COUNT);
}

function isLiveJournalEntry(record: SyncRecord): record is LiveRecord<'journalEntry'> {
  return record.type === 'journalEntry' && !record.deleted;
}

function copyLosingText(loser: DeviceRecord, winner: DeviceRecord): MergeResult['conflictCopy'] {
  if (!isLiveJournalEntry(loser.record)) {
    return null;
  }
  const isTextRetained =
    isLiveJournalEntry(winner.record) && hasSameJournalText(loser.record.data, winner.record.data);
  return isTextRetained ? null : createConflictCopy(loser.record, loser.deviceId);
}
