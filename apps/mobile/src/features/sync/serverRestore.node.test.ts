import { afterEach, describe, expect, it, vi } from 'vitest';

import { setUpTestServer } from '../../../../api/test/setUpTestServer';
import { insertJournalEntry } from '../../../test/builders/journalEntry';
import { syncClients } from '../../../test/sync/createSyncClient';
import { runBeforeResponse } from '../../../test/sync/RequestInterceptor';
import {
  createGuestClient,
  listAccountBodies,
  signInClient,
} from '../../../test/sync/serverClients';
import { setUpClientPair, setUpSharedEntry } from '../../../test/sync/setUpClients';
import { editEntry, listEntryBodies } from '../../../test/sync/storeContents';
import { SessionEndedError } from '../../api/ApiSession';
import { deleteRecord } from '../../db/recordRepository';

describe('a restored server', () => {
  it('receives the records that it lost from every client', async () => {
    const { server, first, second } = await setUpClientPair();
    const backupPath = server.backUpDatabase();
    insertJournalEntry(first.store, { body: 'acknowledged' });
    await first.engine.syncRecords();
    insertJournalEntry(second.store, { body: 'pending' });

    server.restoreDatabase(backupPath);
    await syncClients(second, first);

    expect(listEntryBodies(first.store)).toEqual(['acknowledged', 'pending']);
    expect(listEntryBodies(second.store)).toEqual(['acknowledged', 'pending']);
  });

  it('does not revert or duplicate an entry edited after the backup', async () => {
    const { server, first, second, entryId } = await setUpSharedEntry();
    const backupPath = server.backUpDatabase();
    editEntry(first.store, entryId, 'edited');
    await first.engine.syncRecords();

    server.restoreDatabase(backupPath);
    await syncClients(second, first);

    expect(listEntryBodies(second.store)).toEqual(['edited']);
  });

  it('does not recreate an entry deleted after the backup', async () => {
    const { server, first, second, entryId } = await setUpSharedEntry();
    const backupPath = server.backUpDatabase();
    deleteRecord(first.store, 'journalEntry', entryId);
    await first.engine.syncRecords();

    server.restoreDatabase(backupPath);
    await syncClients(second, first);

    expect(listEntryBodies(first.store)).toEqual([]);
    expect(listEntryBodies(second.store)).toEqual([]);
  });

  it('keeps a lost edit when another device edits the restored version', async () => {
    const { server, first, second, entryId } = await setUpSharedEntry();
    const backupPath = server.backUpDatabase();
    editEntry(first.store, entryId, 'first');
    await first.engine.syncRecords();

    server.restoreDatabase(backupPath);
    editEntry(second.store, entryId, 'second');
    await syncClients(second, first);

    expect(listEntryBodies(first.store)).toEqual(expect.arrayContaining(['first', 'second']));
  });

  it('is detected during the first sync of a device', async () => {
    const server = await setUpTestServer();
    const client = createGuestClient(server);
    insertJournalEntry(client.store, { body: 'guest' });
    await signInClient(server, client);
    const backupPath = server.backUpDatabase();
    client.interceptor.interceptNextRequest(
      'POST /auth/guest-merge',
      runBeforeResponse(() => server.restoreDatabase(backupPath)),
    );

    await client.engine.syncRecords();

    expect(await listAccountBodies(server)).toEqual(['guest']);
  });
});

describe('two versions with one updatedAt, accepted before and after a restore', () => {
  /** The server has lost the version of `first`, which has not synced since, and holds the other. */
  async function setUpTiedVersions(): ReturnType<typeof setUpSharedEntry> {
    const fixture = await setUpSharedEntry();
    const { server, first, second, entryId } = fixture;
    const backupPath = server.backUpDatabase();
    vi.setSystemTime(Date.now());
    editEntry(first.store, entryId, 'first');
    editEntry(second.store, entryId, 'second');
    await first.engine.syncRecords();
    server.restoreDatabase(backupPath);
    await second.engine.syncRecords();
    return fixture;
  }

  afterEach(() => vi.useRealTimers());

  it('keeps the stored version when the lost one is edited', async () => {
    const { first, second, entryId } = await setUpTiedVersions();
    editEntry(first.store, entryId, 'first, edited');

    await syncClients(first, second);

    expect(listEntryBodies(second.store)).toContain('second');
  });

  it('keeps the lost version when the stored one is edited', async () => {
    const { first, second, entryId } = await setUpTiedVersions();
    editEntry(second.store, entryId, 'second, edited');

    await syncClients(second, first);

    expect(listEntryBodies(first.store)).toContain('first');
  });
});

describe('an emptied server', () => {
  it('erases nothing on a client', async () => {
    const { server, first } = await setUpSharedEntry();
    server.resetDatabase();

    await expect(first.engine.syncRecords()).rejects.toThrow(SessionEndedError);

    expect(listEntryBodies(first.store)).toEqual(['original']);
  });

  it('receives all records after the owner signs in again', async () => {
    const { server, first } = await setUpSharedEntry();
    server.resetDatabase();
    await expect(first.engine.syncRecords()).rejects.toThrow(SessionEndedError);

    await signInClient(server, first);
    await first.engine.syncRecords();

    expect(await listAccountBodies(server)).toEqual(['original']);
  });
});
