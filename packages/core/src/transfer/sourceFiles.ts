import { type UnzipFileFilter, type Unzipped, unzipSync } from 'fflate';

import { ImportFileError, type ImportFileErrorCode } from './ImportFileError';

/** Applies to the selected file, and again to the expanded text files of an archive. */
export const MAX_IMPORT_MEGABYTE_COUNT = 200;
export const MAX_IMPORT_BYTE_COUNT = MAX_IMPORT_MEGABYTE_COUNT * 1_000_000;

const ZIP_SIGNATURE = 'PK';
const SQLITE_SIGNATURE = 'SQLite format 3';
const SOURCE_PATH_PATTERN = /(\.json|Habits\.csv|Checkmarks\.csv)$/i;
/** macOS adds a binary `._<name>` file for each file, usually under `__MACOSX/`. */
const APPLE_DOUBLE_PATH_PATTERN = /(^|\/)(__MACOSX\/|\._)/;

export interface SourceFile {
  /** The path inside the archive, or empty for a file that is not in one. */
  path: string;
  text: string;
}

export function assertImportFileSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTE_COUNT) {
    throw new ImportFileError('fileTooLarge');
  }
}

function isSourcePath(path: string): boolean {
  return SOURCE_PATH_PATTERN.test(path) && !APPLE_DOUBLE_PATH_PATTERN.test(path);
}

function unzipArchive(archive: Uint8Array, filter: UnzipFileFilter): Unzipped {
  try {
    return unzipSync(archive, { filter });
  } catch {
    throw new ImportFileError('corruptFile');
  }
}

function decodeText(bytes: Uint8Array, errorCode: ImportFileErrorCode): string {
  try {
    // `stream` accepts a file truncated inside a character, which its parser then reports.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new ImportFileError(errorCode);
  }
}

/** Reads only the central directory. fflate never expands a file beyond the size declared there. */
function getExpandedByteCount(archive: Uint8Array): number {
  let byteCount = 0;
  unzipArchive(archive, ({ name, size, originalSize }) => {
    byteCount += isSourcePath(name) ? Math.max(size, originalSize) : 0;
    return false;
  });
  return byteCount;
}

function extractSourceFiles(archive: Uint8Array): SourceFile[] {
  if (getExpandedByteCount(archive) > MAX_IMPORT_BYTE_COUNT) {
    throw new ImportFileError('contentTooLarge');
  }
  const bytesByPath = unzipArchive(archive, ({ name }) => isSourcePath(name));
  return Object.entries(bytesByPath).map(([path, bytes]) => ({
    // Windows PowerShell writes backslash separators.
    path: path.replaceAll('\\', '/'),
    text: decodeText(bytes, 'invalidEncoding'),
  }));
}

/** Decodes the JSON and CSV files of an archive, or else `bytes` itself. Media is not expanded. */
export function readSourceFiles(bytes: Uint8Array): SourceFile[] {
  assertImportFileSize(bytes.length);
  if (bytes.length === 0) {
    throw new ImportFileError('emptyFile');
  }
  const signature = String.fromCharCode(...bytes.subarray(0, SQLITE_SIGNATURE.length));
  if (signature === SQLITE_SIGNATURE) {
    throw new ImportFileError('databaseFile');
  }
  if (signature.startsWith(ZIP_SIGNATURE)) {
    return extractSourceFiles(bytes);
  }
  const isJson = signature.includes('{');
  return [{ path: '', text: decodeText(bytes, isJson ? 'invalidEncoding' : 'unknownFormat') }];
}

/** Parses each file that is named `.json` or starts like a JSON object. */
export function parseJsonDocuments(files: readonly SourceFile[]): unknown[] {
  try {
    return files
      .filter(({ path, text }) => path.endsWith('.json') || /^\s*\{/.test(text))
      .map(({ text }): unknown => JSON.parse(text));
  } catch {
    throw new ImportFileError('corruptFile');
  }
}
