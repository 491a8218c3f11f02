import { describe, expect, it } from 'vitest';

import { deriveDailyEntryId } from '../records';
import { type DeviceRecord, mergeRecord, type MergeResult } from './mergeRecord';

const ENTRY_ID = deriveDailyEntryId('morning', '2027-01-08');

interface VersionFields {
  deviceId: string;
  updatedAt: number;
  baseUpdatedAt: number | null;
}

function buildEntry(body: string, { deviceId, ...timestamps }: VersionFields): DeviceRecord {
  const data = {
    type: 'morning',
    date: '2027-01-08',
    title: null,
    body,
    quoteId: null,
    promptSource: null,
    createdAt: 1,
  } as const;
  return {
    deviceId,
    record: { type: 'journalEntry', id: ENTRY_ID, ...timestamps, deleted: false, data },
  };
}

function buildTombstone({ deviceId, ...timestamps }: VersionFields): DeviceRecord {
  return {
    deviceId,
    record: { type: 'journalEntry', id: ENTRY_ID, ...timestamps, deleted: true, data: null },
  };
}

function buildSavedQuote({ deviceId, ...timestamps }: VersionFields): DeviceRecord {
  const data = { quoteId: '2.1-a', savedAt: timestamps.updatedAt };
  return {
    deviceId,
    record: { type: 'savedQuote', id: '2.1-a', ...timestamps, deleted: false, data },
  };
}

/** Returns the result of the last merge. */
function mergeInOrder(first: DeviceRecord, ...others: DeviceRecord[]): MergeResult {
  return others.reduce(
    (result, incoming) => mergeRecord(result.winner, incoming),
    mergeRecord(undefined, first),
  );
}

// Two concurrent edits of the version with updatedAt 10.
const earlierEdit = buildEntry('earlier', { deviceId: 'a', updatedAt: 20, baseUpdatedAt: 10 });
const laterEdit = buildEntry('later', { deviceId: 'b', updatedAt: 30, baseUpdatedAt: 10 });
// An edit of earlierEdit.
const successor = buildEntry('successor', { deviceId: 'b', updatedAt: 30, baseUpdatedAt: 20 });
const tiedEdit = buildEntry('tied', { deviceId: 'c', updatedAt: 20, baseUpdatedAt: 10 });

describe('last write wins', () => {
  it('applies a record that is not stored', () => {
    expect(mergeRecord(undefined, earlierEdit)).toEqual({
      outcome: 'applied',
      winner: earlierEdit,
      conflictCopy: null,
    });
  });

  it('applies a greater updatedAt', () => {
    const result = mergeRecord(earlierEdit, laterEdit);
    expect(result).toMatchObject({ outcome: 'applied', winner: laterEdit });
  });

  it('rejects a smaller updatedAt', () => {
    const result = mergeRecord(laterEdit, earlierEdit);
    expect(result).toMatchObject({ outcome: 'stale', winner: laterEdit });
  });

  it('keeps the stored record on a tie', () => {
    const result = mergeRecord(earlierEdit, tiedEdit);
    expect(result).toMatchObject({ outcome: 'stale', winner: earlierEdit });
  });

  it('applies the successor of a version from a clock far in the future', () => {
    const updatedAt = Date.parse('2999-01-01');
    const result = mergeRecord(
      buildEntry('future', { deviceId: 'a', updatedAt, baseUpdatedAt: null }),
      buildEntry('next', { deviceId: 'b', updatedAt: updatedAt + 1, baseUpdatedAt: updatedAt }),
    );
    expect(result).toMatchObject({ outcome: 'applied', conflictCopy: null });
  });
});

describe('conflict copies', () => {
  it('copies stored text that the pusher has not seen into a free entry', () => {
    expect(mergeRecord(earlierEdit, laterEdit).conflictCopy?.data).toMatchObject({
      type: 'free',
      body: 'earlier',
      conflictOfId: ENTRY_ID,
    });
  });

  it('creates the same copy in either order of arrival', () => {
    expect(mergeRecord(laterEdit, earlierEdit).conflictCopy).toEqual(
      mergeRecord(earlierEdit, laterEdit).conflictCopy,
    );
  });

  it('copies incoming text that loses a tie', () => {
    expect(mergeRecord(earlierEdit, tiedEdit).conflictCopy?.data.body).toBe('tied');
  });

  it('gives different ids to the copies of two texts with one updatedAt and device', () => {
    const otherText = { ...tiedEdit, deviceId: earlierEdit.deviceId };
    expect(mergeRecord(laterEdit, otherText).conflictCopy?.id).not.toBe(
      mergeRecord(laterEdit, earlierEdit).conflictCopy?.id,
    );
  });

  it('creates no copy when the edit started from the stored version', () => {
    expect(mergeRecord(earlierEdit, successor).conflictCopy).toBeNull();
  });

  it('creates no copy when both texts are equal', () => {
    const sameText = buildEntry('earlier', { deviceId: 'b', updatedAt: 30, baseUpdatedAt: 10 });
    expect(mergeRecord(earlierEdit, sameText).conflictCopy).toBeNull();
  });

  it('creates no copy for other record types', () => {
    const result = mergeRecord(
      buildSavedQuote({ deviceId: 'a', updatedAt: 20, baseUpdatedAt: null }),
      buildSavedQuote({ deviceId: 'b', updatedAt: 30, baseUpdatedAt: null }),
    );
    expect(result.conflictCopy).toBeNull();
  });
});

