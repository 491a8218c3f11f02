import { describe, expect, it } from 'vitest';

import { buildEntry } from '../../../../api/test/recordBuilders';
import { insertJournalEntry } from '../../../test/builders/journalEntry';
import { syncClients } from '../../../test/sync/createSyncClient';
import { runBeforeResponse } from '../../../test/sync/RequestInterceptor';
import {
  createGuestClient,
  EMAIL,
  listAccountBodies,
  OTHER_EMAIL,
  signInClient,
  verifyEmail,
} from '../../../test/sync/serverClients';
import { setUpClient, setUpClientPair, setUpSharedEntry } from '../../../test/sync/setUpClients';
import { editEntry, listEntries, listEntryBodies } from '../../../test/sync/storeContents';
import type { LocalStore } from '../../db/LocalStore';
import { deleteRecord, putRecords } from '../../db/recordRepository';
import { getSettings, updateSettings } from '../../db/settingsRepository';

function insertMorningTombstone(store: LocalStore): void {
  deleteRecord(store, 'journalEntry', insertJournalEntry(store, { type: 'morning' }));
}

describe('a guest who signs in', () => {
  it('merges the local entries with those of the account', async () => {
    const { server, client } = await setUpClient();
    insertJournalEntry(client.store, { body: 'account' });
    const guest = createGuestClient(server);
    insertJournalEntry(guest.store, { body: 'guest' });

    await signInClient(server, guest);
    await syncClients(client, guest);

    expect(listEntryBodies(client.store)).toEqual(['account', 'guest']);
    expect(listEntryBodies(guest.store)).toEqual(['account', 'guest']);
  });

  it('receives the settings of the account although they are older', async () => {
    const { server, client } = await setUpClient();
    updateSettings(client.store, { language: 'pt' });
    await client.engine.syncRecords();
    const guest = createGuestClient(server);
    updateSettings(guest.store, { language: 'es' });

    await signInClient(server, guest);
    await guest.engine.syncRecords();

    expect(getSettings(guest.store).language).toBe('pt');
  });

  it('changes the settings of the account after the first sync', async () => {
    const { first, second } = await setUpClientPair();
    updateSettings(first.store, { language: 'pt' });
    await syncClients(first, second);

    updateSettings(second.store, { language: 'es' });
    await syncClients(second, first);

    expect(getSettings(first.store).language).toBe('es');
  });

  it('does not push the tombstone of a morning entry that was never synced', async () => {
    const { server, client } = await setUpClient();
    insertJournalEntry(client.store, { type: 'morning', body: 'account' });
    await client.engine.syncRecords();
    const guest = createGuestClient(server);
    insertMorningTombstone(guest.store);

    await signInClient(server, guest);
    await guest.engine.syncRecords();

    expect(listEntries(guest.store)).toMatchObject([{ type: 'morning', body: 'account' }]);
  });

  it('does not push the tombstone of an imported record that the account also imported', async () => {
    const { server, client } = await setUpClient();
    const importedRecord = { ...buildEntry('imported'), updatedAt: 1, baseUpdatedAt: 1 };
    putRecords(client.store, [importedRecord], 'pending');
    await client.engine.syncRecords();
    const guest = createGuestClient(server);
    putRecords(guest.store, [importedRecord], 'pending');
    deleteRecord(guest.store, 'journalEntry', importedRecord.id);

    await signInClient(server, guest);
    await guest.engine.syncRecords();

    expect(await listAccountBodies(server)).toEqual(['imported']);
  });

  it('receives a record that an earlier session skipped because of such a tombstone', async () => {
    const { server, first, second } = await setUpClientPair();
    insertJournalEntry(first.store, { type: 'morning', body: 'account' });
    await first.engine.syncRecords();
    second.interceptor.interceptNextRequest(
      'GET /sync',
      runBeforeResponse(() => insertMorningTombstone(second.store)),
    );
    await second.engine.syncRecords();
    await second.accountService.signOut();

    await signInClient(server, second);
    await second.engine.syncRecords();

    expect(listEntryBodies(second.store)).toEqual(['account']);
  });

  it('gets no conflict copy of an entry edited beside such a tombstone', async () => {
    const { server, first, entryId } = await setUpSharedEntry();
    await first.accountService.signOut();
    editEntry(first.store, entryId, 'edited');
    insertMorningTombstone(first.store);

    await signInClient(server, first);
    await first.engine.syncRecords();

    expect(listEntryBodies(first.store)).toEqual(['edited']);
  });

  it('pushes the tombstone of a record that was synced before the sign-out', async () => {
    const { server, first, entryId } = await setUpSharedEntry();
    await first.accountService.signOut();
    deleteRecord(first.store, 'journalEntry', entryId);

    await signInClient(server, first);
    await first.engine.syncRecords();

    expect(await listAccountBodies(server)).toEqual([]);
  });
});

describe('the owner of the local records', () => {
  it('signs in again without a conflict', async () => {
    const { server, client } = await setUpClient();
    await client.accountService.signOut();

    expect((await verifyEmail(server, client)).conflict).toBeNull();
  });

  it('conflicts with a new account that has the same email', async () => {
    const { server, first, second } = await setUpClientPair();
    await second.accountService.signOut();
    await first.accountService.deleteAccount();

    const { conflict } = await verifyEmail(server, second);

    expect(conflict).toEqual({ kind: 'recreatedAccount', ownerEmail: EMAIL });
  });

  it('cannot be replaced by another email while the records exist', async () => {
    const { server, client } = await setUpClient();
    await client.accountService.signOut();

    await expect(signInClient(server, client, OTHER_EMAIL)).rejects.toThrow('another email');
  });
});
