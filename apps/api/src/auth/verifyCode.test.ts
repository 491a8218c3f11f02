import { MS_PER_DAY } from '@portico/core';
import { describe, expect, it } from 'vitest';

import { readError } from '../../test/httpClient';
import { EMAIL, setUpSession, setUpTestServer } from '../../test/setUpTestServer';
import type { TestServer } from '../../test/startTestServer';

const EXPIRED_ERROR = { status: 400, code: 'code_expired' };

async function requestNewCode(server: TestServer): Promise<string> {
  server.advanceClock(60_000);
  await server.requestCode(EMAIL);
  return server.readLastCode(EMAIL);
}

function buildWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

/** Requests a code, fails `failureCount` attempts on it, and returns it. */
async function failNewCode(server: TestServer, failureCount: number): Promise<string> {
  const code = await requestNewCode(server);
  for (let attempt = 0; attempt < failureCount; attempt += 1) {
    await server.verifyCode(EMAIL, buildWrongCode(code));
  }
  return code;
}

async function failTwentyAttempts(server: TestServer): Promise<void> {
  for (let codeIndex = 0; codeIndex < 5; codeIndex += 1) {
    await failNewCode(server, 4);
  }
}

describe('POST /auth/email/verify', () => {
  it('signs in to the same account regardless of case and surrounding whitespace', async () => {
    const { server, session } = await setUpSession();
    server.advanceClock(60_000);
    expect((await server.signIn(` ${EMAIL.toUpperCase()} `)).userId).toBe(session.userId);
  });

  it('rejects a wrong code', async () => {
    const server = await setUpTestServer();
    const response = await server.verifyCode(EMAIL, buildWrongCode(await requestNewCode(server)));
    expect(readError(response)).toEqual({ status: 400, code: 'code_invalid' });
  });

  it('rejects the code of another email', async () => {
    const server = await setUpTestServer();
    const code = await requestNewCode(server);
    expect(readError(await server.verifyCode('other@example.com', code))).toEqual(EXPIRED_ERROR);
  });

  it('rejects a used code', async () => {
    const { server } = await setUpSession();
    const response = await server.verifyCode(EMAIL, server.readLastCode(EMAIL));
    expect(readError(response)).toEqual(EXPIRED_ERROR);
  });

  it.each([
    [200, 599_999],
    [400, 600_000],
  ])('returns %i for a code that is %i ms old', async (expectedStatus, ageMs) => {
    const server = await setUpTestServer();
    const code = await requestNewCode(server);
    server.advanceClock(ageMs);
    expect((await server.verifyCode(EMAIL, code)).status).toBe(expectedStatus);
  });

  it.each([
    [200, 4],
    [400, 5],
  ])('returns %i for the right code after %i failures', async (expectedStatus, failureCount) => {
    const server = await setUpTestServer();
    const code = await failNewCode(server, failureCount);
    expect((await server.verifyCode(EMAIL, code)).status).toBe(expectedStatus);
  });

  it('returns 429 for the right code after 20 failures across codes', async () => {
    const server = await setUpTestServer();
    await failTwentyAttempts(server);
    const response = await server.verifyCode(EMAIL, server.readLastCode(EMAIL));
    expect(readError(response)).toEqual({ status: 429, code: 'rate_limited' });
  });

  it('accepts a code again one day after 20 failures', async () => {
    const server = await setUpTestServer();
    await failTwentyAttempts(server);
    server.advanceClock(MS_PER_DAY);
    expect((await server.verifyCode(EMAIL, await requestNewCode(server))).status).toBe(200);
  });
});
