import type { CalendarDate } from '../dates';
import type { LiveRecord } from '../records';
import { buildLoopHabitData, suggestLoopWeekdays } from './loop/habitData';
import type { LoopExport } from './loop/parseLoopExport';
import type { ImportContent } from './parseImportFile';

/**
 * Every device gives a record from another app this same oldest, unedited version. An import on a
 * second device therefore loses in sync, without a conflict copy, to any edit or deletion.
 */
const IMPORTED_VERSION = { updatedAt: 1, baseUpdatedAt: 1, deleted: false } as const;

export interface ImportRequest {
  content: ImportContent;
  /** The weekdays selected for Loop habits. A habit without a selection gets the suggested ones. */
  daysByHabitId: Readonly<Record<string, number[]>>;
}

function listLoopRecords(
  { habits, checkIns }: LoopExport,
  daysByHabitId: ImportRequest['daysByHabitId'],
  today: CalendarDate,
): LiveRecord[] {
  const habitRecords = habits.map((habit): LiveRecord => {
    const days = daysByHabitId[habit.id] ?? suggestLoopWeekdays(habit);
    const data = buildLoopHabitData(habit, days, today);
    return { type: 'habit', id: habit.id, ...IMPORTED_VERSION, data };
  });
  return habitRecords.concat(
    checkIns.map(({ id, ...data }) => ({ type: 'checkIn', id, ...IMPORTED_VERSION, data })),
  );
}

export function listImportRecords(
  { content, daysByHabitId }: ImportRequest,
  today: CalendarDate,
): LiveRecord[] {
  switch (content.source) {
    case 'backup':
      return content.records;
    case 'dayOne':
      return content.entries.map(({ id, ...data }) => ({
        type: 'journalEntry',
        id,
        ...IMPORTED_VERSION,
        data,
      }));
    case 'loop':
      return listLoopRecords(content, daysByHabitId, today);
  }
}
