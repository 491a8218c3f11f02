import { type CalendarDate, deriveCheckInId, isCheckInAllowed } from '@portico/core';
import { and, between, eq, sql } from 'drizzle-orm';

import { cacheStatements } from './database';
import type { LocalStore } from './LocalStore';
import { deleteRecord, getRecordData, saveRecord } from './recordRepository';
import { checkIns } from './schema/habits';

interface CheckInKey {
  habitId: string;
  date: CalendarDate;
}

export interface CheckInChange extends CheckInKey {
  isDone: boolean;
}

const getDoneCheckInsStatement = cacheStatements((database) =>
  database
    .select({ habitId: checkIns.habitId, date: checkIns.date })
    .from(checkIns)
    .where(
      and(
        eq(checkIns.state, 'done'),
        between(checkIns.date, sql.placeholder('fromDate'), sql.placeholder('toDate')),
      ),
    )
    .prepare(),
);

/** Both bounds are inclusive. The result includes the check-ins of deleted habits. */
export function listDoneCheckIns(
  store: LocalStore,
  fromDate: CalendarDate,
  toDate: CalendarDate,
): CheckInKey[] {
  return getDoneCheckInsStatement(store.database).all({ fromDate, toDate });
}

export function isCheckInDone(store: LocalStore, { habitId, date }: CheckInKey): boolean {
  return getRecordData(store, 'checkIn', deriveCheckInId(habitId, date))?.state === 'done';
}

/**
 * Records or undoes a check-in. Returns false and writes nothing if the habit does not exist, or
 * if `date` precedes the habit or is outside the check-in window that ends on `today`.
 */
export function setCheckIn(
  store: LocalStore,
  { habitId, date, isDone }: CheckInChange,
  today: CalendarDate,
): boolean {
  const habit = getRecordData(store, 'habit', habitId);
  if (!habit || !isCheckInAllowed(habit.schedules, date, today)) {
    return false;
  }
  const id = deriveCheckInId(habitId, date);
  const wasDone = isCheckInDone(store, { habitId, date });
  if (isDone && !wasDone) {
    saveRecord(store, 'checkIn', id, { habitId, date, state: 'done' });
  } else if (!isDone && wasDone) {
    deleteRecord(store, 'checkIn', id);
  }
  return true;
}
