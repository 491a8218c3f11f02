import { randomUUID } from 'node:crypto';

import type { JournalDraft } from '@portico/core';
import { beforeEach, describe, expect, it } from 'vitest';

import { buildJournalEntry, insertJournalEntry } from '../../test/builders/journalEntry';
import { createTestStore } from '../../test/database';
import { commitJournalDraft, deleteJournalEntry } from './journalDraftRepository';
import { listJournalEntries } from './journalRepository';
import type { LocalStore } from './LocalStore';

let store: LocalStore;
let entryId: string;

beforeEach(() => {
  store = createTestStore();
  entryId = insertJournalEntry(store, { type: 'morning', body: 'stored' });
});

function buildDraft(baseBody: string | null): JournalDraft {
  return {
    id: baseBody === null ? randomUUID() : entryId,
    baseText: baseBody === null ? null : { title: null, body: baseBody },
    values: { ...buildJournalEntry({ type: 'morning', body: 'edited' }), title: '' },
  };
}

function listEntrySummaries(): string[] {
  return listJournalEntries(store)
    .entries.map(({ type, body }) => `${type}: ${body}`)
    .sort();
}

describe('commitJournalDraft', () => {
  it('replaces the text that the editor opened with', () => {
    commitJournalDraft(store, buildDraft('stored'), 'device-1');

    expect(listEntrySummaries()).toEqual(['morning: edited']);
  });

  it('copies text that changed after the editor opened', () => {
    commitJournalDraft(store, buildDraft('outdated'), 'device-1');

    expect(listEntrySummaries()).toEqual(['free: stored', 'morning: edited']);
  });

  it('copies a morning entry that arrived after a new one was started', () => {
    commitJournalDraft(store, buildDraft(null), 'device-1');

    expect(listEntrySummaries()).toEqual(['free: stored', 'morning: edited']);
  });
});

describe('deleteJournalEntry', () => {
  it('copies text that changed after the editor opened', () => {
    deleteJournalEntry(store, buildDraft('outdated'), 'device-1');

    expect(listEntrySummaries()).toEqual(['free: stored']);
  });
});
