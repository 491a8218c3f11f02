import { pushResponseSchema, type PushResult, type SyncRecord } from '@portico/core';
import { describe, expect, it } from 'vitest';

import { readJson } from '../../test/httpClient';
import { buildEdit, buildEntries, buildEntry, buildSettings } from '../../test/recordBuilders';
import { EMAIL, setUpSession } from '../../test/setUpTestServer';

interface GuestMerge {
  results: PushResult[];
  /** What the account's first device pulls after the merge. */
  pulledRecords: SyncRecord[];
}

async function mergeGuest(
  accountRecords: SyncRecord[],
  guestRecords: SyncRecord[],
): Promise<GuestMerge> {
  const { server, session } = await setUpSession();
  await server.pushRecords(session, accountRecords);
  server.advanceClock(60_000);
  const request = { deviceId: 'guest-device', records: guestRecords };
  const response = await server.postJson('/auth/guest-merge', request, await server.signIn(EMAIL));
  const { results } = pushResponseSchema.parse(readJson(response));
  return { results, pulledRecords: await server.pullAllRecords(session) };
}

describe('POST /auth/guest-merge', () => {
  it("delivers a guest's 3 entries to another device", async () => {
    const entries = buildEntries(3);
    expect((await mergeGuest([], entries)).pulledRecords).toEqual(entries);
  });

  it('applies a newer version of an existing entry', async () => {
    const entry = buildEntry('account');
    const edit = buildEdit(entry, 'guest');
    expect((await mergeGuest([entry], [edit])).pulledRecords).toEqual([edit]);
  });

  it("keeps the account's settings although the guest's are newer", async () => {
    const settings = buildSettings('es', 1);
    const { results, pulledRecords } = await mergeGuest([settings], [buildSettings('pt', 2)]);
    expect(results).toMatchObject([{ status: 'stale', record: settings }]);
    expect(pulledRecords).toEqual([settings]);
  });

  it("stores the guest's settings when the account has none", async () => {
    const settings = buildSettings('pt');
    expect((await mergeGuest([], [settings])).pulledRecords).toEqual([settings]);
  });
});
