import { act, fireEvent, screen } from '@testing-library/react-native';
import noop from 'lodash/noop';
import { RefreshControl } from 'react-native';

import { buildEntry } from '../../../../api/test/recordBuilders';
import type { TestServer } from '../../../../api/test/startTestServer';
import { setAppState } from '../../../test/appState';
import { insertJournalEntry } from '../../../test/builders/journalEntry';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { enterText, openTab, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import {
  openSyncedSettings,
  startServerForApp,
  waitForText,
  waitUntil,
} from '../../../test/sync/appWithServer';
import { createSyncedClient, EMAIL, listAccountBodies } from '../../../test/sync/serverClients';
import { editEntry, listEntryBodies, NO_UNSYNCED_RECORDS } from '../../../test/sync/storeContents';
import { setDeviceValue } from '../../db/deviceValueRepository';
import type { LocalStore } from '../../db/LocalStore';
import { putRecords } from '../../db/recordRepository';
import { countUnsyncedRecords } from '../../db/syncQueueRepository';
import { LAST_SYNCED_AT } from '../../db/syncRepository';

const FIRST_SYNC_TITLE = 'Bringing your journal up to date';

let server: TestServer;
let device: TestDevice;

beforeEach(async () => {
  server = await startServerForApp();
  device = createTestDevice({ apiBaseUrl: server.url });
  await createSyncedClient(server, EMAIL, device);
});

afterEach(() => server.close());

async function openSyncedJournal(): Promise<void> {
  await openSyncedSettings(device);
  await pressButton('Back');
  await openTab('Journal');
}

async function writeOnOtherDevice(writeRecords: (store: LocalStore) => unknown): Promise<void> {
  const { store, engine } = await createSyncedClient(server);
  writeRecords(store);
  await engine.syncRecords();
}

async function returnToForeground(): Promise<void> {
  await setAppState('background');
  await setAppState('active');
}

function waitForEmptyQueue(): Promise<void> {
  return waitUntil(() => expect(countUnsyncedRecords(device.store)).toEqual(NO_UNSYNCED_RECORDS));
}

describe('sync triggers', () => {
  it('pushes an entry after it is saved', async () => {
    await openSyncedJournal();

    await pressButton('New entry');
    await enterText('Your entry', 'local');
    await pressButton('Save');
    await waitForEmptyQueue();

    expect(await listAccountBodies(server)).toEqual(['local']);
  });

  it('pulls on foreground', async () => {
    await openSyncedJournal();
    await writeOnOtherDevice((store) => insertJournalEntry(store, { body: 'remote' }));

    await returnToForeground();

    await waitForText('remote');
  });

  it('pulls on pull-to-refresh', async () => {
    await openSyncedSettings(device);
    await pressButton('Back');
    await writeOnOtherDevice((store) => insertJournalEntry(store, { body: 'remote' }));

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    await waitUntil(() => expect(listEntryBodies(device.store)).toEqual(['remote']));
  });

  it('pushes on reconnect', async () => {
    insertJournalEntry(device.store, { body: 'offline' });
    device.network.setOnline(false);
    await renderApp(device);

    act(() => device.network.setOnline(true));
    await waitForEmptyQueue();

    expect(await listAccountBodies(server)).toEqual(['offline']);
  });
});

describe('an incoming change to the entry in an open editor', () => {
  beforeEach(async () => {
    const entryId = insertJournalEntry(device.store, { body: 'original' });
    await openSyncedJournal();
    await pressButton(/original/);
    await enterText('Your entry', 'local');
    await writeOnOtherDevice((store) => editEntry(store, entryId, 'remote'));
    await returnToForeground();
    await waitUntil(() => expect(listEntryBodies(device.store)).toEqual(['remote']));
  });

  it('does not replace the text in the editor', () => {
    expect(screen.getByLabelText('Your entry')).toHaveDisplayValue('local');
  });

  it('is kept beside the saved text', async () => {
    await pressButton('Save');
    await waitForEmptyQueue();

    expect(await listAccountBodies(server)).toEqual(['local', 'remote']);
  });
});

describe('the sync status in Settings', () => {
  it('shows the time of the last sync', async () => {
    jest.setSystemTime(new Date('2027-01-08T17:30:00Z'));

    await openSyncedSettings(device);

    expect(screen.getByText(/^Last synced today at 17:3\d$/)).toBeVisible();
  });

  it('shows the pending count while offline', async () => {
    insertJournalEntry(device.store);
    insertJournalEntry(device.store);
    device.network.setOnline(false);

    await renderApp(device);
    await pressButton('Settings');

    expect(screen.getByText('You’re offline')).toBeVisible();
    expect(screen.getByText('2 changes waiting to sync')).toBeVisible();
  });

  it('shows a server error until a sync succeeds', async () => {
    const connection = server.getDependencies().database.$client;
    connection.pragma('query_only = on');
    insertJournalEntry(device.store);
    await renderApp(device);
    await pressButton('Settings');
    await waitForText('Syncing didn’t finish');

    connection.pragma('query_only = off');
    await pressButton('Sync now');

    await waitForText('Up to date');
  });

  it('pushes a rejected record on Retry', async () => {
    putRecords(device.store, [buildEntry('rejected')], 'rejected');
    await renderApp(device);
    await pressButton('Settings');
    await waitForText('1 change couldn’t be synced');

    await pressButton('Retry');
    await waitForText('Up to date');

    expect(await listAccountBodies(server)).toEqual(['rejected']);
  });
});

describe('the sync notice on Today', () => {
  it('appears during the first sync', async () => {
    setDeviceValue(device.store, LAST_SYNCED_AT, null);
    jest.spyOn(device.tokenStorage, 'readTokens').mockReturnValue(new Promise(noop));

    await renderApp(device);

    expect(screen.getByText(FIRST_SYNC_TITLE)).toBeVisible();
  });

  it('does not appear during a later sync', async () => {
    jest.spyOn(device.tokenStorage, 'readTokens').mockReturnValue(new Promise(noop));

    await renderApp(device);

    expect(screen.queryByText(FIRST_SYNC_TITLE)).toBeNull();
  });
});
