import noop from 'lodash/noop';
import { type MockInstance, onTestFinished, vi } from 'vitest';

import { setUpTestServer } from '../../../api/test/setUpTestServer';
import type { TestServer } from '../../../api/test/startTestServer';
import { insertJournalEntry } from '../builders/journalEntry';
import { type SyncClient, syncClients } from './createSyncClient';
import { createSyncedClient } from './serverClients';

interface ClientPair {
  server: TestServer;
  first: SyncClient;
  second: SyncClient;
}

export async function setUpClient(): Promise<{ server: TestServer; client: SyncClient }> {
  const server = await setUpTestServer();
  return { server, client: await createSyncedClient(server) };
}

export async function setUpClientPair(): Promise<ClientPair> {
  const { server, client } = await setUpClient();
  return { server, first: client, second: await createSyncedClient(server) };
}

/** Both clients have synced one entry with the body `original`. */
export async function setUpSharedEntry(): Promise<ClientPair & { entryId: string }> {
  const pair = await setUpClientPair();
  const entryId = insertJournalEntry(pair.first.store, { body: 'original' });
  await syncClients(pair.first, pair.second);
  return { ...pair, entryId };
}

export function captureWarnings(): MockInstance<typeof console.warn> {
  const warningSpy = vi.spyOn(console, 'warn').mockImplementation(noop);
  onTestFinished(() => warningSpy.mockRestore());
  return warningSpy;
}
