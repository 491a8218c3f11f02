import { randomUUID } from 'node:crypto';

import { type HabitFormValues, syncRecordSchema } from '@portico/core';
import times from 'lodash/times';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { insertCheckIn, insertHabit } from '../../test/builders/habit';
import { createTestStore } from '../../test/database';
import { getCitadel } from './citadelRepository';
import { deleteHabit, getHabit, listHabits, saveHabit, setHabitPaused } from './habitRepository';
import type { LocalStore } from './LocalStore';
import { getRecord } from './recordRepository';

const values: HabitFormValues = {
  name: 'Walk',
  days: [1],
  reminderTime: '08:00',
  followUpTime: null,
};

let store: LocalStore;

beforeEach(() => {
  store = createTestStore();
});

describe('saveHabit', () => {
  it('creates a valid sync record', () => {
    const id = randomUUID();

    saveHabit(store, id, values);

    expect(syncRecordSchema.parse(getRecord(store, 'habit', id)).data).toMatchObject(values);
  });

  it('refuses a 21st active habit', () => {
    times(20, () => insertHabit(store));

    expect(saveHabit(store, randomUUID(), values)).toBe('limitReached');
    expect(listHabits(store)).toHaveLength(20);
  });

  it('excludes paused habits from the limit', () => {
    times(19, () => insertHabit(store));
    setHabitPaused(store, insertHabit(store), true);

    expect(saveHabit(store, randomUUID(), values)).toBe('saved');
  });

  it('updates a habit when sync has exceeded the limit', () => {
    times(21, () => insertHabit(store));
    const id = insertHabit(store);

    saveHabit(store, id, values);

    expect(getHabit(store, id)).toMatchObject(values);
  });

  it('recreates a habit that was deleted during the edit', () => {
    const id = insertHabit(store);
    deleteHabit(store, id);

    saveHabit(store, id, values);

    expect(getHabit(store, id)).toMatchObject(values);
  });
});

describe('saveHabit with the device date before the start of the habit', () => {
  const schedules = [
    { fromDate: '2027-01-01', days: [3, 5] },
    { fromDate: '2027-01-02', days: [] },
    { fromDate: '2027-01-07', days: [3, 5] },
  ];
  let id: string;

  beforeEach(() => {
    id = insertHabit(store, { days: [3, 5], schedules });
    vi.useFakeTimers({ now: new Date('2020-01-01T12:00') });
  });

  afterEach(() => {
    vi.useRealTimers();
  });

  it('keeps the start date and the earlier schedules', () => {
    saveHabit(store, id, values);

    expect(getHabit(store, id)?.schedules).toEqual([
      ...schedules.slice(0, -1),
      { fromDate: '2027-01-07', days: values.days },
    ]);
  });

  it('starts the new days after the last check-in', () => {
    insertCheckIn(store, id, '2027-01-08');

    saveHabit(store, id, values);

    expect(getHabit(store, id)?.schedules).toEqual([
      ...schedules,
      { fromDate: '2027-01-09', days: values.days },
    ]);
  });
});

describe('setHabitPaused', () => {
  it('refuses to resume a 21st habit', () => {
    const id = insertHabit(store);
    setHabitPaused(store, id, true);
    times(20, () => insertHabit(store));

    expect(setHabitPaused(store, id, false)).toBe('limitReached');
    expect(getHabit(store, id)?.archived).toBe(true);
  });

  it('returns notFound for an unknown id', () => {
    expect(setHabitPaused(store, randomUUID(), true)).toBe('notFound');
  });
});

describe('deleteHabit', () => {
  it('keeps the citadel points of its check-ins', () => {
    const habitId = insertHabit(store);
    insertCheckIn(store, habitId, '2027-01-08');

    deleteHabit(store, habitId);

    expect(getCitadel(store).points).toBe(2);
  });
});
