import { v5 as createUuidV5 } from 'uuid';

import type { CalendarDate } from '../dates';
import type { DailyEntryType, JournalText } from './journalEntry';

// Part of the stored format: a different namespace or name layout would duplicate existing records.
const ID_NAMESPACE = '8c2f6f0e-5b1d-4a57-9d43-71e0a6c3b9f2';

const CHECKSUM_HEX_DIGIT_COUNT = 8;

export const SETTINGS_RECORD_ID = 'settings';

function deriveId(...nameParts: (string | number)[]): string {
  return createUuidV5(JSON.stringify(nameParts), ID_NAMESPACE);
}

export function deriveDailyEntryId(type: DailyEntryType, date: CalendarDate): string {
  return deriveId(type, date);
}

export function deriveImportedEntryId(sourceId: string, partIndex: number): string {
  return deriveId('importedEntry', sourceId, partIndex);
}

/** `origin` distinguishes the versions of `entryId` that have the same `updatedAt`. */
export function deriveConflictCopyId(entryId: string, updatedAt: number, origin: string): string {
  return deriveId('conflictCopy', entryId, updatedAt, origin);
}

export function deriveTextChecksum({ title, body }: JournalText): string {
  return deriveId('journalText', title ?? '', body).slice(0, CHECKSUM_HEX_DIGIT_COUNT);
}

export function deriveImportedHabitId(sourceName: string): string {
  return deriveId('importedHabit', sourceName);
}

export function deriveCheckInId(habitId: string, date: CalendarDate): string {
  return deriveId('checkIn', habitId, date);
}

export function deriveCompletionId(kind: 'book' | 'episode', contentId: string | number): string {
  return `${kind}:${contentId}`;
}
