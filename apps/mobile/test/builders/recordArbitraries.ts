import {
  fromDayNumber,
  JOURNAL_ENTRY_TYPES,
  type LiveRecord,
  type RecordData,
  type RecordType,
  SETTINGS_RECORD_ID,
} from '@portico/core';
import fc from 'fast-check';

const CHARACTERS = [
  '😀',
  '👩🏽‍🚀',
  'ç',
  'ñ',
  'e\u0301',
  'Σ',
  '"',
  "'",
  '\\',
  '\n',
  '\r',
  '\t',
  '\u2028',
  ' ',
  '7',
  '[]',
  'null',
];

const text = fc
  .string({ unit: fc.constantFrom(...CHARACTERS), minLength: 1, maxLength: 12 })
  .filter((value) => /\S/.test(value));
const timestamp = fc.integer({ min: -1e12, max: 2e12 });
const date = fc.integer({ min: -10_000, max: 25_000 }).map(fromDayNumber);
const time = fc.option(fc.constantFrom('00:00', '07:30', '23:59'));
const weekdays = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });
const contentId = fc.stringMatching(/^[a-z0-9.-]{1,12}$/);
const uuid = fc.uuid({ version: 4 });

type ArbitrariesByType = {
  [Type in RecordType]: { id: fc.Arbitrary<string>; data: fc.Arbitrary<RecordData<Type>> };
};

const ARBITRARIES_BY_TYPE: ArbitrariesByType = {
  settings: {
    id: fc.constant(SETTINGS_RECORD_ID),
    data: fc.record({
      language: fc.constantFrom('en', 'es', 'pt'),
      morningTime: time,
      eveningTime: time,
    }),
  },
  journalEntry: {
    id: uuid,
    data: fc.record({
      type: fc.constantFrom(...JOURNAL_ENTRY_TYPES),
      date,
      title: fc.option(text),
      body: text,
      quoteId: fc.option(contentId),
      promptSource: fc.option(
        fc.record({ kind: fc.constantFrom('principle', 'episode'), id: contentId }),
      ),
      promptText: fc.option(text),
      conflictOfId: fc.option(uuid),
      createdAt: timestamp,
    }),
  },
  habit: {
    id: uuid,
    data: fc.record({
      name: text,
      days: weekdays,
      schedules: fc.array(fc.record({ fromDate: date, days: weekdays }), { minLength: 1 }),
      reminderTime: time,
      followUpTime: time,
      createdAt: timestamp,
      archived: fc.boolean(),
    }),
  },
  checkIn: { id: uuid, data: fc.record({ habitId: uuid, date, state: fc.constant('done') }) },
  savedQuote: { id: contentId, data: fc.record({ quoteId: contentId, savedAt: timestamp }) },
  exerciseDone: {
    id: contentId,
    data: fc.record({ principleId: contentId, exerciseId: contentId, doneAt: timestamp }),
  },
  bookProgress: {
    id: contentId,
    data: fc.record({ bookId: fc.integer({ min: 1, max: 12 }), lastSectionId: contentId }),
  },
  episodeProgress: {
    id: contentId,
    data: fc.record({ episodeId: contentId, positionSec: fc.nat(), playedSec: fc.nat() }),
  },
  completion: {
    id: contentId.map((id) => `episode:${id}`),
    data: fc.record({ finishedAt: timestamp }),
  },
};

/** A valid record of any type, with emoji, accents and JSON syntax in its text. */
export const liveRecordArbitrary = fc.oneof(
  ...Object.entries(ARBITRARIES_BY_TYPE).map(([type, { id, data }]) =>
    fc.record<object>({
      type: fc.constant(type),
      id,
      updatedAt: timestamp,
      baseUpdatedAt: fc.option(timestamp),
      deleted: fc.constant(false),
      data,
    }),
  ),
) as fc.Arbitrary<LiveRecord>;
