import type { RecordData } from '@portico/core';
import { desc } from 'drizzle-orm';

import { cacheStatements } from './database';
import type { LocalStore } from './LocalStore';
import { deleteRecord, getRecordData, saveRecord } from './recordRepository';
import { savedQuotes } from './schema/progress';

export type SavedQuote = RecordData<'savedQuote'>;

const getListStatement = cacheStatements((database) =>
  database
    .select({ quoteId: savedQuotes.quoteId, savedAt: savedQuotes.savedAt })
    .from(savedQuotes)
    .orderBy(desc(savedQuotes.savedAt))
    .prepare(),
);

/** Returns the saved quotes, newest first. The content package bounds their number. */
export function listSavedQuotes(store: LocalStore): SavedQuote[] {
  return getListStatement(store.database).all();
}

export function isQuoteSaved(store: LocalStore, quoteId: string): boolean {
  return getRecordData(store, 'savedQuote', quoteId) !== null;
}

export function saveQuote(store: LocalStore, savedQuote: SavedQuote): void {
  saveRecord(store, 'savedQuote', savedQuote.quoteId, savedQuote);
}

export function unsaveQuote(store: LocalStore, quoteId: string): void {
  deleteRecord(store, 'savedQuote', quoteId);
}
