import { DAYS_PER_WEEK } from '../calendar';
import { type CalendarDate, getWeekday, toDayNumber } from '../dates';
import type { HabitSchedule } from '../records';
import { listHabitPeriods } from './schedules';

export interface HabitHistory {
  schedules: readonly HabitSchedule[];
  /** Takes a day number, because formatting a date per day is too slow on Hermes. */
  isDayDone: (dayNumber: number) => boolean;
}

export interface HabitStatistics {
  currentStreak: number;
  bestStreak: number;
  /** Rounded down, so 100 means that no date was missed. Null until a scheduled date is done or missed. */
  completionPercent: number | null;
}

/** Yields whether each scheduled date was done, newest first. Skips an unfinished `today`. */
function* iterateOutcomes(
  { schedules, isDayDone }: HabitHistory,
  today: CalendarDate,
): Generator<boolean> {
  const todayNumber = toDayNumber(today);
  for (const { fromDate, toDate, days } of listHabitPeriods(schedules, today).reverse()) {
    const firstDayNumber = toDayNumber(fromDate);
    let weekday = getWeekday(toDate);
    for (let dayNumber = toDayNumber(toDate); dayNumber >= firstDayNumber; dayNumber -= 1) {
      if (days.includes(weekday) && (dayNumber < todayNumber || isDayDone(dayNumber))) {
        yield isDayDone(dayNumber);
      }
      weekday = weekday === 0 ? DAYS_PER_WEEK - 1 : weekday - 1;
    }
  }
}

/** Counts consecutive scheduled dates with a check-in. Reads no date before the last missed one. */
export function countHabitStreak(history: HabitHistory, today: CalendarDate): number {
  let streak = 0;
  for (const isDone of iterateOutcomes(history, today)) {
    if (!isDone) {
      break;
    }
    streak += 1;
  }
  return streak;
}

export function computeHabitStatistics(
  history: HabitHistory,
  today: CalendarDate,
): HabitStatistics {
  const outcomes = [...iterateOutcomes(history, today)];
  let streak = 0;
  let bestStreak = 0;
  for (const isDone of outcomes) {
    streak = isDone ? streak + 1 : 0;
    bestStreak = Math.max(bestStreak, streak);
  }
  const doneCount = outcomes.filter(Boolean).length;
  return {
    currentStreak: countHabitStreak(history, today),
    bestStreak,
    completionPercent: outcomes.length > 0 ? Math.floor((100 * doneCount) / outcomes.length) : null,
  };
}
