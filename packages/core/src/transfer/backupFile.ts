import * as z from 'zod';

import { type LiveRecord, type SyncRecord, syncRecordSchema } from '../records';
import { type BatchedTask, processInBatches } from './batchedTask';
import { ImportFileError } from './ImportFileError';
import { SkipCounter, type SkippedItem } from './skippedItems';

const BACKUP_FORMAT = 'portico-backup';
/** Increment for any change that an older app would restore incompletely, a new field included. */
const BACKUP_VERSION = 1;

const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT) });
const newerBackupSchema = z.object({ version: z.number().gt(BACKUP_VERSION) });
const backupSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  records: z.array(z.unknown()),
});

export interface BackupContent {
  records: LiveRecord[];
  skippedItems: SkippedItem[];
}

/** Yields the text of a backup file in chunks, one record per line. No page may be empty. */
export function* serializeBackup(
  pages: Iterable<LiveRecord[]>,
  exportedAt: Date,
): Generator<string> {
  yield `{"format":"${BACKUP_FORMAT}","version":${BACKUP_VERSION},"exportedAt":"${exportedAt.toISOString()}","records":[`;
  let separator = '\n';
  for (const records of pages) {
    yield separator + records.map((record) => JSON.stringify(record)).join(',\n');
    separator = ',\n';
  }
  yield '\n]}\n';
}

export function isBackupDocument(jsonDocument: unknown): boolean {
  return formatSchema.safeParse(jsonDocument).success;
}

function isRestorable(record: SyncRecord): record is LiveRecord {
  return !record.deleted && (record.type !== 'checkIn' || record.data.state === 'done');
}

export function* parseBackupDocument(jsonDocument: unknown): BatchedTask<BackupContent> {
  if (newerBackupSchema.safeParse(jsonDocument).success) {
    throw new ImportFileError('newerVersion');
  }
  const backup = backupSchema.safeParse(jsonDocument).data;
  if (!backup) {
    throw new ImportFileError('corruptFile');
  }
  const records: LiveRecord[] = [];
  const skipCounter = new SkipCounter();
  yield* processInBatches(backup.records, (values) => {
    for (const value of values) {
      const record = syncRecordSchema.safeParse(value).data;
      if (record && isRestorable(record)) {
        records.push(record);
      } else {
        skipCounter.addItems('invalidRecord');
      }
    }
  });
  return { records, skippedItems: skipCounter.listItems() };
}
