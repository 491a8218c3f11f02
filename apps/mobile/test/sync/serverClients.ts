import { SIGN_IN_CODE_RESEND_INTERVAL_MS } from '@portico/core';

import type { TestServer } from '../../../api/test/startTestServer';
import { createHttpClient } from '../../src/api/httpClient';
import type { VerifiedSignIn } from '../../src/features/account/AccountService';
import { createSyncClient, type DeviceStorage, type SyncClient } from './createSyncClient';
import { listEntryBodies } from './storeContents';

export const EMAIL = 'marcus@example.com';
export const OTHER_EMAIL = 'fronto@example.com';

/** Passing the `storage` of another client simulates a restart of its app. */
export function createGuestClient(server: TestServer, storage?: DeviceStorage): SyncClient {
  return createSyncClient(createHttpClient(server.url), storage);
}

export async function verifyEmail(
  server: TestServer,
  { accountService }: SyncClient,
  email = EMAIL,
): Promise<VerifiedSignIn> {
  server.advanceClock(SIGN_IN_CODE_RESEND_INTERVAL_MS);
  await accountService.requestCode({ email, language: 'en' });
  return accountService.verifyCode({ email, code: server.readLastCode(email) });
}

export async function signInClient(
  server: TestServer,
  client: SyncClient,
  email = EMAIL,
): Promise<void> {
  await client.accountService.completeSignIn(await verifyEmail(server, client, email));
}

/** Returns a client that has signed in and completed its first sync. */
export async function createSyncedClient(
  server: TestServer,
  email = EMAIL,
  storage?: DeviceStorage,
): Promise<SyncClient> {
  const client = createGuestClient(server, storage);
  await signInClient(server, client, email);
  await client.engine.syncRecords();
  return client;
}

/** Returns what a new device receives when it signs in with `email`. */
export async function listAccountBodies(server: TestServer, email = EMAIL): Promise<string[]> {
  return listEntryBodies((await createSyncedClient(server, email)).store);
}

export function expireAccessTokens(server: TestServer): void {
  server.advanceClock(15 * 60_000);
}
