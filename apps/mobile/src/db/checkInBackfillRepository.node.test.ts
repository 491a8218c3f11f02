import { randomUUID } from 'node:crypto';

import { deriveCheckInId, type HabitSchedule } from '@portico/core';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import {
  buildHabit,
  completeBackfill,
  insertCheckIn,
  insertHabit,
  listMissedDates,
} from '../../test/builders/habit';
import { createTestStore } from '../../test/database';
import { backfillMissedCheckIns } from './checkInBackfillRepository';
import { getCitadel } from './citadelRepository';
import type { LocalStore } from './LocalStore';
import { deleteRecord, getRecord, saveRecord } from './recordRepository';
import { recordVersions } from './schema/recordVersions';

const TODAY = '2027-01-08';
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const PAST_DATES = ['2027-01-04', '2027-01-05', '2027-01-06', '2027-01-07'];

let store: LocalStore;
let habitId: string;

beforeEach(() => {
  store = createTestStore();
  habitId = insertHabit(store, { fromDate: '2027-01-04' });
});

function replaceSchedules(schedules: HabitSchedule[]): void {
  saveRecord(store, 'habit', habitId, buildHabit({ schedules }));
}

function backfillMissedDates(today = TODAY): string[] {
  completeBackfill(store, today);
  return listMissedDates(store);
}

describe('first backfill', () => {
  it('marks the dates from the start of the habit through yesterday', () => {
    expect(backfillMissedDates()).toEqual(PAST_DATES);
  });

  it('marks nothing on the date of creation', () => {
    expect(backfillMissedDates('2027-01-04')).toEqual([]);
  });

  it('skips done dates', () => {
    insertCheckIn(store, habitId, '2027-01-04');

    expect(backfillMissedDates()).toEqual(PAST_DATES.slice(1));
  });

  it('skips unscheduled weekdays', () => {
    replaceSchedules([{ fromDate: '2027-01-04', days: [1, 3] }]);

    expect(backfillMissedDates()).toEqual(['2027-01-04', '2027-01-06']);
  });

  it('ignores a check-in without a habit', () => {
    insertCheckIn(store, randomUUID(), '2027-01-05');

    expect(backfillMissedDates()).toEqual(PAST_DATES);
  });

  it('covers every habit', () => {
    insertHabit(store, { fromDate: '2027-01-07' });

    expect(backfillMissedDates()).toEqual([...PAST_DATES, '2027-01-07']);
  });

  it('covers at most ten years', () => {
    replaceSchedules([{ fromDate: '1970-01-01', days: EVERY_DAY }]);

    expect(backfillMissedDates()).toHaveLength(3660);
  });

  it('changes no record version', () => {
    const initialVersions = store.database.select().from(recordVersions).all();

    completeBackfill(store, TODAY);

    expect(store.database.select().from(recordVersions).all()).toEqual(initialVersions);
  });

  it('adds no citadel points', () => {
    completeBackfill(store, TODAY);

    expect(getCitadel(store).points).toBe(0);
  });

  it('notifies no subscriber', () => {
    const handleChange = vi.fn();
    store.subscribeToChanges(['habit', 'checkIn', 'syncQueue'], handleChange);

    completeBackfill(store, TODAY);

    expect(handleChange).not.toHaveBeenCalled();
  });
});

describe('later backfill', () => {
  beforeEach(() => {
    completeBackfill(store, TODAY);
  });

  it('has no batch to run after a check-in', () => {
    insertCheckIn(store, habitId, TODAY);

    expect(backfillMissedCheckIns(store, TODAY).isComplete).toBe(true);
  });

  it('adds the dates that have ended since', () => {
    expect(backfillMissedDates('2027-01-10')).toEqual([...PAST_DATES, TODAY, '2027-01-09']);
  });

  it('is not needed for a done check-in to replace a missed one', () => {
    insertCheckIn(store, habitId, '2027-01-04');

    expect(listMissedDates(store)).toEqual(PAST_DATES.slice(1));
  });

  it('marks an old date again after its check-in is deleted', () => {
    insertCheckIn(store, habitId, '2027-01-04');
    completeBackfill(store, TODAY);

    deleteRecord(store, 'checkIn', deriveCheckInId(habitId, '2027-01-04'));

    expect(backfillMissedDates()).toEqual(PAST_DATES);
  });

  it('keeps the tombstone of an undo', () => {
    const id = deriveCheckInId(habitId, '2027-01-07');
    insertCheckIn(store, habitId, '2027-01-07');
    deleteRecord(store, 'checkIn', id);

    completeBackfill(store, TODAY);

    expect(getRecord(store, 'checkIn', id)).toMatchObject({ deleted: true, data: null });
  });

  it('clears the dates of a pause that arrives later', () => {
    replaceSchedules([
      { fromDate: '2027-01-04', days: EVERY_DAY },
      { fromDate: '2027-01-05', days: [] },
      { fromDate: '2027-01-07', days: EVERY_DAY },
    ]);

    expect(backfillMissedDates()).toEqual(['2027-01-04', '2027-01-07']);
  });

  it.each([
    ['2027-01-03', ['2027-01-03', ...PAST_DATES]],
    ['2027-01-07', ['2027-01-07']],
  ])('follows a start date that moves to %s', (fromDate, expectedDates) => {
    replaceSchedules([{ fromDate, days: EVERY_DAY }]);

    expect(backfillMissedDates()).toEqual(expectedDates);
  });

  it('clears today and later dates after the clock moves back', () => {
    expect(backfillMissedDates('2027-01-06')).toEqual(['2027-01-04', '2027-01-05']);
  });

  it('clears the dates of a deleted habit', () => {
    deleteRecord(store, 'habit', habitId);

    expect(backfillMissedDates()).toEqual([]);
  });

  it('marks the dates of a restored habit again', () => {
    deleteRecord(store, 'habit', habitId);
    replaceSchedules([{ fromDate: '2027-01-04', days: EVERY_DAY }]);

    expect(backfillMissedDates()).toEqual(PAST_DATES);
  });
});
