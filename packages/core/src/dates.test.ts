import { afterEach, describe, expect, it, vi } from 'vitest';

import {
  addCalendarDays,
  calendarDateSchema,
  getWeekday,
  timeOfDaySchema,
  toCalendarDate,
  toLocalDateTime,
} from './dates';

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('calendar dates', () => {
  it('returns the local date when the UTC date is already the next one', () => {
    vi.stubEnv('TZ', 'America/Sao_Paulo');
    expect(toCalendarDate(new Date('2027-01-12T01:30Z'))).toBe('2027-01-11');
  });

  it('interprets a date and time in the local time zone', () => {
    vi.stubEnv('TZ', 'America/Sao_Paulo');
    expect(toLocalDateTime('2027-01-08', '21:00')).toEqual(new Date('2027-01-09T00:00Z'));
  });

  it('adds days across a daylight saving transition', () => {
    vi.stubEnv('TZ', 'Europe/Madrid');
    expect(addCalendarDays('2027-03-29', -2)).toBe('2027-03-27');
  });

  it.each([
    ['2027-01-10', 0],
    ['2027-01-08', 5],
    ['1951-10-17', 3],
  ])('returns the weekday of %s as %i', (date, expectedWeekday) => {
    expect(getWeekday(date)).toBe(expectedWeekday);
  });

  it('rejects a date that does not exist', () => {
    expect(calendarDateSchema.safeParse('2027-02-29').success).toBe(false);
  });

  it.each(['24:00', '7:00', '07:00:00'])('rejects the time %s', (time) => {
    expect(timeOfDaySchema.safeParse(time).success).toBe(false);
  });
});
