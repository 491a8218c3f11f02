import {
  calculateCitadel,
  type Citadel,
  deriveCompletionId,
  MAX_SCORED_ENTRIES_PER_DAY,
} from '@portico/core';
import { count, eq, like, sql } from 'drizzle-orm';
import mapValues from 'lodash/mapValues';

import { cacheStatements } from './database';
import type { ChangeTopic, LocalStore } from './LocalStore';
import { checkIns } from './schema/habits';
import { journalEntries } from './schema/journal';
import { completions, exercisesDone } from './schema/progress';

/** The record types from which points are derived. */
export const CITADEL_TOPICS: readonly ChangeTopic[] = [
  'completion',
  'exerciseDone',
  'journalEntry',
  'checkIn',
];

const getCountStatements = cacheStatements((database) => {
  const rowCount = { recordCount: count() };
  const entryDates = database
    .select({ scoredCount: sql`min(count(*), ${MAX_SCORED_ENTRIES_PER_DAY})`.as('scored_count') })
    .from(journalEntries)
    .groupBy(journalEntries.date)
    .as('entry_dates');
  return {
    book: database
      .select(rowCount)
      .from(completions)
      .where(like(completions.id, deriveCompletionId('book', '%')))
      .prepare(),
    episode: database
      .select(rowCount)
      .from(completions)
      .where(like(completions.id, deriveCompletionId('episode', '%')))
      .prepare(),
    exercise: database.select(rowCount).from(exercisesDone).prepare(),
    journalEntry: database
      .select({ recordCount: sql<number | null>`sum(${entryDates.scoredCount})` })
      .from(entryDates)
      .prepare(),
    checkIn: database.select(rowCount).from(checkIns).where(eq(checkIns.state, 'done')).prepare(),
  };
});

export function getCitadel(store: LocalStore): Citadel {
  return calculateCitadel(
    mapValues(getCountStatements(store.database), (statement) => statement.get()?.recordCount ?? 0),
  );
}
