import {
  applyHabitChanges,
  type CalendarDate,
  createHabitData,
  getHabitStartDate,
  type Habit,
  type HabitChanges,
  type HabitData,
  type HabitFormValues,
  MAX_ACTIVE_HABIT_COUNT,
  toCalendarDate,
} from '@portico/core';
import { getTableColumns } from 'drizzle-orm';

import { findLastDoneDate, isCheckInDone } from './checkInRepository';
import { cacheStatements } from './database';
import type { LocalStore } from './LocalStore';
import { deleteRecord, getRecordData, saveRecord } from './recordRepository';
import { habits } from './schema/habits';

/** `limitReached`: the write would exceed `MAX_ACTIVE_HABIT_COUNT`, and nothing was written. */
export type HabitWriteResult = 'saved' | 'limitReached';

const { updatedAt, ...habitColumns } = getTableColumns(habits);

const getHabitsStatement = cacheStatements((database) =>
  database.select(habitColumns).from(habits).orderBy(habits.createdAt, habits.id).prepare(),
);

/** Returns the active and the paused habits, oldest first. */
export function listHabits(store: LocalStore): Habit[] {
  return getHabitsStatement(store.database).all();
}

export function getHabit(store: LocalStore, id: string): Habit | null {
  const data = getRecordData(store, 'habit', id);
  return data && { ...data, id };
}

// Sync can leave more active habits than the limit. They all stay usable and editable.
function isActiveLimitReached(store: LocalStore): boolean {
  return listHabits(store).filter((habit) => !habit.archived).length >= MAX_ACTIVE_HABIT_COUNT;
}

/**
 * Returns the device's date. If that precedes the habit's start, the clock is behind and a schedule
 * change would replace the whole history, so the latest date of that history is returned instead.
 */
function resolveEditDate(store: LocalStore, id: string, { schedules }: HabitData): CalendarDate {
  const deviceDate = toCalendarDate(Date.now());
  if (deviceDate >= getHabitStartDate(schedules)) {
    return deviceDate;
  }
  return schedules.reduce(
    (latestDate, { fromDate }) => (fromDate > latestDate ? fromDate : latestDate),
    findLastDoneDate(store, id) ?? deviceDate,
  );
}

function updateHabit(store: LocalStore, id: string, data: HabitData, changes: HabitChanges): void {
  const today = resolveEditDate(store, id, data);
  const isTodayDone = isCheckInDone(store, { habitId: id, date: today });
  saveRecord(store, 'habit', id, applyHabitChanges(data, changes, { today, isTodayDone }));
}

/** Updates habit `id`, or creates it if it is new or was deleted while its editor was open. */
export function saveHabit(
  store: LocalStore,
  id: string,
  values: HabitFormValues,
): HabitWriteResult {
  const data = getRecordData(store, 'habit', id);
  if (data) {
    updateHabit(store, id, data, values);
    return 'saved';
  }
  if (isActiveLimitReached(store)) {
    return 'limitReached';
  }
  saveRecord(store, 'habit', id, createHabitData(values, Date.now()));
  return 'saved';
}

export function setHabitPaused(
  store: LocalStore,
  id: string,
  isPaused: boolean,
): HabitWriteResult | 'notFound' {
  const data = getRecordData(store, 'habit', id);
  if (!data) {
    return 'notFound';
  }
  if (data.archived && !isPaused && isActiveLimitReached(store)) {
    return 'limitReached';
  }
  updateHabit(store, id, data, { archived: isPaused });
  return 'saved';
}

/** The `done` check-ins stay, for their citadel points. A trigger deletes the `missed` ones. */
export function deleteHabit(store: LocalStore, id: string): void {
  deleteRecord(store, 'habit', id);
}
