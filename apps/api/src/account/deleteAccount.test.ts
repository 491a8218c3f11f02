import { describe, expect, it } from 'vitest';

import { readDatabaseFiles } from '../../test/readDatabaseFiles';
import { buildEntries, buildEntry } from '../../test/recordBuilders';
import { EMAIL, setUpSession } from '../../test/setUpTestServer';

const entry = buildEntry('A private reflection');

describe('DELETE /account', () => {
  it('removes the user id, email and journal text from the database files', async () => {
    const { server, session } = await setUpSession();
    await server.pushRecords(session, [entry]);
    expect((await server.deleteAccount(session)).status).toBe(204);
    const values = [session.userId, EMAIL, entry.data.body];
    expect(values.filter((value) => readDatabaseFiles(server).includes(value))).toEqual([]);
  });

  it('invalidates both tokens of another device at once', async () => {
    const { server, session } = await setUpSession();
    server.advanceClock(60_000);
    const { accessToken, refreshToken } = await server.signIn(EMAIL);
    await server.deleteAccount(session);
    expect((await server.requestPage({ accessToken })).status).toBe(401);
    expect((await server.postJson('/auth/refresh', { refreshToken })).status).toBe(401);
  });

  it('gives the next sign-in with that email a new user id', async () => {
    const { server, session } = await setUpSession();
    await server.deleteAccount(session);
    expect((await server.signIn(EMAIL)).userId).not.toBe(session.userId);
  });

  it('removes an account that needs several batches', async () => {
    const { server, session } = await setUpSession();
    await server.pushRecords(session, buildEntries(500));
    await server.pushRecords(session, buildEntries(500));
    await server.deleteAccount(session);
    expect(readDatabaseFiles(server).includes(session.userId)).toBe(false);
  });

  it('keeps the records of other accounts', async () => {
    const { server, session } = await setUpSession();
    await server.pushRecords(session, [entry]);
    await server.deleteAccount(await server.signIn('lucius@example.com'));
    expect(await server.pullAllRecords(session)).toEqual([entry]);
  });
});
