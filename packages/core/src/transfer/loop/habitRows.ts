import * as z from 'zod';

import { ImportFileError } from '../ImportFileError';
import type { SourceFile } from '../sourceFiles';
import { parseCsvRows, parseCsvTable, toColumnKey } from './csvTable';

/** Loop 2.3.1 renamed the frequency columns. */
const RENAMED_COLUMN_KEYS = new Map([
  ['numrepetitions', 'frequencynumerator'],
  ['interval', 'frequencydenominator'],
]);

const frequencyTermSchema = z.string().transform(Number).pipe(z.int().positive());

const habitRowSchema = z
  .object({
    // The digits follow the locale of the exporting phone, as does the decimal separator below.
    position: z.string().regex(/^\p{Nd}+$/u),
    name: z.string().normalize('NFC'),
    frequencynumerator: frequencyTermSchema,
    frequencydenominator: frequencyTermSchema,
    question: z.string().default(''),
    description: z.string().default(''),
    type: z.string().toUpperCase().default(''),
    targettype: z.string().toUpperCase().default(''),
    targetvalue: z
      .string()
      .transform((cell) => Number(cell.replace(',', '.')))
      .pipe(z.number())
      .default(0),
    archived: z.stringbool({ falsy: ['false', 'no', '0', ''] }).default(false),
  })
  .transform((row) => ({
    position: row.position,
    name: row.name || row.question || row.position,
    repetitionCount: row.frequencynumerator,
    intervalDayCount: row.frequencydenominator,
    hasDescription: row.question !== '' || row.description !== '',
    isNumerical: row.type === 'NUMERICAL',
    isTargetMaximum: row.targettype === 'AT_MOST',
    targetAmount: row.targetvalue,
    isArchived: row.archived,
  }));
export type HabitRow = z.infer<typeof habitRowSchema>;

export function parseHabitRows(file: SourceFile): HabitRow[] {
  const [header, ...rows] = parseCsvRows(file);
  if (!header) {
    throw new ImportFileError('corruptFile');
  }
  const columnKeys = header.map(toColumnKey).map((key) => RENAMED_COLUMN_KEYS.get(key) ?? key);
  return parseCsvTable(file.path, [columnKeys, ...rows], habitRowSchema);
}
