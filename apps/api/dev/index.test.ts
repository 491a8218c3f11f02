import { pullResponseSchema, sessionResponseSchema, signInCodeSchema } from '@portico/core';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import * as z from 'zod';

import { buildAuthHeaders } from '../test/apiClient';
import { createTemporaryDirectory } from '../test/createTemporaryDirectory';
import { buildJsonPost, readJson, sendRequest } from '../test/httpClient';
import { startServerProcess } from '../test/serverProcess';
import { TEST_ACCOUNT_EMAIL } from './testAccount';

let url: string;

beforeEach(async () => {
  const environment = { PORT: '0', HOST: '', DEV_DATA_DIRECTORY: createTemporaryDirectory() };
  const server = await startServerProcess(environment, 'dev/index.ts');
  url = server.url;
  onTestFinished(async () => {
    await server.stopProcess();
  });
});

async function signInThroughInbox(email: string): Promise<Record<string, string>> {
  await sendRequest(`${url}/auth/email/request`, buildJsonPost({ email, language: 'en' }));
  const inboxResponse = await sendRequest(`${url}/dev/inbox?email=${email}`);
  const { code } = z.object({ code: signInCodeSchema }).parse(readJson(inboxResponse));
  const response = await sendRequest(`${url}/auth/email/verify`, buildJsonPost({ email, code }));
  return buildAuthHeaders(sessionResponseSchema.parse(readJson(response)));
}

describe('the dev entry point', () => {
  it('signs the test login in to its sample history with an emailed code', async () => {
    const headers = await signInThroughInbox(TEST_ACCOUNT_EMAIL);
    const page = pullResponseSchema.parse(readJson(await sendRequest(`${url}/sync`, { headers })));
    expect(page.records.map((record) => record.type)).toEqual(
      expect.arrayContaining(['journalEntry', 'habit', 'checkIn', 'savedQuote']),
    );
  });

  it('lets the browser preview read audio responses', async () => {
    const request = { method: 'HEAD', headers: { Origin: 'http://localhost:8081' } };
    const { headers } = await sendRequest(`${url}/episodes/episode-01/audio?language=en`, request);
    expect(headers).toMatchObject({
      'access-control-allow-origin': 'http://localhost:8081',
      'access-control-expose-headers': 'Accept-Ranges,Content-Length,Content-Range,Retry-After',
      'cross-origin-resource-policy': 'cross-origin',
    });
  });

  it('does not allow the origin of another website', async () => {
    const request = { headers: { Origin: 'https://example.com' } };
    const { headers } = await sendRequest(`${url}/dev/inbox`, request);
    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });
});
