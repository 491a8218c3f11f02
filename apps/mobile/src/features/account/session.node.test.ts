import { describe, expect, it } from 'vitest';

import { insertJournalEntry } from '../../../test/builders/journalEntry';
import type { SyncClient } from '../../../test/sync/createSyncClient';
import {
  dropRequest,
  dropResponse,
  respondWithStatus,
  runBeforeResponse,
} from '../../../test/sync/RequestInterceptor';
import {
  createGuestClient,
  expireAccessTokens,
  listAccountBodies,
  OTHER_EMAIL,
  signInClient,
} from '../../../test/sync/serverClients';
import { captureWarnings, setUpClient, setUpClientPair } from '../../../test/sync/setUpClients';
import { listEntryBodies } from '../../../test/sync/storeContents';
import { SessionEndedError } from '../../api/ApiSession';
import { ERASURE_STAGE } from '../../db/accountErasureRepository';
import { getDeviceValue } from '../../db/deviceValueRepository';
import { ACCOUNT } from '../../db/identityRepository';
import { SYNC_DEVICE_ID } from '../../db/syncRepository';

function isSignedIn({ store }: SyncClient): boolean {
  return getDeviceValue(store, ACCOUNT) !== null;
}

function isMarkedForErasure({ store }: SyncClient): boolean {
  return getDeviceValue(store, ERASURE_STAGE) === 'deletionConfirmed';
}

describe('tokens', () => {
  it('shares one request between concurrent refreshes', async () => {
    const { server, client } = await setUpClient();
    const session = client.accountService.getSession();
    expireAccessTokens(server);

    await Promise.all([session.refreshTokens(), session.refreshTokens()]);
    await client.engine.syncRecords();

    expect(client.interceptor.countRequests('POST /auth/refresh')).toBe(1);
  });

  it('continues the session after a lost refresh response', async () => {
    const { server, client } = await setUpClient();
    insertJournalEntry(client.store, { body: 'pending' });
    expireAccessTokens(server);
    client.interceptor.interceptNextRequest('POST /auth/refresh', dropResponse);
    await expect(client.engine.syncRecords()).rejects.toThrow('Network Error');

    await client.engine.syncRecords();

    expect(await listAccountBodies(server)).toEqual(['pending']);
  });

  it('continues the session after a 5xx from the refresh', async () => {
    const { server, client } = await setUpClient();
    expireAccessTokens(server);
    client.interceptor.interceptNextRequest('POST /auth/refresh', respondWithStatus(502));

    await expect(client.engine.syncRecords()).rejects.toMatchObject({ status: 502 });

    expect(isSignedIn(client)).toBe(true);
  });

  it('continues the session when the token storage cannot be read', async () => {
    const { client } = await setUpClient();
    client.tokenStorage.isReadable = false;

    await expect(client.engine.syncRecords()).rejects.toThrow('keychain');

    expect(isSignedIn(client)).toBe(true);
  });

  it('ends the session after a 401 from the refresh', async () => {
    const { server, client } = await setUpClient();
    server.resetDatabase();

    await expect(client.engine.syncRecords()).rejects.toMatchObject({ reason: 'tokenRefused' });

    expect(isSignedIn(client)).toBe(false);
    expect(client.tokenStorage.tokens).toBeNull();
  });

  it('ends the session when the database was restored without its tokens', async () => {
    const { client } = await setUpClient();
    client.tokenStorage.tokens = null;

    await expect(client.engine.syncRecords()).rejects.toMatchObject({ reason: 'tokenMissing' });

    expect(isSignedIn(client)).toBe(false);
  });

  it('pushes nothing with the tokens of another account', async () => {
    const { server, client } = await setUpClient();
    insertJournalEntry(client.store);
    const otherSession = await server.signIn(OTHER_EMAIL);
    client.tokenStorage.tokens = otherSession;

    await expect(client.engine.syncRecords()).rejects.toThrow(SessionEndedError);

    expect(await server.pullAllRecords(otherSession)).toEqual([]);
  });
});

