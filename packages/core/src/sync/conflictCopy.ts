import {
  deriveConflictCopyId,
  deriveTextChecksum,
  type JournalEntryData,
  type LiveRecord,
} from '../records';

interface LosingVersion {
  id: string;
  updatedAt: number;
  data: JournalEntryData;
}

/** Builds the `free` entry that preserves the text of a journal version that lost a conflict. */
export function createConflictCopy(
  loser: LosingVersion,
  loserDeviceId: string,
): LiveRecord<'journalEntry'> {
  // After a server restore, one device can upload a second text with the same updatedAt.
  const origin = `${loserDeviceId}:${deriveTextChecksum(loser.data)}`;
  return {
    type: 'journalEntry',
    id: deriveConflictCopyId(loser.id, loser.updatedAt, origin),
    updatedAt: loser.updatedAt,
    baseUpdatedAt: null,
    deleted: false,
    data: { ...loser.data, type: 'free', conflictOfId: loser.id },
  };
}
