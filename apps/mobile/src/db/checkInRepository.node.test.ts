import { deriveCheckInId } from '@portico/core';
import { beforeEach, describe, expect, it } from 'vitest';

import { insertCheckIn, insertHabit } from '../../test/builders/habit';
import { createTestStore } from '../../test/database';
import { listDoneCheckIns, setCheckIn } from './checkInRepository';
import { deleteHabit } from './habitRepository';
import type { LocalStore } from './LocalStore';
import { getRecordVersion } from './recordRepository';

const TODAY = '2027-01-08';

let store: LocalStore;
let habitId: string;

beforeEach(() => {
  store = createTestStore();
  habitId = insertHabit(store, { fromDate: '2027-01-01' });
});

function listDoneDates(fromDate = '2027-01-01', toDate = '2027-12-31'): string[] {
  return listDoneCheckIns(store, fromDate, toDate).map(({ date }) => date);
}

describe('setCheckIn', () => {
  it.each(['2027-01-06', '2027-01-07', TODAY])('records date %s', (date) => {
    expect(setCheckIn(store, { habitId, date, isDone: true }, TODAY)).toBe(true);
    expect(listDoneDates()).toEqual([date]);
  });

  it.each([
    ['three days back', '2027-01-05'],
    ['tomorrow', '2027-01-09'],
  ])('refuses %s', (_description, date) => {
    expect(setCheckIn(store, { habitId, date, isDone: true }, TODAY)).toBe(false);
    expect(listDoneDates()).toEqual([]);
  });

  it('refuses an undo three days back', () => {
    insertCheckIn(store, habitId, '2027-01-05');

    expect(setCheckIn(store, { habitId, date: '2027-01-05', isDone: false }, TODAY)).toBe(false);
    expect(listDoneDates()).toEqual(['2027-01-05']);
  });

  it('refuses a date before the habit existed', () => {
    habitId = insertHabit(store, { fromDate: TODAY });

    expect(setCheckIn(store, { habitId, date: '2027-01-07', isDone: true }, TODAY)).toBe(false);
  });

  it('refuses a paused date', () => {
    const pausedId = insertHabit(store, { schedules: [{ fromDate: TODAY, days: [] }] });

    expect(setCheckIn(store, { habitId: pausedId, date: TODAY, isDone: true }, TODAY)).toBe(false);
  });

  it('accepts an undo on a date that is no longer scheduled', () => {
    const mondayId = insertHabit(store, { days: [1] });
    insertCheckIn(store, mondayId, TODAY);

    expect(setCheckIn(store, { habitId: mondayId, date: TODAY, isDone: false }, TODAY)).toBe(true);
  });

  it('refuses a deleted habit', () => {
    deleteHabit(store, habitId);

    expect(setCheckIn(store, { habitId, date: TODAY, isDone: true }, TODAY)).toBe(false);
  });

  it('queues a tombstone on undo', () => {
    insertCheckIn(store, habitId, TODAY);

    setCheckIn(store, { habitId, date: TODAY, isDone: false }, TODAY);

    expect(getRecordVersion(store, 'checkIn', deriveCheckInId(habitId, TODAY))).toMatchObject({
      deleted: true,
      syncStatus: 'pending',
    });
  });

  it('queues no tombstone for a date that was not done', () => {
    setCheckIn(store, { habitId, date: TODAY, isDone: false }, TODAY);

    expect(getRecordVersion(store, 'checkIn', deriveCheckInId(habitId, TODAY))).toBeNull();
  });
});

describe('listDoneCheckIns', () => {
  it('includes both bounds', () => {
    for (const date of ['2027-01-02', '2027-01-03', '2027-01-04', '2027-01-05']) {
      insertCheckIn(store, habitId, date);
    }

    expect(listDoneDates('2027-01-03', '2027-01-04')).toEqual(['2027-01-03', '2027-01-04']);
  });
});
