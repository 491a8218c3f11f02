import { describe, expect, it } from 'vitest';

import { addCalendarDays, fromDayNumber } from '../../dates';
import { countHabitStreak } from '../../habits';
import { habitDataSchema } from '../../records';
import { buildLoopHabitData, suggestLoopWeekdays } from './habitData';
import type { LoopHabit } from './parseLoopExport';

const TODAY = '2027-01-08';
const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

function buildLoopHabit(overrides: Partial<LoopHabit>): LoopHabit {
  return {
    id: 'habit-1',
    name: 'Read',
    repetitionCount: 1,
    intervalDayCount: 1,
    isArchived: false,
    doneDates: [],
    skipDates: [],
    ...overrides,
  };
}

function countImportedStreak(habit: LoopHabit): number {
  const { schedules } = buildLoopHabitData(habit, ALL_WEEKDAYS, TODAY);
  return countHabitStreak(
    { schedules, isDayDone: (dayNumber) => habit.doneDates.includes(fromDayNumber(dayNumber)) },
    TODAY,
  );
}

describe('buildLoopHabitData', () => {
  it('keeps the streak of a daily habit', () => {
    expect(
      countImportedStreak(
        buildLoopHabit({ doneDates: ['2027-01-04', '2027-01-06', '2027-01-07'] }),
      ),
    ).toBe(2);
  });

  it('keeps the streak across skipped dates', () => {
    const habit = buildLoopHabit({
      doneDates: ['2027-01-02', '2027-01-05', '2027-01-07'],
      skipDates: ['2027-01-03', '2027-01-04', '2027-01-06'],
    });
    expect(countImportedStreak(habit)).toBe(3);
  });

  it('ends the streak at a missed date after a skipped one', () => {
    expect(
      countImportedStreak(
        buildLoopHabit({ doneDates: ['2027-01-04', '2027-01-07'], skipDates: ['2027-01-05'] }),
      ),
    ).toBe(1);
  });

  it('stays within the schedule limit with 4,000 separate skipped dates', () => {
    const skipDates = Array.from({ length: 4000 }, (_, index) =>
      addCalendarDays('2001-01-01', index * 2),
    );
    const data = buildLoopHabitData(
      buildLoopHabit({ doneDates: ['2000-01-01'], skipDates }),
      ALL_WEEKDAYS,
      TODAY,
    );
    expect(habitDataSchema.safeParse(data).success).toBe(true);
  });

  it('starts the selected weekdays of another frequency today', () => {
    const habit = buildLoopHabit({ intervalDayCount: 7, doneDates: ['2026-12-01'] });
    expect(buildLoopHabitData(habit, [2], TODAY).schedules).toEqual([
      { fromDate: '2026-12-01', days: [] },
      { fromDate: TODAY, days: [2] },
    ]);
  });

  it('pauses an archived habit after its last check-in', () => {
    const habit = buildLoopHabit({ isArchived: true, doneDates: ['2020-03-01', '2020-03-05'] });
    expect(buildLoopHabitData(habit, ALL_WEEKDAYS, TODAY)).toMatchObject({
      archived: true,
      schedules: [
        { fromDate: '2020-03-01', days: ALL_WEEKDAYS },
        { fromDate: '2020-03-06', days: [] },
      ],
    });
  });
});

describe('suggestLoopWeekdays', () => {
  it('returns the weekdays with the most check-ins', () => {
    const doneDates = ['2026-12-22', '2026-12-26', '2026-12-28', '2026-12-29', '2027-01-02'];
    expect(
      suggestLoopWeekdays(buildLoopHabit({ repetitionCount: 2, intervalDayCount: 7, doneDates })),
    ).toEqual([2, 6]);
  });

  it('returns one weekday for a monthly habit', () => {
    expect(suggestLoopWeekdays(buildLoopHabit({ intervalDayCount: 30 }))).toHaveLength(1);
  });

  it('returns every weekday for a daily habit', () => {
    expect(suggestLoopWeekdays(buildLoopHabit({}))).toEqual(ALL_WEEKDAYS);
  });
});