describe('edit against delete', () => {
  const tombstone = buildTombstone({ deviceId: 'c', updatedAt: 25, baseUpdatedAt: 10 });

  it('copies a stored edit that loses to a concurrent delete', () => {
    expect(mergeRecord(earlierEdit, tombstone).conflictCopy?.data.body).toBe('earlier');
  });

  it('copies an incoming edit that loses to a concurrent delete', () => {
    expect(mergeRecord(tombstone, earlierEdit).conflictCopy?.data.body).toBe('earlier');
  });

  it('replaces a tombstone with a later edit', () => {
    const result = mergeRecord(tombstone, laterEdit);
    expect(result).toMatchObject({ winner: laterEdit, conflictCopy: null });
  });

  it('creates no copy when the delete started from the stored version', () => {
    const informedDelete = buildTombstone({ deviceId: 'c', updatedAt: 25, baseUpdatedAt: 20 });
    expect(mergeRecord(earlierEdit, informedDelete).conflictCopy).toBeNull();
  });
});

describe('a push whose response was lost', () => {
  it('is unchanged on retry', () => {
    const result = mergeInOrder(earlierEdit, earlierEdit);
    expect(result).toMatchObject({ outcome: 'unchanged', conflictCopy: null });
  });

  it('is not copied when its own device edits again from the same base', () => {
    const nextEdit = buildEntry('next', { deviceId: 'a', updatedAt: 21, baseUpdatedAt: 10 });
    expect(mergeInOrder(earlierEdit, nextEdit).conflictCopy).toBeNull();
  });

  it('is not copied on retry after another device edited it twice', () => {
    const nextEdit = buildEntry('next', { deviceId: 'b', updatedAt: 40, baseUpdatedAt: 30 });
    const result = mergeInOrder(earlierEdit, successor, nextEdit, earlierEdit);
    expect(result).toMatchObject({ outcome: 'stale', conflictCopy: null });
  });

  it('is not copied on retry with the device id of a later sign-in', () => {
    const retry = { ...earlierEdit, deviceId: 'c' };
    expect(mergeInOrder(earlierEdit, successor, retry).conflictCopy).toBeNull();
  });

  it('is not confused with an edit that has the same updatedAt from another device', () => {
    expect(mergeInOrder(earlierEdit, successor, tiedEdit).conflictCopy?.data.body).toBe('tied');
  });
});

describe('an acknowledged version uploaded again to a restored server', () => {
  const acknowledged = buildEntry('earlier', { deviceId: 'a', updatedAt: 20, baseUpdatedAt: 20 });

  it('is not copied when the stored edit started from it', () => {
    expect(mergeRecord(successor, acknowledged).conflictCopy).toBeNull();
  });

  it('is copied when a later version of unknown origin is stored', () => {
    const stored = buildEntry('later', { deviceId: 'b', updatedAt: 30, baseUpdatedAt: 30 });
    expect(mergeRecord(stored, acknowledged).conflictCopy?.data.body).toBe('earlier');
  });

  it('is not copied when a later acknowledged version replaced it on the server', () => {
    const stored = buildEntry('later', { deviceId: 'b', updatedAt: 30, baseUpdatedAt: 30 });
    expect(mergeInOrder(earlierEdit, stored, acknowledged).conflictCopy).toBeNull();
  });

  it('is copied when the stored edit started from another text with its updatedAt', () => {
    expect(mergeInOrder(tiedEdit, successor, acknowledged).conflictCopy?.data.body).toBe('earlier');
  });

  it.each([10, null])('is copied when the stored edit has baseUpdatedAt %s', (baseUpdatedAt) => {
    const stored = buildEntry('later', { deviceId: 'b', updatedAt: 30, baseUpdatedAt });
    expect(mergeRecord(stored, acknowledged).conflictCopy?.data.body).toBe('earlier');
  });

  it('is copied when the edit of an earlier version was itself edited', () => {
    const nextEdit = buildEntry('next', { deviceId: 'b', updatedAt: 40, baseUpdatedAt: 30 });
    expect(mergeInOrder(laterEdit, nextEdit, acknowledged).conflictCopy?.data.body).toBe('earlier');
  });

  it('is copied when the uploading device saves a draft that started before it', () => {
    const draft = buildEntry('draft', { deviceId: 'a', updatedAt: 30, baseUpdatedAt: 10 });
    expect(mergeRecord(acknowledged, draft).conflictCopy?.data.body).toBe('earlier');
  });
});
