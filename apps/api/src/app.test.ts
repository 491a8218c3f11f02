import { describe, expect, it } from 'vitest';

import { buildAuthHeaders } from '../test/apiClient';
import { readError } from '../test/httpClient';
import { buildEntry } from '../test/recordBuilders';
import { EMAIL, setUpSession, setUpTestServer } from '../test/setUpTestServer';

describe('createApp', () => {
  it('returns 200 for /healthz', async () => {
    const server = await setUpTestServer();
    expect((await server.sendRequest('/healthz')).status).toBe(200);
  });

  it('has no dev inbox route', async () => {
    const { server } = await setUpSession();
    const response = await server.sendRequest(`/dev/inbox?email=${EMAIL}`);
    expect(readError(response)).toEqual({ status: 404, code: 'not_found' });
  });

  it('sends no CORS header', async () => {
    const server = await setUpTestServer();
    const request = { headers: { Origin: 'http://localhost:8081' } };
    const { headers } = await server.sendRequest('/healthz', request);
    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });

  it('sends security headers', async () => {
    const { server, session } = await setUpSession();
    expect((await server.requestPage(session)).headers).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
      'strict-transport-security': 'max-age=15552000; includeSubDomains',
      'x-content-type-options': 'nosniff',
    });
  });

  it('logs each request as JSON', async () => {
    const server = await setUpTestServer();
    await server.sendRequest('/healthz');
    expect(server.logLines.map((line): unknown => JSON.parse(line))).toMatchObject([
      { method: 'GET', path: '/healthz', status: 200 },
    ]);
  });

  it('logs no email, code, token or journal text', async () => {
    const { server, session } = await setUpSession();
    const body = 'reflection';
    await server.pushRecords(session, [buildEntry(body)]);
    await server.sendRequest('/sync', { method: 'POST', headers: buildAuthHeaders(session), body });
    const { accessToken, refreshToken } = session;
    await server.postJson('/auth/refresh', { refreshToken });
    const secrets = [EMAIL, server.readLastCode(EMAIL), accessToken, refreshToken, body];
    expect(secrets.filter((secret) => server.logLines.join('').includes(secret))).toEqual([]);
  });
});
