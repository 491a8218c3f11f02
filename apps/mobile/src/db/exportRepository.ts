import { TRANSFER_BATCH_SIZE } from '@portico/core';
import { sql } from 'drizzle-orm';

import { cacheStatements } from './database';
import type { JournalEntry } from './journalRepository';
import type { LocalStore } from './LocalStore';
import { journalEntries } from './schema/journal';

const { date, createdAt, rowId } = journalEntries;

const getPageStatement = cacheStatements((database) =>
  database
    .select()
    .from(journalEntries)
    .where(
      sql`(${date}, ${createdAt}, ${rowId}) > (${sql.placeholder('date')}, ${sql.placeholder('createdAt')}, ${sql.placeholder('rowId')})`,
    )
    .orderBy(date, createdAt, rowId)
    .limit(TRANSFER_BATCH_SIZE)
    .prepare(),
);

/** Yields all journal entries in non-empty pages, oldest first. */
export function* iterateJournalPages(store: LocalStore): Generator<JournalEntry[]> {
  const statement = getPageStatement(store.database);
  let page = statement.all({ date: '', createdAt: 0, rowId: 0 });
  while (page.length > 0) {
    yield page;
    page = statement.all(page.at(-1));
  }
}
