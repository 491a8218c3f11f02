import { randomUUID } from 'node:crypto';

import { deriveDailyEntryId, isDailyEntryType, type JournalEntryData } from '@portico/core';

import type { LocalStore } from '../../src/db/LocalStore';
import { saveRecord } from '../../src/db/recordRepository';

export function buildJournalEntry(overrides: Partial<JournalEntryData> = {}): JournalEntryData {
  return {
    type: 'free',
    date: '2027-01-08',
    title: null,
    body: 'Entry body',
    quoteId: null,
    promptSource: null,
    promptText: null,
    conflictOfId: null,
    createdAt: Date.now(),
    ...overrides,
  };
}

/** Saves an entry as a local edit and returns its id. */
export function insertJournalEntry(
  store: LocalStore,
  overrides: Partial<JournalEntryData> = {},
): string {
  const entry = buildJournalEntry(overrides);
  const id = isDailyEntryType(entry.type)
    ? deriveDailyEntryId(entry.type, entry.date)
    : randomUUID();
  saveRecord(store, 'journalEntry', id, entry);
  return id;
}
