import { randomUUID } from 'node:crypto';

import { addCalendarDays } from '@portico/core';
import times from 'lodash/times';
import { beforeEach, describe, expect, it } from 'vitest';

import { completeBackfill, insertCheckIn, insertHabit } from '../../test/builders/habit';
import { createTestStore } from '../../test/database';
import { listHabitSummaries, listHabitWeeks } from './habitProgressRepository';
import type { LocalStore } from './LocalStore';

const TODAY = '2027-01-08';

let store: LocalStore;

beforeEach(() => {
  store = createTestStore();
});

function listStreaks(): number[] {
  return listHabitSummaries(store, TODAY).map(({ streak }) => streak);
}

describe('listHabitSummaries', () => {
  it('counts a streak that spans several pages', () => {
    const fromDate = addCalendarDays(TODAY, -600);
    const habitId = insertHabit(store, { fromDate });
    times(600, (offset) => insertCheckIn(store, habitId, addCalendarDays(fromDate, offset)));

    expect(listStreaks()).toEqual([600]);
  });

  it('does not count missed check-ins', () => {
    insertCheckIn(store, insertHabit(store, { fromDate: '2027-01-01' }), '2027-01-07');
    completeBackfill(store, TODAY);

    expect(listStreaks()).toEqual([1]);
  });

  it('ignores a check-in without a habit', () => {
    insertHabit(store);
    insertCheckIn(store, randomUUID(), TODAY);

    expect(listStreaks()).toEqual([0]);
  });

  it('returns every habit when sync has exceeded the limit', () => {
    times(25, () => insertHabit(store));

    expect(listHabitSummaries(store, TODAY)).toHaveLength(25);
  });
});

describe('listHabitWeeks', () => {
  it('returns the status of each date of the week', () => {
    const habitId = insertHabit(store, { fromDate: '2027-01-05', days: [1, 2, 3, 5, 6] });
    insertCheckIn(store, habitId, '2027-01-05');

    const [week] = listHabitWeeks(store, '2027-01-04', TODAY);

    expect(week?.days.map(({ status }) => status)).toEqual([
      'beforeStart',
      'done',
      'missed',
      'unscheduled',
      'due',
      'upcoming',
      'unscheduled',
    ]);
  });
});
