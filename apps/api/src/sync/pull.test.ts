import { MAX_PULL_BYTE_COUNT } from '@portico/core';
import { describe, expect, it } from 'vitest';

import { buildAuthHeaders } from '../../test/apiClient';
import { readError, readJson } from '../../test/httpClient';
import { buildEntries, buildEntry } from '../../test/recordBuilders';
import { EMAIL, setUpSession } from '../../test/setUpTestServer';

const CURSOR_ERROR = { status: 409, code: 'cursor_invalid' };

describe('GET /sync', () => {
  it('returns an empty page for a new account', async () => {
    const { server, session } = await setUpSession();
    expect(await server.pullPage(session)).toMatchObject({ records: [], hasMore: false });
  });

  it('returns the records written after the cursor, whatever their updatedAt', async () => {
    const { server, session } = await setUpSession();
    await server.pushRecords(session, [{ ...buildEntry('future'), updatedAt: Date.parse('2999') }]);
    const { cursor } = await server.pullPage(session);
    const pastEntry = { ...buildEntry('past'), updatedAt: 1 };
    await server.pushRecords(session, [pastEntry]);
    expect((await server.pullPage(session, cursor)).records).toEqual([pastEntry]);
  });

  it('limits a page to 1,000 records', async () => {
    const { server, session } = await setUpSession();
    for (const entryCount of [500, 500, 1]) {
      await server.pushRecords(session, buildEntries(entryCount));
    }
    const page = await server.pullPage(session);
    expect(page.records).toHaveLength(1000);
    expect(page.hasMore).toBe(true);
  });

  it('limits a page to the requested limit', async () => {
    const { server, session } = await setUpSession();
    await server.pushRecords(session, buildEntries(3));
    const response = await server.sendRequest('/sync?limit=2', {
      headers: buildAuthHeaders(session),
    });
    expect(readJson(response)).toHaveProperty('records.length', 2);
  });

  it.each(['0', '1001', 'all'])('returns 400 for limit=%s', async (limit) => {
    const { server, session } = await setUpSession();
    const response = await server.sendRequest(`/sync?limit=${limit}`, {
      headers: buildAuthHeaders(session),
    });
    expect(response.status).toBe(400);
  });

  it('limits a page by its size in bytes', async () => {
    const { server, session } = await setUpSession();
    await server.pushRecords(session, buildEntries(15, '語'.repeat(20_000)));
    await server.pushRecords(session, buildEntries(15, '語'.repeat(20_000)));
    const page = await server.pullPage(session);
    expect(Buffer.byteLength(JSON.stringify(page.records))).toBeLessThan(MAX_PULL_BYTE_COUNT);
    expect(page.hasMore).toBe(true);
  });

  it('returns 409 for a malformed cursor', async () => {
    const { server, session } = await setUpSession();
    expect(readError(await server.requestPage(session, '1799400000000'))).toEqual(CURSOR_ERROR);
  });

  it('returns 409 for a cursor beyond the last write', async () => {
    const { server, session } = await setUpSession();
    const cursor = (await server.pullPage(session)).cursor.replace(/0$/, '1');
    expect(readError(await server.requestPage(session, cursor))).toEqual(CURSOR_ERROR);
  });

  it('returns 409 for a cursor from before the server was emptied', async () => {
    const { server, session } = await setUpSession();
    const { cursor } = await server.pullPage(session);
    server.resetDatabase();
    const response = await server.requestPage(await server.signIn(EMAIL), cursor);
    expect(readError(response)).toEqual(CURSOR_ERROR);
  });
});
