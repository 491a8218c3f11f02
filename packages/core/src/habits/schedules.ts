import { addCalendarDays, type CalendarDate, getWeekday, toDayNumber } from '../dates';
import type { HabitSchedule } from '../records';

/** The dates on which one schedule applies. Both bounds are inclusive. */
type HabitPeriod = HabitSchedule & { toDate: CalendarDate };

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

/** Splits the dates from the habit's start through `lastDate` by schedule, oldest first. */
export function listHabitPeriods(
  schedules: readonly HabitSchedule[],
  lastDate: CalendarDate,
): HabitPeriod[] {
  const startedSchedules = schedules
    .filter(({ fromDate }) => fromDate <= lastDate)
    .sort((first, second) => toDayNumber(first.fromDate) - toDayNumber(second.fromDate));
  return startedSchedules.map((schedule, index) => {
    const nextSchedule = startedSchedules[index + 1];
    const toDate = nextSchedule ? addCalendarDays(nextSchedule.fromDate, -1) : lastDate;
    return { ...schedule, toDate };
  });
}

export function getHabitStartDate(schedules: readonly HabitSchedule[]): CalendarDate {
  return schedules
    .map((schedule) => schedule.fromDate)
    .reduce((earliestDate, date) => (date < earliestDate ? date : earliestDate));
}

export function areWeekdaysEqual(first: readonly number[], second: readonly number[]): boolean {
  return first.every((day) => second.includes(day)) && second.every((day) => first.includes(day));
}

/** Returns a history in which `nextSchedule` applies from its `fromDate` on. Earlier dates are unchanged. */
export function appendHabitSchedule(
  schedules: readonly HabitSchedule[],
  nextSchedule: HabitSchedule,
): HabitSchedule[] {
  const pastSchedules = schedules.filter(({ fromDate }) => fromDate < nextSchedule.fromDate);
  const previousSchedule = findHabitSchedule(pastSchedules, nextSchedule.fromDate);
  return previousSchedule && areWeekdaysEqual(previousSchedule.days, nextSchedule.days)
    ? pastSchedules
    : [...pastSchedules, nextSchedule];
}
