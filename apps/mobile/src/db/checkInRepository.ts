import {
  type CalendarDate,
  type CheckInKey,
  deriveCheckInId,
  isCheckInAllowed,
} from '@portico/core';
import { and, between, eq, max, sql } from 'drizzle-orm';

import { cacheStatements } from './database';
import type { LocalStore } from './LocalStore';
import { deleteRecord, getRecordData, saveRecord } from './recordRepository';
import { checkIns } from './schema/habits';

interface CheckInChange extends CheckInKey {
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

export function findLastDoneDate(store: LocalStore, habitId: string): CalendarDate | null {
  const row = store.database
    .select({ date: max(checkIns.date) })
    .from(checkIns)
    .where(and(eq(checkIns.habitId, habitId), eq(checkIns.state, 'done')))
    .get();
  return row?.date ?? null;
}

/**
 * Records or undoes a check-in. Returns false and writes nothing if the habit does not exist, if
 * `date` is outside the window that ends on `today`, or for a check-in on an unscheduled date.
 */
export function setCheckIn(
  store: LocalStore,
  { habitId, date, isDone }: CheckInChange,
  today: CalendarDate,
): boolean {
  const habit = getRecordData(store, 'habit', habitId);
  if (!habit || !isCheckInAllowed(habit.schedules, { date, isDone }, today)) {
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
