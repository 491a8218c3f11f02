import type { ContentFiles } from '@portico/content';
import {
  type CalendarDate,
  type DailyEntryType,
  deriveDailyEntryId,
  isDailyEntryType,
  type JournalDraft,
  type JournalFormValues,
  selectDailyItem,
  toCalendarDate,
} from '@portico/core';

import { listJournalDrafts } from '../../db/journalDraftRepository';
import type { LocalStore } from '../../db/LocalStore';
import { getRecordData } from '../../db/recordRepository';
import type { JournalEditorParams } from '../../navigation/routes';

type DailyPrompts = ContentFiles['prompts'];

/** Returns the stored draft with `id`, or else a draft of the entry with `id`. */
function findDraftById(store: LocalStore, id: string): JournalDraft | undefined {
  const storedDraft = listJournalDrafts(store).find((draft) => draft.id === id);
  const entry = getRecordData(store, 'journalEntry', id);
  if (storedDraft || !entry) {
    return storedDraft;
  }
  return {
    id,
    baseText: { title: entry.title, body: entry.body },
    values: { ...entry, title: entry.title ?? '' },
  };
}

/** Returns the one morning or evening entry of `date`, whether it is saved or still a draft. */
export function findDailyDraft(
  store: LocalStore,
  type: DailyEntryType,
  date: CalendarDate,
): JournalDraft | undefined {
  return (
    findDraftById(store, deriveDailyEntryId(type, date)) ??
    listJournalDrafts(store).find(({ values }) => values.type === type && values.date === date)
  );
}

/** Returns the rotating prompt of a morning or evening entry. An attached quote takes its position. */
export function selectDailyPrompt(
  prompts: DailyPrompts,
  { type, date, quoteId }: JournalFormValues,
): string | null {
  return isDailyEntryType(type) && quoteId === null
    ? selectDailyItem(prompts[type], date, type)
    : null;
}

function findResumableDraft(
  store: LocalStore,
  newValues: JournalFormValues,
): JournalDraft | undefined {
  if (isDailyEntryType(newValues.type)) {
    return findDailyDraft(store, newValues.type, newValues.date);
  }
  const matchedFields = ['type', 'date', 'quoteId', 'promptText'] as const;
  return listJournalDrafts(store).find(
    ({ baseText, values }) =>
      baseText === null && matchedFields.every((field) => values[field] === newValues[field]),
  );
}

/** Returns the draft that the editor shows for `params`: an unfinished one, a saved entry or a new one. */
export function openJournalDraft(
  store: LocalStore,
  params: JournalEditorParams,
  prompts: DailyPrompts,
  newId: string,
): JournalDraft {
  const values: JournalFormValues = {
    type: params.type ?? 'free',
    date: params.date ?? toCalendarDate(Date.now()),
    title: '',
    body: '',
    quoteId: params.quoteId ?? null,
    promptSource: params.promptSource ?? null,
    promptText: params.promptText ?? null,
    createdAt: Date.now(),
  };
  const existingDraft = params.entryId
    ? findDraftById(store, params.entryId)
    : findResumableDraft(store, values);
  if (existingDraft) {
    return {
      ...existingDraft,
      values: { ...existingDraft.values, quoteId: existingDraft.values.quoteId ?? values.quoteId },
    };
  }
  return {
    id: newId,
    baseText: null,
    values: { ...values, promptText: values.promptText ?? selectDailyPrompt(prompts, values) },
  };
}
