import * as z from 'zod';

import { ImportFileError } from '../ImportFileError';
import type { SourceFile } from '../sourceFiles';
import { parseCsvRows, parseCsvTable } from './csvTable';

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
    type: z
      .string()
      .toUpperCase()
      .pipe(z.enum(['', 'YES_NO', 'NUMERICAL']))
      .default(''),
    targettype: z
      .string()
      .toUpperCase()
      .pipe(z.enum(['', 'AT_LEAST', 'AT_MOST']))
      .default(''),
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
  const rows = parseCsvRows(file);
  if (rows.length === 0) {
    throw new ImportFileError('corruptFile');
  }
  return parseCsvTable(file.path, rows, habitRowSchema);
}
