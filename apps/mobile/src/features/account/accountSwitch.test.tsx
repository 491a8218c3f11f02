import { screen } from '@testing-library/react-native';

import type { TestServer } from '../../../../api/test/startTestServer';
import { insertJournalEntry } from '../../../test/builders/journalEntry';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import {
  startServerForApp,
  submitSignIn,
  waitForText,
  waitUntil,
} from '../../../test/sync/appWithServer';
import type { SyncClient } from '../../../test/sync/createSyncClient';
import {
  createSyncedClient,
  EMAIL,
  listAccountBodies,
  OTHER_EMAIL,
} from '../../../test/sync/serverClients';
import { listEntryBodies } from '../../../test/sync/storeContents';
import { countUnsyncedRecords } from '../../db/syncQueueRepository';

let server: TestServer;
let device: TestDevice;
let deviceClient: SyncClient;

beforeEach(async () => {
  server = await startServerForApp();
  device = createTestDevice({ apiBaseUrl: server.url });
  insertJournalEntry(device.store, { body: 'synced' });
  deviceClient = await createSyncedClient(server, EMAIL, device);
  insertJournalEntry(device.store, { body: 'unsynced' });
});

afterEach(() => server.close());

describe('signing in with another email', () => {
  beforeEach(async () => {
    await deviceClient.accountService.signOut();
    await renderApp(device);
    await pressButton('Settings');
    await pressButton('Sign in');
    await submitSignIn(server, OTHER_EMAIL);
    await waitForText('This phone holds another account’s journal');
  });

  it('shows the unsynced count', () => {
    expect(screen.getByText('1 change hasn’t synced and would be lost')).toBeVisible();
  });

  it('offers a backup of the previous owner’s records', async () => {
    await pressButton('Export a backup first');

    await waitUntil(() =>
      expect([...device.fileTransfer.textsByUri.values()].join()).toContain('unsynced'),
    );
  });

  it('removes the previous owner’s records without uploading them', async () => {
    await pressButton('Remove and sign in');
    await waitForText('Up to date');

    expect(listEntryBodies(device.store)).toEqual([]);
    expect(await listAccountBodies(server, OTHER_EMAIL)).toEqual([]);
    expect(await listAccountBodies(server, EMAIL)).toEqual(['synced']);
  });

  it('stays a guest with all records after a cancellation', async () => {
    await pressButton('Cancel');
    await waitUntil(() => expect(server.logLines.at(-1)).toContain('/auth/logout'));

    expect(device.tokenStorage.tokens).toBeNull();
    expect(listEntryBodies(device.store)).toEqual(['synced', 'unsynced']);
    expect(await listAccountBodies(server, OTHER_EMAIL)).toEqual([]);
  });
});

describe('signing in after the account ceased to exist', () => {
  beforeEach(async () => {
    server.resetDatabase();
    await renderApp(device);
    await waitForText('You’ve been signed out');
    await pressButton('Sign in');
  });

  it('uploads nothing before the user agrees', async () => {
    await submitSignIn(server);
    await waitForText('Add this phone’s journal to your new account?');

    expect(await listAccountBodies(server)).toEqual([]);
  });

  it('uploads every record after the user agrees', async () => {
    await submitSignIn(server);
    await waitForText('Add to my account');

    await pressButton('Add to my account');
    await waitUntil(() => expect(countUnsyncedRecords(device.store).pendingCount).toBe(0));

    expect(await listAccountBodies(server)).toEqual(['synced', 'unsynced']);
  });

  it('hides the notice when the user continues as a guest', async () => {
    await pressButton('Continue as a guest');

    await waitForText('Today’s passage');
    expect(screen.queryByText('You’ve been signed out')).toBeNull();
  });
});
