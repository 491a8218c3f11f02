import type { CalendarDate, JournalEntryType } from '@portico/core';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import memoize from 'lodash/memoize';

import { cacheStatements } from './database';
import { SEARCH_CONDITIONS, toSearchValues } from './journalSearch';
import type { LocalStore } from './LocalStore';
import { journalEntries } from './schema/journal';

export type JournalEntry = typeof journalEntries.$inferSelect;

/** A position in the timeline's sort order. A page holds the entries after it. */
export type JournalCursor = Pick<JournalEntry, 'date' | 'createdAt' | 'rowId'>;

export interface JournalFilter {
  query?: string;
  type?: JournalEntryType;
  quoteId?: string;
  /** The newest date to include. */
  maxDate?: CalendarDate;
}

export interface JournalPage {
  entries: JournalEntry[];
  nextCursor: JournalCursor | null;
}

export const JOURNAL_PAGE_SIZE = 30;

const { rowId, date, createdAt } = journalEntries;

const FILTER_CONDITIONS = {
  type: eq(journalEntries.type, sql.placeholder('type')),
  quoteId: eq(journalEntries.quoteId, sql.placeholder('quoteId')),
  ...SEARCH_CONDITIONS,
} satisfies Record<string, SQL>;

type ConditionName = keyof typeof FILTER_CONDITIONS;
const CONDITION_NAMES = Object.keys(FILTER_CONDITIONS) as ConditionName[];

const isAfterCursor = sql`(${date}, ${createdAt}, ${rowId}) < (${sql.placeholder('date')}, ${sql.placeholder('createdAt')}, ${sql.placeholder('rowId')})`;

const getStatements = cacheStatements((database) => ({
  getPageStatement: memoize(
    (conditionNames: ConditionName[]) =>
      database
        .select()
        .from(journalEntries)
        .where(and(isAfterCursor, ...conditionNames.map((name) => FILTER_CONDITIONS[name])))
        .orderBy(desc(date), desc(createdAt), desc(rowId))
        .limit(JOURNAL_PAGE_SIZE + 1)
        .prepare(),
    (conditionNames) => conditionNames.join(),
  ),
}));

/** Returns one page of the entries that match `filter`, newest first. */
export function listJournalEntries(
  store: LocalStore,
  filter: JournalFilter = {},
  cursor: JournalCursor | null = null,
): JournalPage {
  const values = { ...filter, ...toSearchValues(filter.query ?? '') };
  const firstCursor = {
    date: filter.maxDate ?? '9999-12-31',
    createdAt: Number.MAX_SAFE_INTEGER,
    rowId: 0,
  };
  const rows = getStatements(store.database)
    .getPageStatement(CONDITION_NAMES.filter((name) => values[name] !== undefined))
    .all({ ...values, ...(cursor ?? firstCursor) });
  const entries = rows.slice(0, JOURNAL_PAGE_SIZE);
  const lastEntry = entries.at(-1);
  if (!lastEntry || rows.length === entries.length) {
    return { entries, nextCursor: null };
  }
  return {
    entries,
    nextCursor: { date: lastEntry.date, createdAt: lastEntry.createdAt, rowId: lastEntry.rowId },
  };
}
