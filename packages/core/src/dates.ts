import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';

/** A date without a time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = string;
/** A wall-clock time as `HH:mm`. */
export type TimeOfDay = string;

export const calendarDateSchema = z.iso.date();
export const timeOfDaySchema = z.iso.time({ precision: -1 });

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;
const EPOCH_WEEKDAY = 4;

/** Returns the date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date | number): CalendarDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the wall-clock time of `instant` in the device's time zone. */
export function toTimeOfDay(instant: Date | number): TimeOfDay {
  return lightFormat(instant, 'HH:mm');
}

/** Returns the instant at which the device's clock shows `date` and `time`. */
export function toLocalDateTime(date: CalendarDate, time: TimeOfDay = '00:00'): Date {
  return parseISO(`${date}T${time}`);
}

/** Returns the days since 1970-01-01. Computed in UTC, so daylight saving time has no effect. */
export function toDayNumber(date: CalendarDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): CalendarDate {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: CalendarDate): number {
  return (((toDayNumber(date) + EPOCH_WEEKDAY) % 7) + 7) % 7;
}
