import { randomUUID } from 'node:crypto';

import { type CalendarDate, deriveCheckInId, type HabitData, toLocalDateTime } from '@portico/core';
import { eq } from 'drizzle-orm';

import { backfillMissedCheckIns } from '../../src/db/checkInBackfillRepository';
import type { LocalStore } from '../../src/db/LocalStore';
import { saveRecord } from '../../src/db/recordRepository';
import { checkIns } from '../../src/db/schema/habits';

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

/** Runs every batch of the backfill without yielding. */
export function completeBackfill(store: LocalStore, today: CalendarDate): void {
  let isComplete = false;
  while (!isComplete) {
    ({ isComplete } = backfillMissedCheckIns(store, today));
  }
}

export function listMissedDates(store: LocalStore): CalendarDate[] {
  return store.database
    .select()
    .from(checkIns)
    .where(eq(checkIns.state, 'missed'))
    .orderBy(checkIns.date)
    .all()
    .map((row) => row.date);
}
