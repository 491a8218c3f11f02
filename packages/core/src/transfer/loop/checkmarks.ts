import * as z from 'zod';

import { type CalendarDate, calendarDateSchema } from '../../dates';
import type { SourceFile } from '../sourceFiles';
import { parseCsvRows, parseCsvTable, toColumnKey } from './csvTable';
import type { HabitRow } from './habitRows';

const UNKNOWN = -1;
const YES_MANUAL = 2;
/** The greatest named value. Any greater value is an amount multiplied by `AMOUNT_SCALE`. */
const SKIP = 3;
const AMOUNT_SCALE = 1000;

const VALUES_BY_NAME = new Map([
  ['UNKNOWN', UNKNOWN],
  ['NO', 0],
  ['YES_AUTO', 1],
  ['YES_MANUAL', YES_MANUAL],
  ['SKIP', SKIP],
]);

/** Up to Loop 2.3.0 the file has no header. */
const IMPLICIT_HEADER = ['date', 'value'];

const checkmarkSchema = z.object({
  date: calendarDateSchema,
  value: z
    .string()
    .min(1)
    .transform((cell) => VALUES_BY_NAME.get(cell.toUpperCase()) ?? Number(cell))
    .pipe(z.int()),
  notes: z.string().default(''),
});
type Checkmark = z.infer<typeof checkmarkSchema>;

interface HabitHistory {
  doneDates: CalendarDate[];
  skipDates: CalendarDate[];
  amountCount: number;
  noteCount: number;
}

function parseCheckmarks(file: SourceFile): Checkmark[] {
  const rows = parseCsvRows(file);
  const hasHeader = rows[0]?.map(toColumnKey).includes('date');
  return parseCsvTable(file.path, hasHeader ? rows : [IMPLICIT_HEADER, ...rows], checkmarkSchema);
}

function isDone(habit: HabitRow, value: number): boolean {
  if (value === UNKNOWN || value === SKIP) {
    return false;
  }
  // Up to Loop 2.3.0 the export has no type and no target, so any amount counts.
  if (!habit.isNumerical) {
    return value === YES_MANUAL || value > SKIP;
  }
  const amount = value / AMOUNT_SCALE;
  if (habit.isTargetMaximum) {
    return amount <= habit.targetAmount;
  }
  // A weekly or monthly target does not apply to a single date.
  return amount > 0 && (habit.intervalDayCount > 1 || amount >= habit.targetAmount);
}

function listSortedDates(checkmarks: readonly Checkmark[]): CalendarDate[] {
  return [...new Set(checkmarks.map(({ date }) => date))].sort();
}

/** `file` is undefined for the other habits in the export of a single habit. */
export function parseHabitHistory(habit: HabitRow, file: SourceFile | undefined): HabitHistory {
  const checkmarks = file ? parseCheckmarks(file) : [];
  return {
    doneDates: listSortedDates(checkmarks.filter(({ value }) => isDone(habit, value))),
    skipDates: listSortedDates(checkmarks.filter(({ value }) => value === SKIP)),
    amountCount: checkmarks.filter(({ value }) => value > SKIP).length,
    noteCount: checkmarks.filter(({ notes }) => notes !== '').length,
  };
}
