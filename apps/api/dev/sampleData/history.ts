import {
  addCalendarDays,
  type CalendarDate,
  type LiveRecord,
  type TimeOfDay,
  toLocalDateTime,
} from '@portico/core';

type VersionFields = Pick<LiveRecord, 'updatedAt' | 'baseUpdatedAt' | 'deleted'>;

/** Returns the `dayCount` dates before `today`, starting with yesterday. */
export function listPastDates(today: CalendarDate, dayCount: number): CalendarDate[] {
  return Array.from({ length: dayCount }, (_, index) => addCalendarDays(today, -index - 1));
}

/** Returns the version fields of a record that was created at `time` on `date`. */
export function buildVersionFields(date: CalendarDate, time: TimeOfDay): VersionFields {
  return { updatedAt: toLocalDateTime(date, time).getTime(), baseUpdatedAt: null, deleted: false };
}
