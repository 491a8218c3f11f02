import { addCalendarDays, type CalendarDate, toCalendarDate } from '../dates';
import type { HabitData } from '../records';
import type { HabitFormValues } from './habitForm';
import { appendHabitSchedule, areWeekdaysEqual, isHabitScheduledOn } from './schedules';

export type Habit = HabitData & { id: string };

export type HabitChanges = Partial<HabitFormValues & Pick<HabitData, 'archived'>>;

export function createHabitData(values: HabitFormValues, createdAt: number): HabitData {
  const schedules = [{ fromDate: toCalendarDate(createdAt), days: values.days }];
  return { ...values, schedules, createdAt, archived: false };
}

function getActiveDays({ archived, days }: HabitData): number[] {
  return archived ? [] : days;
}

/**
 * Applies an edit, a pause or a resume. A new schedule starts on `today`, or on the next date if
 * today's check-in already counts towards the streak, so that a change never shortens a streak.
 */
export function applyHabitChanges(
  habit: HabitData,
  changes: HabitChanges,
  { today, isTodayDone }: { today: CalendarDate; isTodayDone: boolean },
): HabitData {
  const changedHabit = { ...habit, ...changes };
  const days = getActiveDays(changedHabit);
  if (areWeekdaysEqual(days, getActiveDays(habit))) {
    return changedHabit;
  }
  const isTodayCounted = isTodayDone && isHabitScheduledOn(habit.schedules, today);
  const fromDate = isTodayCounted ? addCalendarDays(today, 1) : today;
  return { ...changedHabit, schedules: appendHabitSchedule(habit.schedules, { fromDate, days }) };
}
