import { once } from 'node:events';
import { request } from 'node:http';

import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { buildLocalEnvironment } from '../dev/localEnvironment';
import { type SmtpInbox, startSmtpInbox } from '../dev/smtpInbox';
import { TEST_ACCOUNT_EMAIL } from '../dev/testAccount';
import { type ApiClient, buildAuthHeaders, createApiClient } from '../test/apiClient';
import { createTemporaryDirectory } from '../test/createTemporaryDirectory';
import { buildEntry } from '../test/recordBuilders';
import { type ServerProcess, startServerProcess } from '../test/serverProcess';
import { markUserDeleted } from './account/users';
import { type Environment, parseDatabasePath } from './config';
import { openDatabase } from './db/database';
import { records } from './db/schema';

let inbox: SmtpInbox;
let environment: Environment;

beforeEach(async () => {
  inbox = await startSmtpInbox();
  onTestFinished(inbox.close);
  environment = buildLocalEnvironment(createTemporaryDirectory(), inbox);
});

async function startServer(overrides?: Environment): Promise<ServerProcess & ApiClient> {
  const serverProcess = await startServerProcess({ ...environment, ...overrides });
  onTestFinished(async () => {
    await serverProcess.stopProcess();
  });
  return { ...serverProcess, ...createApiClient(serverProcess.url, inbox) };
}

describe('the production entry point', () => {
  it('exits with 1 and names an invalid variable', async () => {
    await expect(startServer({ AUTH_SECRET: '' })).rejects.toThrow(
      'Exit code 1: Invalid configuration:\n  AUTH_SECRET must',
    );
  });

  it('has no sample data for the test login', async () => {
    const server = await startServer();
    expect(await server.pullAllRecords(await server.signIn(TEST_ACCOUNT_EMAIL))).toEqual([]);
  });

  it('keeps an acknowledged record after SIGKILL', async () => {
    const server = await startServer();
    const session = await server.signIn(TEST_ACCOUNT_EMAIL);
    const entry = buildEntry('text');
    await server.pushRecords(session, [entry]);
    await server.stopProcess('SIGKILL');
    expect(await (await startServer()).pullAllRecords(session)).toEqual([entry]);
  });

  it('completes an account deletion that SIGKILL interrupted', async () => {
    const server = await startServer();
    const session = await server.signIn(TEST_ACCOUNT_EMAIL);
    await server.pushRecords(session, [buildEntry('text')]);
    await server.stopProcess('SIGKILL');
    const database = openDatabase(parseDatabasePath(environment));
    onTestFinished(() => void database.$client.close());
    markUserDeleted(database, session.userId);

    await startServer();

    expect(database.select().from(records).all()).toEqual([]);
  });

  it('finishes an active push after SIGTERM and exits with 0', async () => {
    const server = await startServer();
    const session = await server.signIn(TEST_ACCOUNT_EMAIL);
    const headers = { ...buildAuthHeaders(session), Expect: '100-continue', Connection: 'close' };
    const push = request(`${server.url}/sync`, { method: 'POST', headers });
    await once(push, 'continue');

    const exitCode = server.stopProcess('SIGTERM');
    await vi.waitFor(() => expect(server.sendRequest('/healthz')).rejects.toThrow(), 30_000);
    push.end(JSON.stringify({ deviceId: 'a', records: [buildEntry('text')] }));

    expect(await once(push, 'response')).toMatchObject([{ statusCode: 200 }]);
    expect(await exitCode).toBe(0);
  });
});
