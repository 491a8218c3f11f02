export { serializeBackup } from './backupFile';
export * from './batchedTask';
export { type DayOneExport, parseDayOneExport } from './dayOne/parseDayOneExport';
export * from './ImportFileError';
export * from './importRecords';
export { isDailyLoopHabit, suggestLoopWeekdays } from './loop/habitData';
export { type LoopExport, type LoopHabit, parseLoopExport } from './loop/parseLoopExport';
export * from './mergeBackupRecord';
export * from './parseImportFile';
export type { SkippedItem } from './skippedItems';
export {
  assertImportFileSize,
  MAX_IMPORT_BYTE_COUNT,
  MAX_IMPORT_MEGABYTE_COUNT,
} from './sourceFiles';
