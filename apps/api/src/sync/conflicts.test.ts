import { deriveDailyEntryId, type LiveRecord } from '@portico/core';
import { describe, expect, it } from 'vitest';

import { buildEdit, buildEntry, buildTombstone } from '../../test/recordBuilders';
import { setUpSession } from '../../test/setUpTestServer';

const entry = buildEntry('original');
const earlierEdit = buildEdit(entry, 'earlier', 1000);
const laterEdit = buildEdit(entry, 'later', 2000);
const expectedCopy = { data: { type: 'free', body: 'earlier', conflictOfId: entry.id } };

function buildMorningEntry(body: string): LiveRecord<'journalEntry'> {
  const freeEntry = buildEntry(body, deriveDailyEntryId('morning', entry.data.date));
  return { ...freeEntry, data: { ...freeEntry.data, type: 'morning' } };
}

describe('concurrent changes to one journal entry', () => {
  it('keep both texts when the earlier edit arrives first', async () => {
    const { server, session } = await setUpSession();
    await server.pushRecords(session, [entry, earlierEdit], 'a');
    await server.pushRecords(session, [laterEdit], 'b');
    expect(await server.pullAllRecords(session)).toMatchObject([expectedCopy, laterEdit]);
  });

  it('keep both texts when the later edit arrives first', async () => {
    const { server, session } = await setUpSession();
    await server.pushRecords(session, [entry, laterEdit], 'a');
    await server.pushRecords(session, [earlierEdit], 'b');
    expect(await server.pullAllRecords(session)).toMatchObject([laterEdit, expectedCopy]);
  });

  it('leave one morning entry and one free entry for a date', async () => {
    const { server, session } = await setUpSession();
    await server.pushRecords(session, [buildMorningEntry('first')], 'a');
    await server.pushRecords(session, [buildMorningEntry('second')], 'b');
    expect(await server.pullAllRecords(session)).toMatchObject([
      { data: { type: 'morning', body: 'first' } },
      { data: { type: 'free', body: 'second' } },
    ]);
  });

  it('keep the text of an edit that loses to a delete', async () => {
    const { server, session } = await setUpSession();
    const tombstone = buildTombstone(entry, 2000);
    await server.pushRecords(session, [entry, earlierEdit], 'a');
    await server.pushRecords(session, [tombstone], 'b');
    expect(await server.pullAllRecords(session)).toMatchObject([expectedCopy, tombstone]);
  });
});

describe('the retry of a push whose response was lost', () => {
  it('returns the same results', async () => {
    const { server, session } = await setUpSession();
    const lostResults = await server.pushRecords(session, [entry]);
    expect(await server.pushRecords(session, [entry])).toEqual(lostResults);
  });

  it('gives other devices nothing new to pull', async () => {
    const { server, session } = await setUpSession();
    await server.pushRecords(session, [entry]);
    const { cursor } = await server.pullPage(session);
    await server.pushRecords(session, [entry]);
    expect((await server.pullPage(session, cursor)).records).toEqual([]);
  });

  it('creates no copy after another device edited the pushed version', async () => {
    const { server, session } = await setUpSession();
    await server.pushRecords(session, [entry], 'a');
    await server.pushRecords(session, [laterEdit], 'b');
    await server.pushRecords(session, [entry], 'a');
    expect(await server.pullAllRecords(session)).toEqual([laterEdit]);
  });

  it('does not recreate a deleted conflict copy', async () => {
    const { server, session } = await setUpSession();
    await server.pushRecords(session, [laterEdit], 'a');
    await server.pushRecords(session, [earlierEdit], 'b');
    const tombstones = (await server.pullAllRecords(session)).map((record) =>
      buildTombstone(record),
    );
    await server.pushRecords(session, tombstones, 'a');
    await server.pushRecords(session, [earlierEdit], 'b');
    expect(await server.pullAllRecords(session)).toEqual(tombstones);
  });
});
