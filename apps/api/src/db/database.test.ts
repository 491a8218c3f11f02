import { describe, expect, it } from 'vitest';

import { readError } from '../../test/httpClient';
import { buildEntries } from '../../test/recordBuilders';
import { setUpSession, setUpTestServer } from '../../test/setUpTestServer';
import type { TestServer } from '../../test/startTestServer';

const SYNCHRONOUS_FULL = 2;

/** Beyond `pageCount`, SQLite fails with SQLITE_FULL, as it does on a full disk. */
function limitDatabaseSize(server: TestServer, pageCount: number): void {
  server.getDependencies().database.$client.pragma(`max_page_count = ${pageCount}`);
}

describe('openDatabase', () => {
  it('enables WAL with an fsync per commit', async () => {
    const connection = (await setUpTestServer()).getDependencies().database.$client;
    expect(connection.pragma('journal_mode', { simple: true })).toBe('wal');
    expect(connection.pragma('synchronous', { simple: true })).toBe(SYNCHRONOUS_FULL);
  });
});

describe('a push to a full database', () => {
  const request = { deviceId: 'a', records: buildEntries(100, 'private '.repeat(1000)) };

  it('gets 503 and stores no part of the batch', async () => {
    const { server, session } = await setUpSession();
    limitDatabaseSize(server, 30);
    const response = await server.postJson('/sync', request, session);
    expect(readError(response)).toEqual({ status: 503, code: 'storage_unavailable' });
    expect(await server.pullAllRecords(session)).toEqual([]);
  });

  it('succeeds on retry once space is available', async () => {
    const { server, session } = await setUpSession();
    limitDatabaseSize(server, 30);
    await server.postJson('/sync', request, session);
    limitDatabaseSize(server, 10_000);
    await server.postJson('/sync', request, session);
    expect(await server.pullAllRecords(session)).toEqual(request.records);
  });

  it('logs the error without the journal text', async () => {
    const { server, session } = await setUpSession();
    limitDatabaseSize(server, 30);
    await server.postJson('/sync', request, session);
    expect(server.logLines.join('')).toContain('SQLITE_FULL');
    expect(server.logLines.join('')).not.toContain('private private');
  });
});
