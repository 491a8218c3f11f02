import { strToU8, Zip, ZipDeflate, zipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import {
  buildDayOneJournal,
  buildLoopFiles,
  type TextsByPath,
  zipTexts,
} from '../../test/importFiles';
import { serializeBackup } from './backupFile';
import { completeTask } from './batchedTask';
import { ImportFileError, type ImportFileErrorCode } from './ImportFileError';
import { type ImportContent, parseImportFile } from './parseImportFile';
import { MAX_IMPORT_BYTE_COUNT } from './sourceFiles';

const SAVED_QUOTE = {
  type: 'savedQuote',
  id: '2.1-a',
  updatedAt: 5,
  baseUpdatedAt: null,
  deleted: false,
  data: { quoteId: '2.1-a', savedAt: 5 },
} as const;
const BACKUP_TEXT = [...serializeBackup([[SAVED_QUOTE]], new Date(0))].join('');
const DAY_ONE_FILES = { 'Journal.json': buildDayOneJournal([{ text: '# Olá\nManhã 😀' }, {}]) };
const LOOP_FILES = buildLoopFiles([
  {
    Name: 'Ler, às vezes',
    FrequencyDenominator: '7',
    checkmarks: [['2026-05-02', 'YES_MANUAL', 'Note']],
  },
  { 'Archived?': 'true', checkmarks: [['2026-05-01', 'YES_MANUAL']] },
]);

function parseBytes(bytes: Uint8Array): ImportContent {
  return completeTask(parseImportFile(bytes));
}

function mapTexts(files: TextsByPath, transformText: (text: string) => string): TextsByPath {
  return Object.fromEntries(
    Object.entries(files).map(([path, text]) => [path, transformText(text)]),
  );
}

function mapPaths(files: TextsByPath, transformPath: (path: string) => string): TextsByPath {
  return Object.fromEntries(
    Object.entries(files).map(([path, text]) => [transformPath(path), text]),
  );
}

/** A streaming writer puts each file's sizes in a data descriptor after its content. */
function zipWithDataDescriptors(files: TextsByPath): Uint8Array {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((_error, chunk) => chunks.push(chunk));
  for (const [path, text] of Object.entries(files)) {
    const file = new ZipDeflate(path);
    archive.add(file);
    file.push(strToU8(text), true);
  }
  archive.end();
  return Buffer.concat(chunks);
}

/** Adds a file whose central directory header declares an expanded size above the limit. */
function zipWithOversizedFile(files: TextsByPath, path: string): Uint8Array {
  const EXPANDED_SIZE_OFFSET = 24;
  // fflate rejects a compression ratio above 1,032, so the compressed file needs about 200 KB.
  const text = Array.from({ length: 40_000 }, (_, index) => Math.sin(index)).join();
  const archive = Buffer.from(zipTexts({ ...files, [path]: text }));
  archive.writeUInt32LE(
    MAX_IMPORT_BYTE_COUNT + 1,
    archive.lastIndexOf('PK\x01\x02') + EXPANDED_SIZE_OFFSET,
  );
  return archive;
}

describe.each([
  { source: 'dayOne', files: DAY_ONE_FILES },
  { source: 'loop', files: LOOP_FILES },
  { source: 'backup', files: { 'backup.json': BACKUP_TEXT } },
])('a $source archive', ({ source, files }) => {
  const expectedContent = parseBytes(zipTexts(files));
  const appleDoubleFiles = mapPaths(
    mapTexts(files, () => '\0\x05\x16\x07'),
    (path) => `__MACOSX/${path.replace(/[^/]+$/, '._$&')}`,
  );

  it('is detected by its content', () => {
    expect(expectedContent.source).toBe(source);
  });

  it.each<[string, TextsByPath]>([
    ['a byte-order mark', mapTexts(files, (text) => `\ufeff${text}`)],
    ['CRLF', mapTexts(files, (text) => text.replaceAll('\n', '\r\n'))],
    ['blank rows', mapTexts(files, (text) => `\n${text.replaceAll('\n', '\n\n \n')}\n\n`)],
    ['a top-level directory', mapPaths(files, (path) => `001 Export/${path}`)],
    ['backslash separators', mapPaths(files, (path) => `Export/${path}`.replaceAll('/', '\\'))],
    ['__MACOSX entries', { ...appleDoubleFiles, ...files }],
    ['unrelated files', { 'info.json': '{}', 'photos/1.jpeg': 'JFIF', ...files }],
  ])('gives the same result with %s', (_description, variantFiles) => {
    expect(parseBytes(zipTexts(variantFiles))).toEqual(expectedContent);
  });

  it('gives the same result with data descriptors', () => {
    expect(parseBytes(zipWithDataDescriptors(files))).toEqual(expectedContent);
  });
});

describe('Loop columns', () => {
  it.each<[string, (cells: string[]) => string[]]>([
    ['reordered', (cells) => cells.reverse()],
    ['extra', (cells) => ['Category', ...cells, '']],
  ])('gives the same result with %s columns', (_description, transformRow) => {
    const files = mapTexts(LOOP_FILES, (text) =>
      Papa.unparse(Papa.parse<string[]>(text).data.map(transformRow)),
    );
    expect(parseBytes(zipTexts(files))).toEqual(parseBytes(zipTexts(LOOP_FILES)));
  });
});

describe('a backup', () => {
  it.each([
    ['an invalid record', { ...SAVED_QUOTE, data: {} }],
    ['a tombstone', { ...SAVED_QUOTE, deleted: true, data: null }],
  ])('skips %s and keeps the others', (_description, record) => {
    const text = JSON.stringify({
      format: 'portico-backup',
      version: 1,
      records: [record, SAVED_QUOTE],
    });
    expect(parseBytes(strToU8(text))).toEqual({
      source: 'backup',
      records: [SAVED_QUOTE],
      skippedItems: [{ reason: 'invalidRecord', count: 1 }],
    });
  });
});

describe('file errors', () => {
  it.each<[string, ImportFileErrorCode, Uint8Array]>([
    ['an empty file', 'emptyFile', new Uint8Array()],
    ['a PDF', 'unknownFormat', strToU8('%PDF-1.7')],
    ["another app's JSON", 'unknownFormat', strToU8('{"entries":[{"mood":3}]}')],
    ['an unrelated archive', 'unknownFormat', zipTexts({ 'Journal.txt': 'Rain' })],
    ['a SQLite database', 'databaseFile', strToU8('SQLite format 3\0')],
    ['a truncated archive', 'corruptFile', zipTexts(DAY_ONE_FILES).slice(0, -30)],
    ['a truncated backup', 'corruptFile', strToU8(BACKUP_TEXT.slice(0, -4))],
    [
      'one truncated journal of two',
      'corruptFile',
      zipTexts({ ...DAY_ONE_FILES, 'Trips.json': '{"entries":[' }),
    ],
    ['an empty Habits.csv', 'corruptFile', zipTexts({ 'Habits.csv': '' })],
    [
      'an unterminated CSV quote',
      'corruptFile',
      zipTexts({ 'Habits.csv': 'Position,Name\n001,"Read' }),
    ],
    ['a JPEG', 'unknownFormat', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)],
    ['JSON truncated inside a character', 'corruptFile', strToU8('{"text":"é').slice(0, -1)],
    ['UTF-16 JSON', 'invalidEncoding', Buffer.from(`\ufeff${BACKUP_TEXT}`, 'utf16le')],
    [
      'a Windows-1252 CSV file',
      'invalidEncoding',
      zipSync({ 'Habits.csv': Buffer.from('Position,Name\n001,Meditação', 'latin1') }),
    ],
    ['a newer backup', 'newerVersion', strToU8('{"format":"portico-backup","version":2}')],
    [
      'JSON that expands beyond the limit',
      'contentTooLarge',
      zipWithOversizedFile({}, 'Journal.json'),
    ],
  ])('refuses %s with %s', (_description, code, bytes) => {
    expect(() => parseBytes(bytes)).toThrow(new ImportFileError(code));
  });

  it('refuses a file above the size limit with fileTooLarge', () => {
    expect(() => parseBytes(new Uint8Array(MAX_IMPORT_BYTE_COUNT + 1))).toThrow(
      new ImportFileError('fileTooLarge'),
    );
  });

  it('excludes media from the expanded size', () => {
    expect(parseBytes(zipWithOversizedFile(DAY_ONE_FILES, 'videos/1.mov')).source).toBe('dayOne');
  });
});
