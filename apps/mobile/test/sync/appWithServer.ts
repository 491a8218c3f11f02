import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { SIGN_IN_CODE_RESEND_INTERVAL_MS } from '@portico/core';
import { notifyManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { startTestServer, type TestServer } from '../../../api/test/startTestServer';
import { TEST_NOW } from '../clock';
import type { TestDevice } from '../createTestDevice';
import { enterText, pressButton } from '../interactions';
import { renderApp } from '../renderApp';
import { EMAIL } from './serverClients';

const POLL_INTERVAL_MS = 25;
const MAX_POLL_COUNT = 600;

/** Also makes the fake timers follow real time, which the server's I/O requires. */
export function startServerForApp(): Promise<TestServer> {
  jest.useFakeTimers({
    now: TEST_NOW,
    advanceTimers: true,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
  // Responses update the app at arbitrary times, which no `act` scope can enclose.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  notifyManager.setNotifyFunction((notify) => notify());
  return startTestServer();
}

/** Polls in real time. On fake timers, `waitFor` reaches its timeout before a response arrives. */
export async function waitUntil(assertCondition: () => unknown): Promise<void> {
  for (let pollCount = 1; ; pollCount += 1) {
    await waitForTimeout(POLL_INTERVAL_MS);
    try {
      assertCondition();
      return;
    } catch (error) {
      if (pollCount === MAX_POLL_COUNT) {
        throw error;
      }
    }
  }
}

export function waitForText(text: string | RegExp): Promise<void> {
  return waitUntil(() => expect(screen.queryAllByText(text)).not.toHaveLength(0));
}

/** Launches a signed-in `device`, opens Settings and waits for the sync at launch. */
export async function openSyncedSettings(device: TestDevice): Promise<void> {
  await renderApp(device);
  await pressButton('Settings');
  await waitForText('Up to date');
}

/** Starts on the sign-in screen and ends on the code screen. */
export async function submitEmail(email = EMAIL): Promise<void> {
  await enterText('Email', email);
  await pressButton('Send code');
  await waitForText('Check your email');
}

/** Starts on the sign-in screen and ends when the code is entered. */
export async function submitSignIn(server: TestServer, email = EMAIL): Promise<void> {
  server.advanceClock(SIGN_IN_CODE_RESEND_INTERVAL_MS);
  await submitEmail(email);
  await enterText('6-digit code', server.readLastCode(email));
}
