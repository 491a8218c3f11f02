import {
  createConflictCopy,
  hasSameJournalText,
  hasUnsavedText,
  type JournalDraft,
  resolveDraftEntryId,
  toJournalEntryData,
} from '@portico/core';
import { desc, eq, sql } from 'drizzle-orm';

import { cacheStatements } from './database';
import type { LocalStore } from './LocalStore';
import { deleteRecord, getRecord, saveRecord } from './recordRepository';
import { journalDrafts } from './schema/journal';

const hasId = eq(journalDrafts.id, sql.placeholder('id'));

const getStatements = cacheStatements((database) => ({
  selectDrafts: database
    .select()
    .from(journalDrafts)
    .orderBy(desc(journalDrafts.updatedAt))
    .prepare(),
  deleteDraft: database.delete(journalDrafts).where(hasId).prepare(),
  upsertDraft: database
    .insert(journalDrafts)
    .values({
      id: sql.placeholder('id'),
      updatedAt: sql.placeholder('updatedAt'),
      draft: sql.placeholder('draft'),
    })
    .onConflictDoUpdate({
      target: journalDrafts.id,
      set: { updatedAt: sql`excluded.updated_at`, draft: sql`excluded.draft` },
    })
    .prepare(),
}));

/** Returns all drafts, most recently edited first. */
export function listJournalDrafts(store: LocalStore): JournalDraft[] {
  return getStatements(store.database)
    .selectDrafts.all()
    .map((row) => row.draft as JournalDraft);
}

export function saveJournalDraft(store: LocalStore, draft: JournalDraft): void {
  store.runTransaction(['journalDraft'], () => {
    getStatements(store.database).upsertDraft.run({ id: draft.id, updatedAt: Date.now(), draft });
  });
}

export function deleteJournalDraft(store: LocalStore, id: string): void {
  store.runTransaction(['journalDraft'], () => {
    getStatements(store.database).deleteDraft.run({ id });
  });
}

/** Removes the draft `previousId`, whose text has moved to `draft`. */
export function replaceJournalDraft(
  store: LocalStore,
  previousId: string,
  draft: JournalDraft,
): void {
  store.runTransaction([], () => {
    deleteJournalDraft(store, previousId);
    if (hasUnsavedText(draft)) {
      saveJournalDraft(store, draft);
    }
  });
}

/**
 * Copies the stored entry if its text changed after the editor opened, through sync, a restore or
 * another draft. Returns whether it made a copy.
 */
function preserveUnseenText(store: LocalStore, draft: JournalDraft, deviceId: string): boolean {
  const storedRecord = getRecord(store, 'journalEntry', resolveDraftEntryId(draft));
  if (!storedRecord || storedRecord.deleted) {
    return false;
  }
  const knownTexts = [draft.baseText, toJournalEntryData(draft)];
  if (knownTexts.some((text) => text && hasSameJournalText(text, storedRecord.data))) {
    return false;
  }
  const copy = createConflictCopy(storedRecord, deviceId);
  saveRecord(store, 'journalEntry', copy.id, copy.data);
  return true;
}

export interface DraftCommitResult {
  hasConflictCopy: boolean;
}

/** Saves `draft` as a journal entry and removes the draft, in one transaction. */
export function commitJournalDraft(
  store: LocalStore,
  draft: JournalDraft,
  deviceId: string,
): DraftCommitResult {
  return store.runTransaction([], () => {
    const hasConflictCopy = preserveUnseenText(store, draft, deviceId);
    saveRecord(store, 'journalEntry', resolveDraftEntryId(draft), toJournalEntryData(draft));
    deleteJournalDraft(store, draft.id);
    return { hasConflictCopy };
  });
}

/** Deletes the entry that `draft` edits, and the draft. Text that the user has not seen is kept. */
export function deleteJournalEntry(
  store: LocalStore,
  draft: JournalDraft,
  deviceId: string,
): DraftCommitResult {
  return store.runTransaction([], () => {
    const hasConflictCopy = preserveUnseenText(store, draft, deviceId);
    deleteRecord(store, 'journalEntry', resolveDraftEntryId(draft));
    deleteJournalDraft(store, draft.id);
    return { hasConflictCopy };
  });
}
