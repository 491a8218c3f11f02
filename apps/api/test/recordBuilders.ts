import { randomUUID } from 'node:crypto';

import {
  deriveCheckInId,
  type Language,
  type LiveRecord,
  SETTINGS_RECORD_ID,
  type SyncRecord,
  type Tombstone,
} from '@portico/core';

type JournalRecord = LiveRecord<'journalEntry'>;

const DATE = '2027-01-08';
const CREATED_AT = Date.parse(DATE);
const NEW_VERSION = { updatedAt: CREATED_AT, baseUpdatedAt: null, deleted: false } as const;

export function buildEntry(body: string, id: string = randomUUID()): JournalRecord {
  return {
    type: 'journalEntry',
    id,
    ...NEW_VERSION,
    data: {
      type: 'free',
      date: DATE,
      title: null,
      body,
      quoteId: null,
      promptSource: null,
      createdAt: CREATED_AT,
    },
  };
}

export function buildEntries(entryCount: number, body = 'text'): JournalRecord[] {
  return Array.from({ length: entryCount }, () => buildEntry(body));
}

/** Returns an edit that started from `base`, made `delayMs` after it. */
export function buildEdit(base: JournalRecord, body: string, delayMs = 1000): JournalRecord {
  const updatedAt = base.updatedAt + delayMs;
  return { ...base, updatedAt, baseUpdatedAt: base.updatedAt, data: { ...base.data, body } };
}

/** Returns a delete that started from `base`, made `delayMs` after it. */
export function buildTombstone(base: SyncRecord, delayMs = 1000): Tombstone {
  const updatedAt = base.updatedAt + delayMs;
  return { ...base, updatedAt, baseUpdatedAt: base.updatedAt, deleted: true, data: null };
}

export function buildSettings(language: Language, updatedAt = CREATED_AT): LiveRecord<'settings'> {
  const data = { language, morningTime: '07:00', eveningTime: null };
  return { type: 'settings', id: SETTINGS_RECORD_ID, ...NEW_VERSION, updatedAt, data };
}

export function buildRecordOfEachType(): LiveRecord[] {
  const habitId = randomUUID();
  const habitData = {
    name: 'Evening review',
    days: [5],
    schedules: [{ fromDate: DATE, days: [5] }],
    reminderTime: '20:00',
    followUpTime: null,
    createdAt: CREATED_AT,
    archived: false,
  };
  return [
    buildSettings('en'),
    buildEntry('text'),
    { type: 'habit', id: habitId, ...NEW_VERSION, data: habitData },
    {
      type: 'checkIn',
      id: deriveCheckInId(habitId, DATE),
      ...NEW_VERSION,
      data: { habitId, date: DATE, state: 'done' },
    },
    {
      type: 'savedQuote',
      id: '2.1-a',
      ...NEW_VERSION,
      data: { quoteId: '2.1-a', savedAt: CREATED_AT },
    },
    {
      type: 'exerciseDone',
      id: 'control-1',
      ...NEW_VERSION,
      data: { principleId: 'control', exerciseId: 'control-1', doneAt: CREATED_AT },
    },
    { type: 'bookProgress', id: '2', ...NEW_VERSION, data: { bookId: 2, lastSectionId: '2.1' } },
    {
      type: 'episodeProgress',
      id: 'episode-01',
      ...NEW_VERSION,
      data: { episodeId: 'episode-01', positionSec: 200, playedSec: 180 },
    },
    { type: 'completion', id: 'book:1', ...NEW_VERSION, data: { finishedAt: CREATED_AT } },
  ];
}
