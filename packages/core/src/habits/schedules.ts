import { type CalendarDate, getWeekday } from '../dates';
import type { HabitSchedule } from '../records';

/** Returns the schedule that applies on `date`, or undefined if the habit did not exist yet. */
export function findHabitSchedule(
  schedules: readonly HabitSchedule[],
  date: CalendarDate,
): HabitSchedule | undefined {
  let latestSchedule: HabitSchedule | undefined;
  for (const schedule of schedules) {
    if (schedule.fromDate <= date && schedule.fromDate >= (latestSchedule?.fromDate ?? '')) {
      latestSchedule = schedule;
    }
  }
  return latestSchedule;
}

/** Returns false on a rest day, while the habit is paused, and before it existed. */
export function isHabitScheduledOn(
  schedules: readonly HabitSchedule[],
  date: CalendarDate,
): boolean {
  return findHabitSchedule(schedules, date)?.days.includes(getWeekday(date)) ?? false;
}
