import type { LiveRecord, SyncRecord } from '../records';
import { mergeRecord } from '../sync';
import { createConflictCopy } from '../sync/conflictCopy';

const BACKUP_DEVICE_ID = 'backup';
const LOCAL_DEVICE_ID = 'local';

export interface ImportWrites {
  /** The version to write, or null if the stored version stays. */
  record: LiveRecord | null;
  conflictCopy: LiveRecord<'journalEntry'> | null;
}

/** Merges by the sync rules, except that a stored tombstone loses: the record gets a newer version. */
export function mergeBackupRecord(
  storedRecord: SyncRecord | null,
  backupRecord: LiveRecord,
  now: number,
): ImportWrites {
  if (!storedRecord) {
    return { record: backupRecord, conflictCopy: null };
  }
  // The conflict is resolved here, so the server receives an edit of the stored version.
  const replacement = { ...backupRecord, baseUpdatedAt: storedRecord.baseUpdatedAt };
  if (storedRecord.deleted) {
    const updatedAt = Math.max(now, storedRecord.updatedAt + 1, backupRecord.updatedAt + 1);
    return { record: { ...replacement, updatedAt }, conflictCopy: null };
  }
  const { outcome, conflictCopy } = mergeRecord(
    { record: storedRecord, deviceId: LOCAL_DEVICE_ID },
    { record: backupRecord, deviceId: BACKUP_DEVICE_ID },
  );
  return {
    record: outcome === 'applied' ? replacement : null,
    // A version can lose as the stored record and later from a backup. One deviceId gives one copy.
    conflictCopy:
      conflictCopy &&
      createConflictCopy({ ...conflictCopy, id: backupRecord.id }, BACKUP_DEVICE_ID),
  };
}
