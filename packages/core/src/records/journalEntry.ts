import * as z from 'zod';

import { calendarDateSchema } from '../dates';
import { contentIdSchema, timestampSchema } from './values';

export const MAX_JOURNAL_BODY_LENGTH = 20_000;
export const MAX_JOURNAL_TITLE_LENGTH = 200;
export const MAX_PROMPT_TEXT_LENGTH = 2000;

export const JOURNAL_ENTRY_TYPES = ['morning', 'evening', 'free', 'prompt'] as const;
export type JournalEntryType = (typeof JOURNAL_ENTRY_TYPES)[number];

/** The entry types that allow at most one entry per date. */
export const DAILY_ENTRY_TYPES = ['morning', 'evening'] as const;
export type DailyEntryType = (typeof DAILY_ENTRY_TYPES)[number];

export function isDailyEntryType(type: JournalEntryType): type is DailyEntryType {
  return type === 'morning' || type === 'evening';
}

/** The issue messages of the user-editable fields. The app maps each to a localized message. */
export const JOURNAL_ERROR_CODES = ['titleTooLong', 'bodyRequired', 'bodyTooLong'] as const;

const promptSourceSchema = z.object({
  kind: z.enum(['principle', 'episode']),
  id: contentIdSchema,
});
export type PromptSource = z.infer<typeof promptSourceSchema>;

export const journalEntryDataSchema = z.object({
  type: z.enum(JOURNAL_ENTRY_TYPES),
  date: calendarDateSchema,
  title: z.string().max(MAX_JOURNAL_TITLE_LENGTH, 'titleTooLong').nullable(),
  body: z.string().max(MAX_JOURNAL_BODY_LENGTH, 'bodyTooLong').regex(/\S/, 'bodyRequired'),
  quoteId: contentIdSchema.nullable(),
  promptSource: promptSourceSchema.nullable(),
  createdAt: timestampSchema,
  /** The prompt as it was displayed, so that later content edits do not change the entry. */
  promptText: z.string().max(MAX_PROMPT_TEXT_LENGTH).nullish(),
  /** Set on a conflict copy: the id of the entry whose other version won. */
  conflictOfId: z.uuid().nullish(),
});
export type JournalEntryData = z.infer<typeof journalEntryDataSchema>;

export type JournalText = Pick<JournalEntryData, 'title' | 'body'>;

export function hasSameJournalText(first: JournalText, second: JournalText): boolean {
  return first.body === second.body && first.title === second.title;
}
