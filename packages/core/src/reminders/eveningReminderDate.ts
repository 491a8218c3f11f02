import {
  addCalendarDays,
  type CalendarDate,
  type TimeOfDay,
  toCalendarDate,
  toTimeOfDay,
} from '../dates';

const NOON = '12:00';

/**
 * Returns the date that an evening reminder opened at `now` refers to. The notification repeats,
 * so it carries no date: one opened before noon and before `eveningTime` is from the previous date.
 */
export function resolveEveningReminderDate(
  eveningTime: TimeOfDay | null,
  now: number,
): CalendarDate {
  const today = toCalendarDate(now);
  const time = toTimeOfDay(now);
  return time < NOON && time < (eveningTime ?? NOON) ? addCalendarDays(today, -1) : today;
}
