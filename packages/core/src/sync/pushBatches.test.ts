import { describe, expect, it } from 'vitest';

import { deriveImportedEntryId, type SyncRecord } from '../records';
import { splitIntoPushBatches } from './pushBatches';
import { MAX_PUSH_BYTE_COUNT } from './syncMessages';

function buildEntries(entryCount: number, body: string): SyncRecord[] {
  return Array.from({ length: entryCount }, (_, index) => ({
    type: 'journalEntry',
    id: deriveImportedEntryId('source', index),
    updatedAt: 1,
    baseUpdatedAt: null,
    deleted: false,
    data: {
      type: 'free',
      date: '2027-01-08',
      title: null,
      body,
      quoteId: null,
      promptSource: null,
      createdAt: 1,
    },
  }));
}

describe('splitIntoPushBatches', () => {
  const largeEntries = buildEntries(40, '語'.repeat(20_000));

  it('returns no batch for no records', () => {
    expect(splitIntoPushBatches([])).toEqual([]);
  });

  it('limits a batch to 500 records', () => {
    const batches = splitIntoPushBatches(buildEntries(1001, 'text'));
    expect(batches.map((batch) => batch.length)).toEqual([500, 500, 1]);
  });

  it('limits a request body by its UTF-8 size', () => {
    const byteCounts = splitIntoPushBatches(largeEntries).map((records) =>
      Buffer.byteLength(JSON.stringify({ deviceId: 'device', records })),
    );
    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(MAX_PUSH_BYTE_COUNT);
  });

  it('keeps every record in order', () => {
    expect(splitIntoPushBatches(largeEntries).flat()).toEqual(largeEntries);
  });
});
