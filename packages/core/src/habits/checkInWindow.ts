import { addCalendarDays, type CalendarDate } from '../dates';
import type { CheckInData, HabitSchedule } from '../records';
import { isHabitScheduledOn } from './schedules';

export type CheckInKey = Pick<CheckInData, 'habitId' | 'date'>;

/** Returns the dates that accept a check-in or an undo, oldest first. */
export function listCheckInDates(today: CalendarDate): CalendarDate[] {
  return [addCalendarDays(today, -2), addCalendarDays(today, -1), today];
}

/** A check-in needs a scheduled date. An undo, where `isDone` is false, does not. */
export function isCheckInAllowed(
  schedules: readonly HabitSchedule[],
  { date, isDone }: { date: CalendarDate; isDone: boolean },
  today: CalendarDate,
): boolean {
  return listCheckInDates(today).includes(date) && (!isDone || isHabitScheduledOn(schedules, date));
}
