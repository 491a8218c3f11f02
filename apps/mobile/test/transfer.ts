import { completeTask, type ImportRequest, type LiveRecord, serializeBackup } from '@portico/core';

import { iterateBackupPages } from '../src/db/backupRepository';
import { type ImportCounts, previewImport, writeImport } from '../src/db/importRepository';
import type { LocalStore } from '../src/db/LocalStore';

export function listLiveRecords(store: LocalStore): LiveRecord[] {
  return [...iterateBackupPages(store)].flat();
}

export function createBackupBytes(store: LocalStore): Buffer {
  const chunks = serializeBackup(iterateBackupPages(store), new Date());
  return Buffer.concat(Array.from(chunks, (chunk) => Buffer.from(chunk)));
}

export function importBytes(
  store: LocalStore,
  bytes: Uint8Array,
  daysByHabitId: ImportRequest['daysByHabitId'] = {},
): ImportCounts {
  const { content } = completeTask(previewImport(store, bytes));
  return completeTask(writeImport(store, { content, daysByHabitId }));
}
