import type { SessionResponse } from '@portico/core';
import { onTestFinished } from 'vitest';

import type { Environment } from '../src/config';
import { startTestServer, type TestServer } from './startTestServer';

export const EMAIL = 'marcus@example.com';

/** Starts a server that closes when the current test finishes. */
export async function setUpTestServer(environment?: Environment): Promise<TestServer> {
  const server = await startTestServer(environment);
  onTestFinished(server.close);
  return server;
}

export async function setUpSession(): Promise<{ server: TestServer; session: SessionResponse }> {
  const server = await setUpTestServer();
  return { server, session: await server.signIn(EMAIL) };
}
