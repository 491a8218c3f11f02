import { MS_PER_DAY } from '@portico/core';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { insertJournalEntry } from '../../../test/builders/journalEntry';
import { syncClients } from '../../../test/sync/createSyncClient';
import { runBeforeResponse } from '../../../test/sync/RequestInterceptor';
import { setUpClientPair, setUpSharedEntry } from '../../../test/sync/setUpClients';
import { editEntry, listEntries, listEntryBodies } from '../../../test/sync/storeContents';
import { deleteRecord } from '../../db/recordRepository';

function shiftDeviceClock(offsetMs: number): void {
  vi.setSystemTime(Date.now() + offsetMs);
}

afterEach(() => vi.useRealTimers());

describe('concurrent journal changes', () => {
  it('keeps both offline edits of one entry on both devices', async () => {
    const { first, second, entryId } = await setUpSharedEntry();
    editEntry(first.store, entryId, 'first');
    editEntry(second.store, entryId, 'second');

    await syncClients(first, second);

    expect(listEntryBodies(first.store)).toEqual(['first', 'second']);
    expect(listEntryBodies(second.store)).toEqual(['first', 'second']);
  });

  it('merges two morning entries of one date into one morning entry and a copy', async () => {
    const { first, second } = await setUpClientPair();
    const entryId = insertJournalEntry(first.store, { type: 'morning', body: 'first' });
    shiftDeviceClock(1000);
    insertJournalEntry(second.store, { type: 'morning', body: 'second' });

    await syncClients(first, second);

    const expectedEntries = [
      { type: 'free', body: 'first', conflictOfId: entryId },
      { type: 'morning', body: 'second' },
    ];
    expect(listEntries(first.store)).toMatchObject(expectedEntries);
    expect(listEntries(second.store)).toMatchObject(expectedEntries);
  });

  it('keeps an edit that loses to a later deletion', async () => {
    const { first, second, entryId } = await setUpSharedEntry();
    editEntry(second.store, entryId, 'edited');
    shiftDeviceClock(1000);
    deleteRecord(first.store, 'journalEntry', entryId);

    await syncClients(first, second);

    expect(listEntries(first.store)).toMatchObject([{ body: 'edited', conflictOfId: entryId }]);
  });

  it('applies a sequential edit from a device whose clock is behind', async () => {
    const { first, second, entryId } = await setUpSharedEntry();
    shiftDeviceClock(-30 * MS_PER_DAY);
    editEntry(second.store, entryId, 'edited');

    await syncClients(second, first);

    expect(listEntryBodies(first.store)).toEqual(['edited']);
  });

  it('sends an edit made during a push', async () => {
    const { first, second, entryId } = await setUpSharedEntry();
    editEntry(first.store, entryId, 'before push');
    first.interceptor.interceptNextRequest(
      'POST /sync',
      runBeforeResponse(() => editEntry(first.store, entryId, 'during push')),
    );

    await syncClients(first, second);

    expect(listEntryBodies(second.store)).toEqual(['during push']);
  });

  it('keeps the winner and an edit made during the push that lost to it', async () => {
    const { first, second, entryId } = await setUpSharedEntry();
    editEntry(second.store, entryId, 'before push');
    shiftDeviceClock(1000);
    editEntry(first.store, entryId, 'winner');
    shiftDeviceClock(1000);
    second.interceptor.interceptNextRequest(
      'POST /sync',
      runBeforeResponse(() => editEntry(second.store, entryId, 'during push')),
    );

    await syncClients(first, second);

    expect(listEntryBodies(second.store)).toEqual(['before push', 'during push', 'winner']);
  });

  it('keeps an edit made during a pull of the same entry', async () => {
    const { first, second, entryId } = await setUpSharedEntry();
    editEntry(first.store, entryId, 'pulled');
    second.interceptor.interceptNextRequest(
      'GET /sync',
      runBeforeResponse(() => editEntry(second.store, entryId, 'during pull')),
    );

    await syncClients(first, second);

    expect(listEntryBodies(second.store)).toEqual(['during pull', 'pulled']);
  });
});
