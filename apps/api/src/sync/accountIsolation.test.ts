import { describe, expect, it } from 'vitest';

import { buildEdit, buildEntry, buildTombstone } from '../../test/recordBuilders';
import { setUpSession } from '../../test/setUpTestServer';

const OTHER_EMAIL = 'lucius@example.com';
const entry = buildEntry('private');

describe('another account', () => {
  it('does not pull the record', async () => {
    const { server, session } = await setUpSession();
    await server.pushRecords(session, [entry]);
    expect(await server.pullAllRecords(await server.signIn(OTHER_EMAIL))).toEqual([]);
  });

  it('does not receive the record as the winner over an older one with its id', async () => {
    const { server, session } = await setUpSession();
    await server.pushRecords(session, [entry]);
    const olderEntry = buildEdit(entry, 'other', -1000);
    expect(await server.pushRecords(await server.signIn(OTHER_EMAIL), [olderEntry])).toEqual([
      { type: 'journalEntry', id: entry.id, status: 'applied' },
    ]);
  });

  it.each([
    ['overwrite', buildEdit(entry, 'other')],
    ['delete', buildTombstone(entry)],
  ])('cannot %s the record by reusing its id', async (_action, record) => {
    const { server, session } = await setUpSession();
    await server.pushRecords(session, [entry]);
    await server.pushRecords(await server.signIn(OTHER_EMAIL), [record]);
    expect(await server.pullAllRecords(session)).toEqual([entry]);
  });

  it("gets 409 for the first account's cursor", async () => {
    const { server, session } = await setUpSession();
    const { cursor } = await server.pullPage(session);
    expect((await server.requestPage(await server.signIn(OTHER_EMAIL), cursor)).status).toBe(409);
  });
});
