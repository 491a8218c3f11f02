import { addMonths } from 'date-fns/addMonths';

import {
  addCalendarDays,
  type CalendarDate,
  getWeekday,
  toCalendarDate,
  toLocalDateTime,
} from './dates';

export const DAYS_PER_WEEK = 7;

export function getCalendarYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`;
}

export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(toLocalDateTime(date, '12:00'), monthCount));
}

/** Returns the seven weekdays in display order, where 0 is Sunday. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, offset) => (firstWeekday + offset) % DAYS_PER_WEEK,
  );
}

export function getWeekStart(date: CalendarDate, firstWeekday: number): CalendarDate {
  return addCalendarDays(date, -listWeekdays(firstWeekday).indexOf(getWeekday(date)));
}

export function listWeekDates(weekStart: CalendarDate): CalendarDate[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, offset) => addCalendarDays(weekStart, offset));
}

/** Returns the rows of a month grid. A cell outside the month is null. */
export function listMonthWeeks(
  monthStart: CalendarDate,
  firstWeekday: number,
): (CalendarDate | null)[][] {
  const nextMonthStart = addCalendarMonths(monthStart, 1);
  const weeks = [];
  let weekStart = getWeekStart(monthStart, firstWeekday);
  while (weekStart < nextMonthStart) {
    weeks.push(
      listWeekDates(weekStart).map((date) => (getMonthStart(date) === monthStart ? date : null)),
    );
    weekStart = addCalendarDays(weekStart, DAYS_PER_WEEK);
  }
  return weeks;
}
