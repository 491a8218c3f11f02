import { SIGN_IN_CODE_LIFETIME_MS, SIGN_IN_CODE_RESEND_INTERVAL_MS } from '@portico/core';
import { screen } from '@testing-library/react-native';

import type { TestServer } from '../../../../api/test/startTestServer';
import { insertJournalEntry } from '../../../test/builders/journalEntry';
import { advanceTime } from '../../../test/clock';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { enterText, openTab, pressButton } from '../../../test/interactions';
import { renderApp, restartApp } from '../../../test/renderApp';
import {
  startServerForApp,
  submitEmail,
  submitSignIn,
  waitForText,
} from '../../../test/sync/appWithServer';
import { EMAIL } from '../../../test/sync/serverClients';

let server: TestServer;

beforeEach(async () => {
  server = await startServerForApp();
});

afterEach(() => server.close());

function createGuestDevice(): TestDevice {
  return createTestDevice({ apiBaseUrl: server.url });
}

async function openSignIn(device = createGuestDevice()): Promise<void> {
  await renderApp(device);
  await pressButton('Settings');
  await pressButton('Sign in');
}

describe('sign-in', () => {
  it('acceptance: shows the 3 entries of a guest who signs in on a second signed-in device', async () => {
    const bodies = ['First entry', 'Second entry', 'Third entry'];
    const firstDevice = createGuestDevice();
    bodies.forEach((body) => insertJournalEntry(firstDevice.store, { body }));
    await openSignIn(firstDevice);
    await submitSignIn(server);
    await waitForText('Up to date');

    await restartApp(createTestDevice({ apiBaseUrl: server.url, isOnboarded: false }));
    for (const label of ['Continue', 'Skip', 'Not now', 'Sign in with email']) {
      await pressButton(label);
    }
    await submitSignIn(server);
    await waitForText('Today’s passage');
    await openTab('Journal');
    await waitForText('Third entry');

    bodies.forEach((body) => expect(screen.getByText(body)).toBeOnTheScreen());
  });

  it('deletes tokens that outlasted an uninstall', async () => {
    const device = createGuestDevice();
    device.tokenStorage.tokens = await server.signIn(EMAIL);

    await renderApp(device);

    expect(device.tokenStorage.tokens).toBeNull();
  });
});

describe('the email screen', () => {
  it('refuses a malformed email without a request', async () => {
    await openSignIn();

    await enterText('Email', 'marcus@');
    await pressButton('Send code');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/);
    expect(server.logLines).toEqual([]);
  });

  it('normalizes the email', async () => {
    await openSignIn();

    await submitEmail(' Marcus@Example.com ');

    expect(screen.getByText(/code to marcus@example\.com\./)).toBeVisible();
  });

  it('allows an immediate retry after an SMTP failure', async () => {
    server.setSmtpAvailable(false);
    await openSignIn();
    await enterText('Email', EMAIL);
    await pressButton('Send code');
    await waitForText(/couldn’t send the email/);

    server.setSmtpAvailable(true);
    await submitEmail();

    expect(server.readLastCode(EMAIL)).toMatch(/^\d{6}$/);
  });

  it('shows the delay of a rate limit', async () => {
    await server.requestCode(EMAIL);
    await openSignIn();

    await enterText('Email', EMAIL);
    await pressButton('Send code');

    await waitForText('Too many tries. Try again in 1 minute.');
  });
});

describe('the code screen', () => {
  beforeEach(async () => {
    await openSignIn();
    await submitEmail();
  });

  it('extracts the code from pasted text', async () => {
    const code = server.readLastCode(EMAIL);

    await enterText('6-digit code', `Code: ${code.slice(0, 3)} ${code.slice(3)}.`);

    await waitForText('Up to date');
  });

  it('reports a wrong code', async () => {
    await enterText('6-digit code', server.readLastCode(EMAIL) === '000000' ? '111111' : '000000');

    await waitForText(/That code isn’t right/);
  });

  it('reports an expired code', async () => {
    server.advanceClock(SIGN_IN_CODE_LIFETIME_MS);

    await enterText('6-digit code', server.readLastCode(EMAIL));

    await waitForText(/That code no longer works/);
  });

  it('enables resending after a countdown', async () => {
    expect(screen.getByText(/^You can ask for a new code in \d+ s$/)).toBeVisible();

    server.advanceClock(SIGN_IN_CODE_RESEND_INTERVAL_MS);
    await advanceTime(SIGN_IN_CODE_RESEND_INTERVAL_MS);
    await pressButton('Send a new code');

    await waitForText('A new code is on its way.');
  });

  it('accepts the same code after going back and submitting the same email', async () => {
    await pressButton('Back');
    await submitEmail();

    await enterText('6-digit code', server.readLastCode(EMAIL));

    await waitForText('Up to date');
  });
});
