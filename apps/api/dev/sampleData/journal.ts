import { randomUUID } from 'node:crypto';

import {
  addCalendarDays,
  type CalendarDate,
  deriveDailyEntryId,
  isDailyEntryType,
  type JournalEntryData,
  type LiveRecord,
  selectDailyItem,
} from '@portico/core';

import { buildVersionFields, listPastDates } from './history';
import {
  EVENING_CLOSINGS,
  EVENING_OPENINGS,
  FREE_ENTRIES,
  MORNING_CLOSINGS,
  MORNING_OPENINGS,
  PROMPT_ENTRIES,
} from './journalTexts';

const HISTORY_DAY_COUNT = 100;
const FREE_ENTRY_INTERVAL_DAYS = 14;
const PROMPT_ENTRY_INTERVAL_DAYS = 19;
const TIME_BY_ENTRY_TYPE = { morning: '07:10', free: '13:25', prompt: '18:05', evening: '21:40' };

type EntryFields = Pick<JournalEntryData, 'type' | 'date' | 'body'> & Partial<JournalEntryData>;

function buildEntry(fields: EntryFields): LiveRecord<'journalEntry'> {
  const { type, date } = fields;
  const version = buildVersionFields(date, TIME_BY_ENTRY_TYPE[type]);
  const defaults = { title: null, quoteId: null, promptSource: null, createdAt: version.updatedAt };
  return {
    type: 'journalEntry',
    id: isDailyEntryType(type) ? deriveDailyEntryId(type, date) : randomUUID(),
    ...version,
    data: { ...defaults, ...fields },
  };
}

function composeBody(date: CalendarDate, openings: string[], closings: string[]): string {
  return [openings, closings].map((texts) => selectDailyItem(texts, date, 'sample')).join('\n\n');
}

export function buildSampleJournal(today: CalendarDate): LiveRecord[] {
  const dates = listPastDates(today, HISTORY_DAY_COUNT);
  // The gaps imitate skipped days.
  const morningDates = dates.filter((_, index) => index % 6 !== 5 && index % 17 !== 9);
  const eveningDates = dates.filter((_, index) => index % 4 !== 2 && index % 9 !== 7);
  return [
    ...morningDates.map((date) => {
      const body = composeBody(date, MORNING_OPENINGS, MORNING_CLOSINGS);
      return buildEntry({ type: 'morning', date, body });
    }),
    ...eveningDates.map((date) => {
      const body = composeBody(date, EVENING_OPENINGS, EVENING_CLOSINGS);
      return buildEntry({ type: 'evening', date, body });
    }),
    ...FREE_ENTRIES.map((fields, index) => {
      const date = addCalendarDays(today, -2 - index * FREE_ENTRY_INTERVAL_DAYS);
      return buildEntry({ type: 'free', date, ...fields });
    }),
    ...PROMPT_ENTRIES.map((fields, index) => {
      const date = addCalendarDays(today, -3 - index * PROMPT_ENTRY_INTERVAL_DAYS);
      return buildEntry({ type: 'prompt', date, ...fields });
    }),
  ];
}
