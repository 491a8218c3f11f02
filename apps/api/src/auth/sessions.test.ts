import { MS_PER_DAY, type SessionResponse, sessionResponseSchema } from '@portico/core';
import { describe, expect, it } from 'vitest';

import { type HttpResponse, readError, readJson } from '../../test/httpClient';
import { readDatabaseFiles } from '../../test/readDatabaseFiles';
import { EMAIL, setUpSession, setUpTestServer } from '../../test/setUpTestServer';
import type { TestServer } from '../../test/startTestServer';

const UNAUTHORIZED_ERROR = { status: 401, code: 'unauthorized' };

function requestRefresh(server: TestServer, refreshToken: string): Promise<HttpResponse> {
  return server.postJson('/auth/refresh', { refreshToken });
}

async function refreshSession(
  server: TestServer,
  session: SessionResponse,
): Promise<SessionResponse> {
  return sessionResponseSchema.parse(readJson(await requestRefresh(server, session.refreshToken)));
}

describe('access tokens', () => {
  it.each([
    ['GET', '/sync'],
    ['POST', '/sync'],
    ['POST', '/auth/guest-merge'],
    ['DELETE', '/account'],
  ])('are required by %s %s', async (method, path) => {
    const server = await setUpTestServer();
    expect(readError(await server.sendRequest(path, { method }))).toEqual(UNAUTHORIZED_ERROR);
  });

  it('expire after 15 minutes', async () => {
    const { server, session } = await setUpSession();
    server.advanceClock(15 * 60_000 - 1);
    expect((await server.requestPage(session)).status).toBe(200);
    server.advanceClock(1);
    expect((await server.requestPage(session)).status).toBe(401);
  });
});

describe('POST /auth/refresh', () => {
  it('returns a valid access token after months without a request', async () => {
    const { server, session } = await setUpSession();
    server.advanceClock(200 * MS_PER_DAY);
    expect((await server.requestPage(await refreshSession(server, session))).status).toBe(200);
  });

  it('returns the same successor when a lost response is retried', async () => {
    const { server, session } = await setUpSession();
    const lostSession = await refreshSession(server, session);
    expect((await refreshSession(server, session)).refreshToken).toBe(lostSession.refreshToken);
  });

  it('rejects a token once its successor is used', async () => {
    const { server, session } = await setUpSession();
    await refreshSession(server, await refreshSession(server, session));
    const response = await requestRefresh(server, session.refreshToken);
    expect(readError(response)).toEqual(UNAUTHORIZED_ERROR);
  });

  it('rejects a token with a modified generation', async () => {
    const { server, session } = await setUpSession();
    const response = await requestRefresh(server, session.refreshToken.replace('.0.', '.1.'));
    expect(readError(response)).toEqual(UNAUTHORIZED_ERROR);
  });

  it('accepts a token that was rotated after the restored backup', async () => {
    const { server, session } = await setUpSession();
    const backupPath = server.backUpDatabase();
    const { refreshToken } = await refreshSession(server, await refreshSession(server, session));
    server.restoreDatabase(backupPath);
    expect((await requestRefresh(server, refreshToken)).status).toBe(200);
  });
});

describe('POST /auth/logout', () => {
  it('revokes both tokens of the session', async () => {
    const { server, session } = await setUpSession();
    await server.postJson('/auth/logout', { refreshToken: session.refreshToken });
    expect((await server.requestPage(session)).status).toBe(401);
    expect((await requestRefresh(server, session.refreshToken)).status).toBe(401);
  });

  it('keeps the other sessions of the account', async () => {
    const { server, session } = await setUpSession();
    server.advanceClock(60_000);
    const otherSession = await server.signIn(EMAIL);
    await server.postJson('/auth/logout', { refreshToken: session.refreshToken });
    expect((await server.requestPage(otherSession)).status).toBe(200);
  });

  it('returns 204 for an unknown token', async () => {
    const server = await setUpTestServer();
    expect((await server.postJson('/auth/logout', { refreshToken: 'unknown' })).status).toBe(204);
  });
});

describe('the database files', () => {
  it('contain no code or token', async () => {
    const { server, session } = await setUpSession();
    const [sessionKey = ''] = session.refreshToken.split('.');
    const secrets = [server.readLastCode(EMAIL), session.accessToken, sessionKey];
    expect(secrets.filter((secret) => readDatabaseFiles(server).includes(secret))).toEqual([]);
  });
});
