import { describe, expect, it } from 'vitest';

import { toLocalDateTime } from '../dates';
import { applyHabitChanges, createHabitData } from './habit';

const initialSchedule = { fromDate: '2027-01-04', days: [1, 3, 5] };
const habit = createHabitData(
  { name: 'Walk', days: initialSchedule.days, reminderTime: null, followUpTime: null },
  toLocalDateTime(initialSchedule.fromDate, '23:30').getTime(),
);
const unfinishedFriday = { today: '2027-01-08', isTodayDone: false };
const doneFriday = { today: '2027-01-08', isTodayDone: true };

describe('createHabitData', () => {
  it('starts the schedule on the local date of createdAt', () => {
    expect(habit.schedules).toEqual([initialSchedule]);
  });
});

describe('applyHabitChanges', () => {
  it('starts new days today and keeps the earlier schedule', () => {
    expect(applyHabitChanges(habit, { days: [2] }, unfinishedFriday).schedules).toEqual([
      initialSchedule,
      { fromDate: '2027-01-08', days: [2] },
    ]);
  });

  it('replaces a schedule that started today', () => {
    const context = { today: '2027-01-04', isTodayDone: false };

    expect(applyHabitChanges(habit, { days: [2] }, context).schedules).toEqual([
      { fromDate: '2027-01-04', days: [2] },
    ]);
  });

  it('keeps the schedules on a rename while the clock is behind', () => {
    const context = { today: '2020-01-01', isTodayDone: false };

    expect(applyHabitChanges(habit, { name: 'Run' }, context).schedules).toEqual([initialSchedule]);
  });

  it.each([
    ['today when today is unfinished', unfinishedFriday, '2027-01-08'],
    ['tomorrow when today is done', doneFriday, '2027-01-09'],
  ])('starts a pause %s', (_description, context, fromDate) => {
    expect(applyHabitChanges(habit, { archived: true }, context).schedules).toEqual([
      initialSchedule,
      { fromDate, days: [] },
    ]);
  });

  it.each([unfinishedFriday, doneFriday])(
    'drops a pause that is resumed on the same date, with isTodayDone $isTodayDone',
    (context) => {
      const pausedHabit = applyHabitChanges(habit, { archived: true }, context);

      expect(applyHabitChanges(pausedHabit, { archived: false }, context)).toEqual(habit);
    },
  );

  it('applies days that were edited during a pause from the resume date', () => {
    const pausedHabit = applyHabitChanges(habit, { archived: true }, unfinishedFriday);
    const editedHabit = applyHabitChanges(pausedHabit, { days: [2] }, unfinishedFriday);
    const context = { today: '2027-02-01', isTodayDone: false };

    expect(applyHabitChanges(editedHabit, { archived: false }, context).schedules).toEqual([
      initialSchedule,
      { fromDate: '2027-01-08', days: [] },
      { fromDate: '2027-02-01', days: [2] },
    ]);
  });
});
