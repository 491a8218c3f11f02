import { describe, expect, it } from 'vitest';

import type { HabitData } from '../records';
import { getHabitDayStatus, isHabitDayEditable } from './habitDay';

const TODAY = '2027-01-13';
const WEEKDAYS = [1, 2, 3, 4, 5];
const habit: HabitData = {
  name: 'Walk',
  days: WEEKDAYS,
  schedules: [
    { fromDate: '2027-01-04', days: WEEKDAYS },
    { fromDate: '2027-01-06', days: [] },
    { fromDate: '2027-01-08', days: WEEKDAYS },
  ],
  reminderTime: null,
  followUpTime: null,
  createdAt: 0,
  archived: false,
};

describe('getHabitDayStatus', () => {
  it.each([
    ['beforeStart', '2027-01-01', false],
    ['done', '2027-01-04', true],
    ['missed', '2027-01-05', false],
    ['paused', '2027-01-06', false],
    ['unscheduled', '2027-01-09', false],
    ['due', TODAY, false],
    ['upcoming', '2027-01-14', false],
    ['upcoming', '2027-01-14', true],
  ])('returns %s for date %s with isDone %s', (expectedStatus, date, isDone) => {
    expect(getHabitDayStatus(habit.schedules, { date, isDone }, TODAY)).toBe(expectedStatus);
  });
});

describe('isHabitDayEditable', () => {
  it.each([
    [true, TODAY, 'due'],
    [true, '2027-01-11', 'missed'],
    [false, '2027-01-10', 'done'],
    [false, '2027-01-12', 'unscheduled'],
    [false, '2027-01-14', 'upcoming'],
  ] as const)('returns %s for date %s with status %s', (expectedResult, date, status) => {
    expect(isHabitDayEditable(habit, { date, status }, TODAY)).toBe(expectedResult);
  });

  it('returns false for today while the habit is paused', () => {
    const pausedHabit = { ...habit, archived: true };

    expect(isHabitDayEditable(pausedHabit, { date: TODAY, status: 'done' }, TODAY)).toBe(false);
  });
});
