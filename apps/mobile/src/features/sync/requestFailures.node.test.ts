import { inspect } from 'node:util';

import { describe, expect, it } from 'vitest';

import { insertJournalEntry } from '../../../test/builders/journalEntry';
import { syncClients } from '../../../test/sync/createSyncClient';
import { dropResponse, respondWithStatus } from '../../../test/sync/RequestInterceptor';
import { expireAccessTokens, listAccountBodies } from '../../../test/sync/serverClients';
import { captureWarnings, setUpClient, setUpSharedEntry } from '../../../test/sync/setUpClients';
import { editEntry, listEntryBodies } from '../../../test/sync/storeContents';
import { countUnsyncedRecords } from '../../db/syncQueueRepository';

const ONE_PENDING_RECORD = { pendingCount: 1, rejectedCount: 0 };
const ONE_REJECTED_RECORD = { pendingCount: 0, rejectedCount: 1 };

describe('a lost push response', () => {
  it('causes no duplicate', async () => {
    const { first, second, entryId } = await setUpSharedEntry();
    editEntry(first.store, entryId, 'edited');
    first.interceptor.interceptNextRequest('POST /sync', dropResponse);
    await expect(first.engine.syncRecords()).rejects.toThrow('Network Error');

    await syncClients(first, second);

    expect(listEntryBodies(second.store)).toEqual(['edited']);
  });

  it('causes no conflict with the next edit on the same device', async () => {
    const { first, second, entryId } = await setUpSharedEntry();
    editEntry(first.store, entryId, 'edited');
    first.interceptor.interceptNextRequest('POST /sync', dropResponse);
    await expect(first.engine.syncRecords()).rejects.toThrow('Network Error');

    editEntry(first.store, entryId, 'edited again');
    await syncClients(first, second);

    expect(listEntryBodies(second.store)).toEqual(['edited again']);
  });
});

describe('a temporary push failure', () => {
  it.each([408, 429, 500, 502, 503])('keeps the queue after status %i', async (status) => {
    const { client } = await setUpClient();
    insertJournalEntry(client.store);
    client.interceptor.interceptNextRequest('POST /sync', respondWithStatus(status));

    await expect(client.engine.syncRecords()).rejects.toMatchObject({ status });

    expect(countUnsyncedRecords(client.store)).toEqual(ONE_PENDING_RECORD);
  });

  it('keeps the queue when the server database is full', async () => {
    const { server, client } = await setUpClient();
    // SQLite raises this limit to the current page count.
    server.getDependencies().database.$client.pragma('max_page_count = 1');
    insertJournalEntry(client.store, { body: 'x'.repeat(20_000) });

    await expect(client.engine.syncRecords()).rejects.toMatchObject({ status: 503 });

    expect(countUnsyncedRecords(client.store)).toEqual(ONE_PENDING_RECORD);
  });

  it('keeps the queue after a 200 from a captive portal', async () => {
    const { client } = await setUpClient();
    insertJournalEntry(client.store);
    client.interceptor.interceptNextRequest('POST /sync', respondWithStatus(200));

    await expect(client.engine.syncRecords()).rejects.toThrow('expected object');

    expect(countUnsyncedRecords(client.store)).toEqual(ONE_PENDING_RECORD);
  });

  it('keeps the queue after a 403 from the token refresh', async () => {
    const { server, client } = await setUpClient();
    insertJournalEntry(client.store);
    expireAccessTokens(server);
    client.interceptor.interceptNextRequest('POST /auth/refresh', respondWithStatus(403));

    await expect(client.engine.syncRecords()).rejects.toMatchObject({ status: 403 });

    expect(countUnsyncedRecords(client.store)).toEqual(ONE_PENDING_RECORD);
  });

  it('splits a batch that a proxy refuses with 413', async () => {
    const { server, client } = await setUpClient();
    ['a', 'b', 'c'].forEach((body) => insertJournalEntry(client.store, { body }));
    client.interceptor.interceptNextRequest('POST /sync', respondWithStatus(413));

    await client.engine.syncRecords();

    expect(await listAccountBodies(server)).toEqual(['a', 'b', 'c']);
  });
});

describe('a permanent push failure', () => {
  it('rejects only the invalid record of a batch', async () => {
    captureWarnings();
    const { server, client } = await setUpClient();
    insertJournalEntry(client.store, { body: 'invalid', date: '2027-02-30' });
    insertJournalEntry(client.store, { body: 'valid' });

    await client.engine.syncRecords();

    expect(countUnsyncedRecords(client.store)).toEqual(ONE_REJECTED_RECORD);
    expect(await listAccountBodies(server)).toEqual(['valid']);
  });

  it.each([400, 403, 413])(
    'dequeues the record and keeps its row after status %i',
    async (status) => {
      captureWarnings();
      const { client } = await setUpClient();
      insertJournalEntry(client.store, { body: 'local' });
      client.interceptor.interceptNextRequest('POST /sync', respondWithStatus(status));

      await client.engine.syncRecords();

      expect(countUnsyncedRecords(client.store)).toEqual(ONE_REJECTED_RECORD);
      expect(listEntryBodies(client.store)).toEqual(['local']);
    },
  );

  it('does not let a pull replace the rejected edit', async () => {
    captureWarnings();
    const { first, second, entryId } = await setUpSharedEntry();
    editEntry(first.store, entryId, 'rejected');
    first.interceptor.interceptNextRequest('POST /sync', respondWithStatus(400));
    await first.engine.syncRecords();

    editEntry(second.store, entryId, 'remote');
    await syncClients(second, first);

    expect(listEntryBodies(first.store)).toEqual(['rejected']);
  });

  it('logs the record id without its text or the token', async () => {
    const warningSpy = captureWarnings();
    const { client } = await setUpClient();
    const entryId = insertJournalEntry(client.store, { body: 'private text' });
    client.interceptor.interceptNextRequest('POST /sync', respondWithStatus(400));

    await client.engine.syncRecords();

    const log = inspect(warningSpy.mock.calls, { depth: null });
    expect(log).toContain(entryId);
    expect(log).not.toContain('private text');
    expect(log).not.toContain(client.tokenStorage.tokens?.accessToken);
  });
});
