import { randomUUID } from 'node:crypto';

import { type CalendarDate, deriveCheckInId, type HabitData, toLocalDateTime } from '@portico/core';

import type { LocalStore } from '../../src/db/LocalStore';
import { saveRecord } from '../../src/db/recordRepository';

type HabitOverrides = Partial<HabitData> & { fromDate?: CalendarDate };

export function buildHabit({
  fromDate = '2027-01-08',
  days = [0, 1, 2, 3, 4, 5, 6],
  ...overrides
}: HabitOverrides = {}): HabitData {
  return {
    name: 'Evening review',
    days,
    schedules: [{ fromDate, days }],
    reminderTime: null,
    followUpTime: null,
    createdAt: toLocalDateTime(fromDate).getTime(),
    archived: false,
    ...overrides,
  };
}

/** Saves a habit as a local edit and returns its id. */
export function insertHabit(store: LocalStore, overrides: HabitOverrides = {}): string {
  const id = randomUUID();
  saveRecord(store, 'habit', id, buildHabit(overrides));
  return id;
}

export function insertCheckIn(store: LocalStore, habitId: string, date: CalendarDate): void {
  saveRecord(store, 'checkIn', deriveCheckInId(habitId, date), { habitId, date, state: 'done' });
}
