import type { CalendarDate } from '../dates';
import type { HabitData, HabitSchedule } from '../records';
import { isCheckInAllowed } from './checkInWindow';
import { findHabitSchedule, isHabitScheduledOn } from './schedules';

export type HabitDayStatus =
  'done' | 'missed' | 'due' | 'upcoming' | 'unscheduled' | 'paused' | 'beforeStart';

export interface HabitDay {
  date: CalendarDate;
  status: HabitDayStatus;
}

/** A check-in dated after `today`, as from a device in a later time zone, is ignored until then. */
export function getHabitDayStatus(
  schedules: readonly HabitSchedule[],
  { date, isDone }: { date: CalendarDate; isDone: boolean },
  today: CalendarDate,
): HabitDayStatus {
  if (isDone && date <= today) {
    return 'done';
  }
  const schedule = findHabitSchedule(schedules, date);
  if (!schedule) {
    return 'beforeStart';
  }
  if (!isHabitScheduledOn(schedules, date)) {
    return schedule.days.length === 0 ? 'paused' : 'unscheduled';
  }
  if (date === today) {
    return 'due';
  }
  return date < today ? 'missed' : 'upcoming';
}

/** Returns whether `day` has a check-in, or is a scheduled date that has begun. */
export function isHabitDayTracked({ status }: HabitDay): boolean {
  return status === 'done' || status === 'missed' || status === 'due';
}

/** `totalCount` is the number of tracked days. */
export function countHabitDays(days: HabitDay[]): { doneCount: number; totalCount: number } {
  return {
    doneCount: days.filter(({ status }) => status === 'done').length,
    totalCount: days.filter(isHabitDayTracked).length,
  };
}

/** A paused habit keeps today's check-in: undoing it would turn the date of the pause into a miss. */
export function isHabitDayEditable(habit: HabitData, day: HabitDay, today: CalendarDate): boolean {
  return (
    isHabitDayTracked(day) &&
    isCheckInAllowed(habit.schedules, { date: day.date, isDone: day.status !== 'done' }, today) &&
    !(habit.archived && day.date === today)
  );
}
