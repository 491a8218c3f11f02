import type { Habit } from '@portico/core';
import { getTableColumns } from 'drizzle-orm';

import { cacheStatements } from './database';
import type { LocalStore } from './LocalStore';
import { habits } from './schema/habits';

const { updatedAt, ...habitColumns } = getTableColumns(habits);

const getStatements = cacheStatements((database) => ({
  selectHabits: database
    .select(habitColumns)
    .from(habits)
    .orderBy(habits.createdAt, habits.id)
    .prepare(),
}));

/** Returns the active and the paused habits, oldest first. */
export function listHabits(store: LocalStore): Habit[] {
  return getStatements(store.database).selectHabits.all();
}
