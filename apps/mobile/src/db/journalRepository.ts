import {
  type CalendarDate,
  extractSearchSymbols,
  extractSearchWords,
  type JournalEntryType,
} from '@portico/core';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import memoize from 'lodash/memoize';

import { cacheStatements } from './database';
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

const { rowId, date, createdAt, title, body } = journalEntries;

const FILTER_CONDITIONS = {
  type: eq(journalEntries.type, sql.placeholder('type')),
  quoteId: eq(journalEntries.quoteId, sql.placeholder('quoteId')),
  // The unary plus makes SQLite walk the date index and stop at the limit. Without it, SQLite
  // reads and sorts every matching row.
  words: sql`+${rowId} in (select rowid from journal_search where journal_search match ${sql.placeholder('words')})`,
  // The FTS5 tokenizer drops punctuation and emoji, so those are matched as substrings.
  symbols: sql`not exists (
    select 1 from json_each(${sql.placeholder('symbols')})
    where instr(${body}, value) = 0 and instr(coalesce(${title}, ''), value) = 0
  )`,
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

function toConditionValues({
  query = '',
  type,
  quoteId,
}: JournalFilter): Record<ConditionName, string | undefined> {
  const words = extractSearchWords(query);
  const symbols = extractSearchSymbols(query);
  return {
    type,
    quoteId,
    // Quoting makes each word a literal prefix term, never an FTS5 operator.
    words: words.length > 0 ? words.map((word) => `"${word}"*`).join(' ') : undefined,
    symbols: symbols.length > 0 ? JSON.stringify(symbols) : undefined,
  };
}

/** Returns one page of the entries that match `filter`, newest first. */
export function listJournalEntries(
  store: LocalStore,
  filter: JournalFilter = {},
  cursor: JournalCursor | null = null,
): JournalPage {
  const values = toConditionValues(filter);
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