describe('signOut', () => {
  it('revokes the refresh token', async () => {
    const { server, client } = await setUpClient();
    const refreshToken = client.tokenStorage.tokens?.refreshToken;

    await client.accountService.signOut();

    expect((await server.postJson('/auth/refresh', { refreshToken })).status).toBe(401);
  });

  it('ends the session while offline', async () => {
    captureWarnings();
    const { client } = await setUpClient();
    client.interceptor.interceptNextRequest('POST /auth/logout', dropRequest);

    await client.accountService.signOut();

    expect(isSignedIn(client)).toBe(false);
    expect(client.tokenStorage.tokens).toBeNull();
  });

  it('discards a pull response that is in flight', async () => {
    const { first, second } = await setUpClientPair();
    insertJournalEntry(first.store);
    await first.engine.syncRecords();
    second.interceptor.interceptNextRequest(
      'GET /sync',
      runBeforeResponse(() => second.accountService.signOut()),
    );

    await expect(second.engine.syncRecords()).rejects.toThrow(SessionEndedError);

    expect(listEntryBodies(second.store)).toEqual([]);
  });

  it('discards a refresh response that is in flight', async () => {
    const { server, client } = await setUpClient();
    expireAccessTokens(server);
    client.interceptor.interceptNextRequest(
      'POST /auth/refresh',
      runBeforeResponse(() => client.accountService.signOut()),
    );

    await expect(client.engine.syncRecords()).rejects.toThrow(SessionEndedError);

    expect(client.tokenStorage.tokens).toBeNull();
  });

  it('makes the next sign-in use a new device id', async () => {
    const { server, client } = await setUpClient();
    const previousDeviceId = getDeviceValue(client.store, SYNC_DEVICE_ID);

    await client.accountService.signOut();
    await signInClient(server, client);

    expect(getDeviceValue(client.store, SYNC_DEVICE_ID)).not.toBe(previousDeviceId);
  });
});

describe('deleteAccount', () => {
  it('is confirmed by the first sync after a lost response and a restart', async () => {
    const { server, client } = await setUpClient();
    client.interceptor.interceptNextRequest('DELETE /account', dropResponse);
    await expect(client.accountService.deleteAccount()).rejects.toThrow('Network Error');

    const restartedClient = createGuestClient(server, client);
    await expect(restartedClient.engine.syncRecords()).rejects.toThrow(SessionEndedError);

    expect(isMarkedForErasure(client)).toBe(true);
  });

  it('succeeds when it is retried after a lost response', async () => {
    const { client } = await setUpClient();
    client.interceptor.interceptNextRequest('DELETE /account', dropResponse);
    await expect(client.accountService.deleteAccount()).rejects.toThrow('Network Error');

    await client.accountService.deleteAccount();

    expect(isMarkedForErasure(client)).toBe(true);
  });

  it('is abandoned when a sync shows that the request was lost', async () => {
    const { server, client } = await setUpClient();
    client.interceptor.interceptNextRequest('DELETE /account', dropRequest);
    await expect(client.accountService.deleteAccount()).rejects.toThrow('Network Error');
    await client.engine.syncRecords();

    server.resetDatabase();
    await expect(client.engine.syncRecords()).rejects.toThrow(SessionEndedError);

    expect(isMarkedForErasure(client)).toBe(false);
  });

  it('is not confirmed by a session that was revoked earlier', async () => {
    const { server, client } = await setUpClient();
    await server.postJson('/auth/logout', client.tokenStorage.tokens);

    await expect(client.accountService.deleteAccount()).rejects.toThrow(SessionEndedError);

    expect(isMarkedForErasure(client)).toBe(false);
  });

  it('is not confirmed by a 200 from a captive portal', async () => {
    const { client } = await setUpClient();
    client.interceptor.interceptNextRequest('DELETE /account', respondWithStatus(200));

    await expect(client.accountService.deleteAccount()).rejects.toMatchObject({ status: 200 });

    expect(isMarkedForErasure(client)).toBe(false);
  });

  it('makes another device a guest without erasing it', async () => {
    const { first, second } = await setUpClientPair();

    await first.accountService.deleteAccount();
    await expect(second.engine.syncRecords()).rejects.toThrow(SessionEndedError);

    expect(isSignedIn(second)).toBe(false);
    expect(isMarkedForErasure(second)).toBe(false);
  });
});
