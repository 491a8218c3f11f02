import { type BackupContent, isBackupDocument, parseBackupDocument } from './backupFile';
import type { BatchedTask } from './batchedTask';
import { type DayOneExport, parseDayOneDocuments } from './dayOne/parseDayOneExport';
import { isLoopHabitsFile, type LoopExport, parseLoopFiles } from './loop/parseLoopExport';
import { parseJsonDocuments, readSourceFiles } from './sourceFiles';

export type ImportContent =
  | ({ source: 'backup' } & BackupContent)
  | ({ source: 'dayOne' } & DayOneExport)
  | ({ source: 'loop' } & LoopExport);

/** Detects the format of `bytes` from its content and parses it. Throws `ImportFileError`. */
export function* parseImportFile(bytes: Uint8Array): BatchedTask<ImportContent> {
  const files = readSourceFiles(bytes);
  if (files.some(isLoopHabitsFile)) {
    return { source: 'loop', ...(yield* parseLoopFiles(files)) };
  }
  // Expanding and JSON parsing cannot be divided into batches, so the task pauses between them.
  yield 0;
  const jsonDocuments = parseJsonDocuments(files);
  const backupDocument = jsonDocuments.find(isBackupDocument);
  if (backupDocument) {
    return { source: 'backup', ...(yield* parseBackupDocument(backupDocument)) };
  }
  return { source: 'dayOne', ...(yield* parseDayOneDocuments(jsonDocuments)) };
}
