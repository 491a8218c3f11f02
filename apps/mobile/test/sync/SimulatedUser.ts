import { randomUUID } from 'node:crypto';

import type { JournalDraft } from '@portico/core';

import { commitJournalDraft, deleteJournalEntry } from '../../src/db/journalDraftRepository';
import type { LocalStore } from '../../src/db/LocalStore';
import { deleteRecord, getRecordData, saveRecord } from '../../src/db/recordRepository';
import { buildJournalEntry } from '../builders/journalEntry';
import { type EditAction, SHARED_ENTRY_IDS } from './simulationSteps';
import { listEntries } from './storeContents';

const QUOTE_ID = '2.1-a';

/** Writes a unique body with each edit, and tracks the bodies that must still exist. */
export class SimulatedUser {
  /** Every saved body, except those that were in an editor when it was saved or deleted. */
  readonly expectedBodies = new Set<string>();
  private readonly openDrafts = new Map<LocalStore, JournalDraft>();
  private bodyCount = 0;

  applyEdit(store: LocalStore, installId: string, { operation, entryIndex }: EditAction): void {
    const entryIds = [...SHARED_ENTRY_IDS, ...listEntries(store).map(({ id }) => id)];
    const selectedId = operation === 'create' ? undefined : entryIds[entryIndex % entryIds.length];
    const draft = openDraft(store, selectedId ?? randomUUID());
    switch (operation) {
      case 'create':
      case 'write':
        return this.saveDraft(store, installId, draft);
      case 'delete':
        return this.deleteEntry(store, installId, draft);
      case 'openEditor':
        this.openDrafts.set(store, draft);
        return;
      case 'saveEditor':
        this.saveDraft(store, installId, this.openDrafts.get(store) ?? draft);
        this.openDrafts.delete(store);
        return;
      case 'toggleQuote':
        return toggleSavedQuote(store);
    }
  }

  private saveDraft(store: LocalStore, installId: string, draft: JournalDraft): void {
    this.bodyCount += 1;
    const body = `body ${this.bodyCount}`;
    this.expectedBodies.delete(draft.values.body);
    this.expectedBodies.add(body);
    commitJournalDraft(store, { ...draft, values: { ...draft.values, body } }, installId);
  }

  private deleteEntry(store: LocalStore, installId: string, draft: JournalDraft): void {
    if (draft.baseText) {
      this.expectedBodies.delete(draft.baseText.body);
      deleteJournalEntry(store, draft, installId);
    }
  }
}

function openDraft(store: LocalStore, id: string): JournalDraft {
  const entry = getRecordData(store, 'journalEntry', id);
  return {
    id,
    baseText: entry,
    values: { ...(entry ?? buildJournalEntry({ body: '' })), title: '' },
  };
}

function toggleSavedQuote(store: LocalStore): void {
  if (getRecordData(store, 'savedQuote', QUOTE_ID)) {
    deleteRecord(store, 'savedQuote', QUOTE_ID);
  } else {
    saveRecord(store, 'savedQuote', QUOTE_ID, { quoteId: QUOTE_ID, savedAt: Date.now() });
  }
}
