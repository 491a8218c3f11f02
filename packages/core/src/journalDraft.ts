import type * as z from 'zod';

import {
  deriveDailyEntryId,
  isDailyEntryType,
  type JournalEntryData,
  journalEntryDataSchema,
  type JournalText,
} from './records';

/** The editor's state. It is stored on the device as the user types, and is never synced. */
export interface JournalDraft {
  /** The id of the entry being edited, or a random UUID for a new entry. */
  id: string;
  /** The entry's text when the editor opened, or null for a new entry. */
  baseText: JournalText | null;
  values: JournalFormValues;
}

export const journalFormSchema = journalEntryDataSchema.extend({
  title: journalEntryDataSchema.shape.title.unwrap(),
});
export type JournalFormValues = z.infer<typeof journalFormSchema>;

/** Returns the id that `draft` is saved under. A new morning or evening entry has a derived id. */
export function resolveDraftEntryId({ id, baseText, values }: JournalDraft): string {
  return baseText === null && isDailyEntryType(values.type)
    ? deriveDailyEntryId(values.type, values.date)
    : id;
}

export function toJournalEntryData({ values }: JournalDraft): JournalEntryData {
  return { ...values, title: values.title.trim() || null };
}

/** Returns whether `draft` holds text that differs from the text that the editor opened with. */
export function hasUnsavedText({ baseText, values }: JournalDraft): boolean {
  return (
    values.body.trim() !== (baseText?.body.trim() ?? '') ||
    values.title.trim() !== (baseText?.title?.trim() ?? '')
  );
}

/** Returns `draft` with the title and body of `addedValues` appended to its body. */
export function appendDraftText(draft: JournalDraft, addedValues: JournalFormValues): JournalDraft {
  const paragraphs = [draft.values.body, addedValues.title, addedValues.body].filter(
    (text) => text.trim() !== '',
  );
  const quoteId = draft.values.quoteId ?? addedValues.quoteId;
  return { ...draft, values: { ...draft.values, body: paragraphs.join('\n\n'), quoteId } };
}
