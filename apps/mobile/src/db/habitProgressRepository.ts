import {
  type CalendarDate,
  computeHabitStatistics,
  countHabitStreak,
  fromDayNumber,
  getHabitDayStatus,
  type Habit,
  type HabitDay,
  type HabitHistory,
  type HabitStatistics,
  listCheckInDates,
  listWeekDates,
  toDayNumber,
} from '@portico/core';
import { and, eq, gte, lt, sql } from 'drizzle-orm';

import { cacheStatements } from './database';
import { listHabits } from './habitRepository';
import type { LocalStore } from './LocalStore';
import { checkIns } from './schema/habits';

const PAGE_DAY_COUNT = 256;

export interface HabitSummary {
  habit: Habit;
  streak: number;
  /** The two dates before today, oldest first. */
  previousDays: HabitDay[];
  currentDay: HabitDay;
}

export interface HabitWeek {
  habit: Habit;
  days: HabitDay[];
}

// One JSON array of integers per page: a row object per check-in is too slow on Hermes.
const getDoneDaysStatement = cacheStatements((database) =>
  database
    .select({ dayNumbersJson: sql<string>`json_group_array(unixepoch(${checkIns.date}) / 86400)` })
    .from(checkIns)
    .where(
      and(
        eq(checkIns.habitId, sql.placeholder('habitId')),
        eq(checkIns.state, 'done'),
        gte(checkIns.date, sql.placeholder('fromDate')),
        lt(checkIns.date, sql.placeholder('endDate')),
      ),
    )
    .prepare(),
);

/** Returns one element per date of the page: 1 if it is done, and 0 if not. */
function readDonePage(store: LocalStore, habitId: string, pageIndex: number): Uint8Array {
  const firstDayNumber = pageIndex * PAGE_DAY_COUNT;
  const row = getDoneDaysStatement(store.database).get({
    habitId,
    fromDate: fromDayNumber(firstDayNumber),
    endDate: fromDayNumber(firstDayNumber + PAGE_DAY_COUNT),
  });
  const page = new Uint8Array(PAGE_DAY_COUNT);
  for (const dayNumber of JSON.parse(row?.dayNumbersJson ?? '[]') as number[]) {
    page[dayNumber - firstDayNumber] = 1;
  }
  return page;
}

/** Returns a history that reads each page of check-ins on first use. It does not see later writes. */
function openHistory(store: LocalStore, { id, schedules }: Habit): HabitHistory {
  const pagesByIndex = new Map<number, Uint8Array>();
  function isDayDone(dayNumber: number): boolean {
    const pageIndex = Math.floor(dayNumber / PAGE_DAY_COUNT);
    let page = pagesByIndex.get(pageIndex);
    if (!page) {
      page = readDonePage(store, id, pageIndex);
      pagesByIndex.set(pageIndex, page);
    }
    return page[dayNumber - pageIndex * PAGE_DAY_COUNT] === 1;
  }
  return { schedules, isDayDone };
}

function getDay(history: HabitHistory, date: CalendarDate, today: CalendarDate): HabitDay {
  const isDone = history.isDayDone(toDayNumber(date));
  return { date, status: getHabitDayStatus(history.schedules, { date, isDone }, today) };
}

export function listHabitDays(
  store: LocalStore,
  habit: Habit,
  dates: CalendarDate[],
  today: CalendarDate,
): HabitDay[] {
  const history = openHistory(store, habit);
  return dates.map((date) => getDay(history, date, today));
}

export function listHabitSummaries(store: LocalStore, today: CalendarDate): HabitSummary[] {
  const previousDates = listCheckInDates(today).filter((date) => date < today);
  return listHabits(store).map((habit) => {
    const history = openHistory(store, habit);
    return {
      habit,
      streak: countHabitStreak(history, today),
      previousDays: previousDates.map((date) => getDay(history, date, today)),
      currentDay: getDay(history, today, today),
    };
  });
}

export function listHabitWeeks(
  store: LocalStore,
  weekStart: CalendarDate,
  today: CalendarDate,
): HabitWeek[] {
  const dates = listWeekDates(weekStart);
  return listHabits(store).map((habit) => ({
    habit,
    days: listHabitDays(store, habit, dates, today),
  }));
}

export function getHabitStatistics(
  store: LocalStore,
  habit: Habit,
  today: CalendarDate,
): HabitStatistics {
  return computeHabitStatistics(openHistory(store, habit), today);
}
