import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addCalendarDays, type CalendarDate, toDayNumber } from '../dates';
import type { HabitSchedule } from '../records';
import { isHabitScheduledOn } from './schedules';
import {
  computeHabitStatistics,
  countHabitStreak,
  type HabitHistory,
  type HabitStatistics,
} from './streaks';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const FIRST_MONDAY = '2027-01-04';

/** Returns the date `offset` days after `FIRST_MONDAY`. */
function getDate(offset: number): CalendarDate {
  return addCalendarDays(FIRST_MONDAY, offset);
}

function buildSchedule(offset: number, days: number[]): HabitSchedule {
  return { fromDate: getDate(offset), days };
}

function buildHistory(schedules: HabitSchedule[], doneOffsets: number[]): HabitHistory {
  const doneDayNumbers = new Set(doneOffsets.map(getDate).map(toDayNumber));
  return { schedules, isDayDone: (dayNumber) => doneDayNumbers.has(dayNumber) };
}

describe('countHabitStreak', () => {
  const dailySchedules = [buildSchedule(0, EVERY_DAY)];

  it('returns 2 on Wednesday after two done Mondays of a Monday-only habit', () => {
    expect(countHabitStreak(buildHistory([buildSchedule(0, [1])], [0, 7]), getDate(9))).toBe(2);
  });

  it('keeps the streak while today is unfinished', () => {
    expect(countHabitStreak(buildHistory(dailySchedules, [0, 1]), getDate(2))).toBe(2);
  });

  it('counts today once it is done', () => {
    expect(countHabitStreak(buildHistory(dailySchedules, [0, 1, 2]), getDate(2))).toBe(3);
  });

  it('returns 0 when the last scheduled date is missed', () => {
    expect(countHabitStreak(buildHistory(dailySchedules, [0, 1]), getDate(3))).toBe(0);
  });

  it('keeps a streak of 6 when Monday, Wednesday and Friday change to daily', () => {
    const schedules = [buildSchedule(0, [1, 3, 5]), buildSchedule(13, EVERY_DAY)];

    expect(countHabitStreak(buildHistory(schedules, [0, 2, 4, 7, 9, 11]), getDate(13))).toBe(6);
  });

  it('continues across a pause', () => {
    const schedules = [...dailySchedules, buildSchedule(2, []), buildSchedule(30, EVERY_DAY)];

    expect(countHabitStreak(buildHistory(schedules, [0, 1, 30]), getDate(31))).toBe(3);
  });

  it('ignores a check-in on an unscheduled date', () => {
    expect(countHabitStreak(buildHistory([buildSchedule(0, [1])], [0, 1]), getDate(2))).toBe(1);
  });

  it('ignores a check-in dated after today', () => {
    expect(countHabitStreak(buildHistory(dailySchedules, [0, 1, 2]), getDate(0))).toBe(1);
  });

  it('counts five years of Monday, Wednesday and Friday', () => {
    const doneOffsets = Array.from({ length: 261 }, (_, week) =>
      [0, 2, 4].map((day) => week * 7 + day),
    ).flat();
    const history = buildHistory([buildSchedule(0, [1, 3, 5])], doneOffsets);

    expect(countHabitStreak(history, getDate(261 * 7))).toBe(783);
  });
});

describe('computeHabitStatistics', () => {
  function computeReferenceStatistics(history: HabitHistory, today: CalendarDate): HabitStatistics {
    let currentStreak = 0;
    let bestStreak = 0;
    let doneCount = 0;
    let missedCount = 0;
    for (let date = FIRST_MONDAY; date <= today; date = addCalendarDays(date, 1)) {
      if (!isHabitScheduledOn(history.schedules, date)) {
        continue;
      }
      if (history.isDayDone(toDayNumber(date))) {
        doneCount += 1;
        currentStreak += 1;
        bestStreak = Math.max(bestStreak, currentStreak);
      } else if (date < today) {
        missedCount += 1;
        currentStreak = 0;
      }
    }
    const totalCount = doneCount + missedCount;
    const completionPercent = totalCount === 0 ? null : Math.floor((100 * doneCount) / totalCount);
    return { currentStreak, bestStreak, completionPercent };
  }

  it('returns the current streak, the best streak and the rounded-down completion', () => {
    const history = buildHistory([buildSchedule(0, EVERY_DAY)], [0, 1, 2, 5]);

    expect(computeHabitStatistics(history, getDate(6))).toEqual({
      currentStreak: 1,
      bestStreak: 3,
      completionPercent: 66,
    });
  });

  it('returns no completion on the unfinished first date', () => {
    const history = buildHistory([buildSchedule(0, EVERY_DAY)], []);

    expect(computeHabitStatistics(history, getDate(0)).completionPercent).toBeNull();
  });

  it('matches a day-by-day reference for schedules in any order', () => {
    const dayCount = 90;
    const offsetArbitrary = fc.nat(dayCount - 1);
    const scheduleArbitrary = fc.record({
      fromDate: offsetArbitrary.map(getDate),
      days: fc.subarray(EVERY_DAY),
    });
    const property = fc.property(
      fc.array(scheduleArbitrary, { minLength: 1, maxLength: 6 }),
      fc.array(offsetArbitrary, { maxLength: 30, size: 'max' }),
      offsetArbitrary.map(getDate),
      (schedules, undoneOffsets, today) => {
        const doneOffsets = [...Array(dayCount).keys()].filter(
          (offset) => !undoneOffsets.includes(offset),
        );
        const history = buildHistory(schedules, doneOffsets);

        expect(computeHabitStatistics(history, today)).toEqual(
          computeReferenceStatistics(history, today),
        );
      },
    );

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
