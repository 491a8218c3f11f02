import type { JournalEntryType, PromptSource } from '@portico/core';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const journalEntries = sqliteTable(
  'journal_entries',
  {
    // The search index refers to rows by rowid, which VACUUM preserves only when it is declared.
    rowId: integer('row_id').primaryKey(),
    id: text('id').notNull().unique(),
    updatedAt: integer('updated_at').notNull(),
    type: text('type').$type<JournalEntryType>().notNull(),
    date: text('date').notNull(),
    createdAt: integer('created_at').notNull(),
    quoteId: text('quote_id'),
    promptSource: text('prompt_source', { mode: 'json' }).$type<PromptSource>(),
    promptText: text('prompt_text'),
    conflictOfId: text('conflict_of_id'),
    title: text('title'),
    body: text('body').notNull(),
  },
  (table) => [
    index('journal_entries_by_date').on(table.date, table.createdAt),
    index('journal_entries_by_type').on(table.type, table.date, table.createdAt),
    index('journal_entries_by_quote').on(table.quoteId, table.date, table.createdAt),
  ],
);

export const journalDrafts = sqliteTable('journal_drafts', {
  id: text('id').primaryKey(),
  updatedAt: integer('updated_at').notNull(),
  draft: text('draft', { mode: 'json' }).notNull(),
});
