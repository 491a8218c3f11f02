import {
  deriveTextChecksum,
  hasSameJournalText,
  type LiveRecord,
  type SyncRecord,
} from '../records';
import { createConflictCopy } from './conflictCopy';

const MAX_REPLACED_VERSION_COUNT = 200;

/** A version of a record, and the device that sent it. */
export interface DeviceRecord {
  record: SyncRecord;
  deviceId: string;
}

export interface ReplacedVersion {
  updatedAt: number;
  baseUpdatedAt: number | null;
  /** Null for a tombstone. */
  textChecksum: string | null;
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

/** False for an imported version, and for a synced one that returns from a backup file. */
function isEdited(version: Pick<SyncRecord, 'updatedAt' | 'baseUpdatedAt'>): boolean {
  return version.updatedAt !== version.baseUpdatedAt;
}

/** Returns whether `incoming` was written without knowledge of `stored`. */
function isStoredUnseen(stored: StoredRecord, incoming: DeviceRecord): boolean {
  const isOwnEdit = stored.deviceId === incoming.deviceId && isEdited(stored.record);
  return !isOwnEdit && incoming.record.baseUpdatedAt !== stored.record.updatedAt;
}

/** Returns whether `stored` was written without knowledge of `incoming`. */
function isIncomingUnseen(stored: StoredRecord, { record }: DeviceRecord): boolean {
  const { replacedVersions = [] } = stored;
  const replacedVersion = replacedVersions.find(({ updatedAt }) => updatedAt === record.updatedAt);
  if (replacedVersion) {
    // Two devices can give different texts the same updatedAt.
    return replacedVersion.textChecksum !== findTextChecksum(record);
  }
  const isBaseOfAnEdit = [...replacedVersions, stored.record].some(
    (version) => isEdited(version) && version.baseUpdatedAt === record.updatedAt,
  );
  return isEdited(record) || !isBaseOfAnEdit;
}

function appendReplacedVersion({ record, replacedVersions = [] }: StoredRecord): ReplacedVersion[] {
  if (record.type !== 'journalEntry') {
    return [];
  }
  const { updatedAt, baseUpdatedAt } = record;
  const version = { updatedAt, baseUpdatedAt, textChecksum: findTextChecksum(record) };
  return [...replacedVersions, version].slice(-MAX_REPLACED_VERSION_COUNT);
}

function findTextChecksum(record: SyncRecord): string | null {
  return isLiveJournalEntry(record) ? deriveTextChecksum(record.data) : null;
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
