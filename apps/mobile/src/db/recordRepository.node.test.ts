import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createTestStore, failInsertsInto } from '../../test/database';
import type { LocalStore } from './LocalStore';
import {
  deleteRecord,
  getRecord,
  getRecordData,
  getRecordVersion,
  putRecords,
  saveRecord,
} from './recordRepository';

const id = '2.1-a';
const data = { quoteId: id, savedAt: 1 };

let store: LocalStore;

beforeEach(() => {
  store = createTestStore();
});

describe('local edits', () => {
  it('queues a saved record for sync', () => {
    saveRecord(store, 'savedQuote', id, data);

    expect(getRecordVersion(store, 'savedQuote', id)?.syncStatus).toBe('pending');
  });

  it('supersedes a version that is ahead of the device clock', () => {
    const updatedAt = Date.now() + 3_600_000;
    putRecords(
      store,
      [{ type: 'savedQuote', id, updatedAt, baseUpdatedAt: updatedAt, deleted: false, data }],
      'synced',
    );

    saveRecord(store, 'savedQuote', id, data);

    expect(getRecord(store, 'savedQuote', id)).toMatchObject({
      updatedAt: updatedAt + 1,
      baseUpdatedAt: updatedAt,
    });
  });

  it('leaves a tombstone without data after a delete', () => {
    saveRecord(store, 'savedQuote', id, data);

    deleteRecord(store, 'savedQuote', id);

    expect(getRecord(store, 'savedQuote', id)).toMatchObject({ deleted: true });
    expect(getRecordData(store, 'savedQuote', id)).toBeNull();
  });

  it('rolls back the row when its version cannot be written', () => {
    failInsertsInto(store, 'record_versions');

    expect(() => saveRecord(store, 'savedQuote', id, data)).toThrow();
    expect(getRecordData(store, 'savedQuote', id)).toBeNull();
  });

  it('notifies a subscriber once for nested writes', () => {
    const handleChange = vi.fn();
    store.subscribeToChanges(['savedQuote'], handleChange);

    store.runTransaction([], () => {
      saveRecord(store, 'savedQuote', id, data);
      deleteRecord(store, 'savedQuote', id);
    });

    expect(handleChange).toHaveBeenCalledOnce();
  });
});
