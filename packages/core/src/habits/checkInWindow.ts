import { addCalendarDays, type CalendarDate } from '../dates';
import type { HabitSchedule } from '../records';
import { findHabitSchedule } from './schedules';

/** Returns the dates that accept a check-in or an undo, oldest first. */
export function listCheckInDates(today: CalendarDate): CalendarDate[] {
  return [addCalendarDays(today, -2), addCalendarDays(today, -1), today];
}

export function isCheckInAllowed(
  schedules: readonly HabitSchedule[],
  date: CalendarDate,
  today: CalendarDate,
): boolean {
  return listCheckInDates(today).includes(date) && findHabitSchedule(schedules, date) !== undefined;
}
