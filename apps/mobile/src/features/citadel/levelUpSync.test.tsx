import { screen } from '@testing-library/react-native';

import type { TestServer } from '../../../../api/test/startTestServer';
import { insertEntriesForPoints } from '../../../test/builders/citadel';
import { advanceTime } from '../../../test/clock';
import { createTestDevice } from '../../../test/createTestDevice';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { startServerForApp, submitSignIn, waitForText } from '../../../test/sync/appWithServer';
import { createSyncedClient } from '../../../test/sync/serverClients';
import { getCitadel } from '../../db/citadelRepository';
import { LEVEL_CHECK_DEBOUNCE_MS } from './hooks/useLevelUp';

let server: TestServer;

beforeEach(async () => {
  server = await startServerForApp();
});

afterEach(() => server.close());

describe('level-up notice after a sign-in', () => {
  it('does not appear for a level reached by the first sync', async () => {
    const otherClient = await createSyncedClient(server);
    insertEntriesForPoints(otherClient.store, 100);
    await otherClient.engine.syncRecords();
    const device = createTestDevice({ apiBaseUrl: server.url });
    await renderApp(device);
    await pressButton('Settings');
    await pressButton('Sign in');

    await submitSignIn(server);
    await waitForText('Up to date');
    await advanceTime(2 * LEVEL_CHECK_DEBOUNCE_MS);

    expect(getCitadel(device.store).level).toBe(2);
    expect(screen.queryByText(/^Level 2:/)).toBeNull();
  });
});
