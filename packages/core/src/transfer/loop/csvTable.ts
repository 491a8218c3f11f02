import Papa from 'papaparse';
import type * as z from 'zod';

import { ImportFileError } from '../ImportFileError';
import type { SourceFile } from '../sourceFiles';

/** Loop 2.3.1 renamed the frequency columns. */
const RENAMED_COLUMN_KEYS = new Map([
  ['numrepetitions', 'frequencynumerator'],
  ['interval', 'frequencydenominator'],
]);

/** Returns the non-blank rows of `file`, with trimmed cells. */
export function parseCsvRows({ text }: SourceFile): string[][] {
  const { data, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {
    skipEmptyLines: 'greedy',
    transform: (cell) => cell.trim(),
  });
  if (errors.some((error) => error.type === 'Quotes')) {
    throw new ImportFileError('corruptFile');
  }
  return data;
}

/** Maps "Target Type" to "targettype", and "Archived?" to "archived". */
export function toColumnKey(headerCell: string): string {
  const key = headerCell.toLowerCase().replace(/[^a-z0-9]/g, '');
  return RENAMED_COLUMN_KEYS.get(key) ?? key;
}

/** Validates the rows after the header. `rowSchema` receives each as an object by column key. */
export function parseCsvTable<Row>(
  path: string,
  [header = [], ...rows]: readonly string[][],
  rowSchema: z.ZodType<Row>,
): Row[] {
  const columnKeys = header.map(toColumnKey);
  return rows.map((cells) => {
    const cellsByKey = Object.fromEntries(
      columnKeys.map((key, index) => [key, cells[index] ?? '']),
    );
    const result = rowSchema.safeParse(cellsByKey);
    if (result.success) {
      return result.data;
    }
    const columnKey = String(result.error.issues[0]?.path[0]);
    const columnName = header[columnKeys.indexOf(columnKey)];
    if (columnName === undefined) {
      throw new ImportFileError('missingColumn', { path, value: columnKey });
    }
    const cell = cellsByKey[columnKey];
    throw cell
      ? new ImportFileError('invalidValue', { path, value: cell })
      : new ImportFileError('emptyCell', { path, value: columnName });
  });
}
