import { MAX_PUSH_BYTE_COUNT, RECORD_TYPES, splitIntoPushBatches } from '@portico/core';
import { describe, expect, it } from 'vitest';

import { buildAuthHeaders } from '../../test/apiClient';
import { readError } from '../../test/httpClient';
import {
  buildEdit,
  buildEntries,
  buildEntry,
  buildRecordOfEachType,
  buildTombstone,
} from '../../test/recordBuilders';
import { setUpSession } from '../../test/setUpTestServer';

describe('POST /sync', () => {
  it('stores every record type', async () => {
    const { server, session } = await setUpSession();
    const records = buildRecordOfEachType();
    await server.pushRecords(session, records);
    expect(records.map((record) => record.type)).toEqual(RECORD_TYPES);
    expect(await server.pullAllRecords(session)).toEqual(records);
  });

  it('replaces a deleted record of every type with a tombstone', async () => {
    const { server, session } = await setUpSession();
    const records = buildRecordOfEachType();
    const tombstones = records.map((record) => buildTombstone(record));
    await server.pushRecords(session, records);
    await server.pushRecords(session, tombstones);
    expect(await server.pullAllRecords(session)).toEqual(tombstones);
  });

  it('returns the winning record for a stale one', async () => {
    const { server, session } = await setUpSession();
    const entry = buildEntry('first');
    const edit = buildEdit(entry, 'second');
    await server.pushRecords(session, [entry, edit]);
    expect(await server.pushRecords(session, [entry])).toEqual([
      { type: 'journalEntry', id: entry.id, status: 'stale', record: edit },
    ]);
  });

  it('applies the rest of a batch that has an invalid record', async () => {
    const { server, session } = await setUpSession();
    const [first, blank, last] = [buildEntry('first'), buildEntry(' '), buildEntry('last')];
    expect(await server.pushRecords(session, [first, blank, last])).toEqual([
      { type: 'journalEntry', id: first.id, status: 'applied' },
      { type: 'journalEntry', id: blank.id, status: 'invalid' },
      { type: 'journalEntry', id: last.id, status: 'applied' },
    ]);
    expect(await server.pullAllRecords(session)).toEqual([first, last]);
  });

  it.each([null, 'text', { type: 1, id: {} }])(
    'reports the record %j as invalid',
    async (input) => {
      const { server, session } = await setUpSession();
      const results = await server.pushRecords(session, [input]);
      expect(results).toEqual([{ type: '', id: '', status: 'invalid' }]);
    },
  );

  it('does not store unknown fields', async () => {
    const { server, session } = await setUpSession();
    await server.pushRecords(session, [{ ...buildEntry('text'), pushToken: 'token' }]);
    expect((await server.requestPage(session)).body.toString()).not.toContain('pushToken');
  });

  it('preserves quotes, control characters and lone surrogates', async () => {
    const { server, session } = await setUpSession();
    const entry = buildEntry('\'"],\\\0\r\n\u2028 🌅 \ud83c');
    await server.pushRecords(session, [entry]);
    expect(await server.pullAllRecords(session)).toEqual([entry]);
  });

  it('syncs 500 entries of 20,000 multi-byte characters', async () => {
    const { server, session } = await setUpSession();
    const entries = buildEntries(500, '語'.repeat(20_000));
    for (const batch of splitIntoPushBatches(entries)) {
      await server.pushRecords(session, batch);
    }
    expect(await server.pullAllRecords(session)).toEqual(entries);
  });
});

describe('an unacceptable push request', () => {
  it.each([
    ['malformed JSON', '{"deviceId":'],
    ['an empty body', ''],
    ['no deviceId', '{"records":[]}'],
    ['501 records', JSON.stringify({ deviceId: 'a', records: buildEntries(501) })],
  ])('gets 400 for %s', async (_description, body) => {
    const { server, session } = await setUpSession();
    const headers = buildAuthHeaders(session);
    const response = await server.sendRequest('/sync', { method: 'POST', headers, body });
    expect(readError(response)).toEqual({ status: 400, code: 'invalid_request' });
  });

  it('gets 409 and is not stored when its cursor precedes a restore', async () => {
    const { server, session } = await setUpSession();
    const { cursor } = await server.pullPage(session);
    server.restoreDatabase(server.backUpDatabase());
    const push = { deviceId: 'a', cursor, records: buildEntries(1) };
    const response = await server.postJson('/sync', push, session);
    expect(readError(response)).toEqual({ status: 409, code: 'cursor_invalid' });
    expect(await server.pullAllRecords(session)).toEqual([]);
  });

  it('gets 413 from its Content-Length before the body is sent', async () => {
    const { server, session } = await setUpSession();
    const headers = {
      ...buildAuthHeaders(session),
      'Content-Length': `${MAX_PUSH_BYTE_COUNT + 1}`,
    };
    const response = await server.sendRequest('/sync', { method: 'POST', headers });
    expect(readError(response)).toEqual({ status: 413, code: 'payload_too_large' });
  });

  it('gets 413 for an oversized chunked body', async () => {
    const { server, session } = await setUpSession();
    const headers = { ...buildAuthHeaders(session), 'Transfer-Encoding': 'chunked' };
    const body = ' '.repeat(MAX_PUSH_BYTE_COUNT + 1);
    const response = await server.sendRequest('/sync', { method: 'POST', headers, body });
    expect(readError(response)).toEqual({ status: 413, code: 'payload_too_large' });
  });
});
