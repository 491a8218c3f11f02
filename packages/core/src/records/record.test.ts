import { describe, expect, it } from 'vitest';

import { deriveDailyEntryId } from './ids';
import { type LiveRecord, syncRecordSchema } from './record';

const record: LiveRecord<'journalEntry'> = {
  type: 'journalEntry',
  id: deriveDailyEntryId('morning', '2027-01-08'),
  updatedAt: 1_799_400_000_000,
  baseUpdatedAt: null,
  deleted: false,
  data: {
    type: 'morning',
    date: '2027-01-08',
    title: null,
    body: ' text ',
    quoteId: null,
    promptSource: null,
    createdAt: 1_799_400_000_000,
  },
};

describe('syncRecordSchema', () => {
  it('returns a valid record unchanged', () => {
    expect(syncRecordSchema.parse(record)).toStrictEqual(record);
  });

  it('accepts a tombstone', () => {
    expect(syncRecordSchema.safeParse({ ...record, deleted: true, data: null }).success).toBe(true);
  });

  it.each([
    ['a tombstone with data', { deleted: true }],
    ['a live record without data', { data: null }],
    ['data of another record type', { type: 'habit' }],
    ['an id that is not a UUID', { id: 'entry-1' }],
    ['a blank body', { data: { ...record.data, body: ' \n' } }],
    ['a body of 20,001 characters', { data: { ...record.data, body: 'a'.repeat(20_001) } }],
  ])('rejects %s', (_description, overrides) => {
    expect(syncRecordSchema.safeParse({ ...record, ...overrides }).success).toBe(false);
  });
});
