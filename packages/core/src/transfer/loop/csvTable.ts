import Papa from 'papaparse';
import type * as z from 'zod';

import { ImportFileError } from '../ImportFileError';
import type { SourceFile } from '../sourceFiles';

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
  return headerCell.toLowerCase().replace(/[^a-z0-9]/g, '');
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
    const cell = cellsByKey[columnKey];
    throw cell === undefined
      ? new ImportFileError('missingColumn', { path, value: columnKey })
      : new ImportFileError('invalidValue', { path, value: cell });
  });
}
