import { DAYS_PER_WEEK, listWeekdays } from '../../calendar';
import { addCalendarDays, type CalendarDate, getWeekday, toLocalDateTime } from '../../dates';
import { appendHabitSchedule } from '../../habits';
import type { HabitData, HabitSchedule } from '../../records';
import type { LoopHabit } from './parseLoopExport';

const ALL_WEEKDAYS = listWeekdays(0);
/** A skipped date adds up to two schedules, and `habitDataSchema` allows 5,000. */
const MAX_SKIP_DATE_COUNT = 2000;

export function isDailyLoopHabit({ repetitionCount, intervalDayCount }: LoopHabit): boolean {
  return repetitionCount >= intervalDayCount;
}

/** Returns the weekdays with the most check-ins, as many as the frequency requires in a week. */
export function suggestLoopWeekdays(habit: LoopHabit): number[] {
  const weeklyCount = Math.round((DAYS_PER_WEEK * habit.repetitionCount) / habit.intervalDayCount);
  const doneWeekdays = habit.doneDates.map(getWeekday);
  return ALL_WEEKDAYS.map((weekday) => ({
    weekday,
    doneCount: doneWeekdays.filter((doneWeekday) => doneWeekday === weekday).length,
  }))
    .sort((first, second) => second.doneCount - first.doneCount)
    .slice(0, Math.max(1, weeklyCount))
    .map(({ weekday }) => weekday)
    .sort((first, second) => first - second);
}

/** A skipped date does not end a streak in Loop, so each run of them becomes a pause. */
function buildDailySchedules(startDate: CalendarDate, skipDates: CalendarDate[]): HabitSchedule[] {
  const schedules = [{ fromDate: startDate, days: ALL_WEEKDAYS }];
  for (const skipDate of skipDates.filter((date) => date > startDate).slice(-MAX_SKIP_DATE_COUNT)) {
    const isPauseContinued = schedules.at(-1)?.fromDate === skipDate;
    if (isPauseContinued) {
      schedules.pop();
    } else {
      schedules.push({ fromDate: skipDate, days: [] });
    }
    schedules.push({ fromDate: addCalendarDays(skipDate, 1), days: ALL_WEEKDAYS });
  }
  return schedules;
}

/** Unless `habit` is daily, `days` applies from `today`, and no earlier date is scheduled. */
export function buildLoopHabitData(
  habit: LoopHabit,
  days: number[],
  today: CalendarDate,
): HabitData {
  const pastDoneDates = habit.doneDates.filter((date) => date < today);
  const startDate = pastDoneDates[0] ?? today;
  const lastDoneDate = pastDoneDates.at(-1);
  const schedules = isDailyLoopHabit(habit)
    ? buildDailySchedules(startDate, habit.skipDates)
    : appendHabitSchedule([{ fromDate: startDate, days: [] }], { fromDate: today, days });
  // The export does not say when a habit was archived.
  const archiveDate = lastDoneDate ? addCalendarDays(lastDoneDate, 1) : today;
  return {
    name: habit.name,
    days,
    schedules: habit.isArchived
      ? appendHabitSchedule(schedules, { fromDate: archiveDate, days: [] })
      : schedules,
    reminderTime: null,
    followUpTime: null,
    createdAt: toLocalDateTime(startDate).getTime(),
    archived: habit.isArchived,
  };
}
