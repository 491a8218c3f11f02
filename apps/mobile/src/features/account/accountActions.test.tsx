import { act, screen } from '@testing-library/react-native';

import type { TestServer } from '../../../../api/test/startTestServer';
import { insertJournalEntry } from '../../../test/builders/journalEntry';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import {
  openSyncedSettings,
  startServerForApp,
  waitForText,
  waitUntil,
} from '../../../test/sync/appWithServer';
import type { SyncClient } from '../../../test/sync/createSyncClient';
import { dropResponse } from '../../../test/sync/RequestInterceptor';
import { createSyncedClient, EMAIL, listAccountBodies } from '../../../test/sync/serverClients';
import { listEntryBodies } from '../../../test/sync/storeContents';
import { eraseUserRows } from '../../db/accountErasureRepository';

const ONBOARDING_TITLE = 'Welcome to Portico';

let server: TestServer;
let device: TestDevice;
let deviceClient: SyncClient;

beforeEach(async () => {
  server = await startServerForApp();
  device = createTestDevice({ apiBaseUrl: server.url });
  insertJournalEntry(device.store, { body: 'entry' });
  deviceClient = await createSyncedClient(server, EMAIL, device);
});

afterEach(() => server.close());

async function confirmDeletion(): Promise<void> {
  await pressButton('Delete account and data');
  await pressButton('Delete');
}

describe('sign-out', () => {
  it('returns to guest mode with the records kept', async () => {
    await openSyncedSettings(device);

    await pressButton('Sign out');
    await pressButton('Yes, sign out');
    await waitUntil(() => expect(server.logLines.at(-1)).toContain('/auth/logout'));

    expect(screen.getByText('You’re using Portico as a guest')).toBeVisible();
    expect(listEntryBodies(device.store)).toEqual(['entry']);
  });
});

describe('account deletion', () => {
  it('erases the records on the server and on the device', async () => {
    await openSyncedSettings(device);

    await confirmDeletion();
    await waitForText(ONBOARDING_TITLE);

    expect(listEntryBodies(device.store)).toEqual([]);
    expect(await listAccountBodies(server)).toEqual([]);
  });

  it('clears the data outside the database', async () => {
    device.downloadStorage.addFile('episode-01.en.m4a');
    await openSyncedSettings(device);
    device.fileTransfer.createTemporaryFile('journal.txt');
    const clearNotifications = jest.spyOn(device.notificationScheduler, 'clearNotifications');
    const unregister = jest.spyOn(device.pushGateway, 'unregister');

    await confirmDeletion();
    await waitForText('Your account and its data have been deleted.');

    expect(device.tokenStorage.tokens).toBeNull();
    expect(device.downloadStorage.listFiles()).toEqual([]);
    expect(device.fileTransfer.textsByUri.size).toBe(0);
    expect(clearNotifications).toHaveBeenCalled();
    expect(unregister).toHaveBeenCalled();
  });

  it('is refused offline and does not run on reconnect', async () => {
    await openSyncedSettings(device);
    act(() => device.network.setOnline(false));

    await confirmDeletion();
    act(() => device.network.setOnline(true));
    await waitForText('Up to date');

    expect(screen.getByText(/Connect to the internet to delete/)).toBeVisible();
    expect(await listAccountBodies(server)).toEqual(['entry']);
  });

  it('runs on Retry after a reconnect', async () => {
    await openSyncedSettings(device);
    act(() => device.network.setOnline(false));
    await confirmDeletion();

    act(() => device.network.setOnline(true));
    await pressButton('Retry');

    await waitForText(ONBOARDING_TITLE);
  });

  it('erases the device at the next launch after a lost response', async () => {
    deviceClient.interceptor.interceptNextRequest('DELETE /account', dropResponse);
    await expect(deviceClient.accountService.deleteAccount()).rejects.toThrow('Network Error');

    await renderApp(device);
    await waitForText(ONBOARDING_TITLE);

    expect(listEntryBodies(device.store)).toEqual([]);
  });

  it('erases the device offline after a termination that followed the response', async () => {
    await deviceClient.accountService.deleteAccount();
    device.network.setOnline(false);

    await renderApp(device);
    await waitForText(ONBOARDING_TITLE);

    expect(listEntryBodies(device.store)).toEqual([]);
  });

  it('completes the clean-up after a termination that followed the erasure of the rows', async () => {
    eraseUserRows(device.store, []);
    const unregister = jest.spyOn(device.pushGateway, 'unregister');

    await renderApp(device);

    expect(unregister).toHaveBeenCalled();
  });
});

describe('erasing the data of a guest', () => {
  it('erases the device and not the account', async () => {
    await deviceClient.accountService.signOut();
    await renderApp(device);

    for (const label of ['Settings', 'Erase this phone’s data', 'Erase']) {
      await pressButton(label);
    }
    await waitForText(ONBOARDING_TITLE);

    expect(listEntryBodies(device.store)).toEqual([]);
    expect(await listAccountBodies(server)).toEqual(['entry']);
  });
});
