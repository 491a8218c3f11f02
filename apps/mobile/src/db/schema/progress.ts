import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from './recordColumns';

export const savedQuotes = sqliteTable('saved_quotes', {
  ...recordColumns,
  quoteId: text('quote_id').notNull(),
  savedAt: integer('saved_at').notNull(),
});

export const exercisesDone = sqliteTable('exercises_done', {
  ...recordColumns,
  principleId: text('principle_id').notNull(),
  exerciseId: text('exercise_id').notNull(),
  doneAt: integer('done_at').notNull(),
});

export const bookProgress = sqliteTable('book_progress', {
  ...recordColumns,
  bookId: integer('book_id').notNull(),
  lastSectionId: text('last_section_id').notNull(),
});

export const episodeProgress = sqliteTable('episode_progress', {
  ...recordColumns,
  episodeId: text('episode_id').notNull(),
  positionSec: integer('position_sec').notNull(),
  playedSec: integer('played_sec').notNull(),
});

export const completions = sqliteTable('completions', {
  ...recordColumns,
  finishedAt: integer('finished_at').notNull(),
});
