import type { CalendarDate } from '@portico/core';

import type { JournalEntry } from '../../db/journalRepository';

export type TimelineRow =
  | { kind: 'date'; key: string; date: CalendarDate }
  | { kind: 'entry'; key: string; entry: JournalEntry };

/** Inserts a heading row before the first entry of each date. `entries` must be sorted by date. */
export function buildTimelineRows(entries: readonly JournalEntry[]): TimelineRow[] {
  return entries.flatMap((entry, index): TimelineRow[] => {
    const entryRow: TimelineRow = { kind: 'entry', key: entry.id, entry };
    const isFirstOfDate = entries[index - 1]?.date !== entry.date;
    return isFirstOfDate
      ? [{ kind: 'date', key: entry.date, date: entry.date }, entryRow]
      : [entryRow];
  });
}
