import { randomUUID } from 'node:crypto';

import type { AxiosInstance } from 'axios';

import type { LocalStore } from '../../src/db/LocalStore';
import { AccountService } from '../../src/features/account/AccountService';
import { SyncEngine } from '../../src/features/sync/SyncEngine';
import { createTestStore } from '../database';
import { FakeTokenStorage } from '../fakes/FakeTokenStorage';
import { RequestInterceptor } from './RequestInterceptor';

/** What outlasts an app restart. */
export interface DeviceStorage {
  store: LocalStore;
  tokenStorage: FakeTokenStorage;
}

/** The account and sync services of one device, without its screens or its scheduler. */
export interface SyncClient extends DeviceStorage {
  accountService: AccountService;
  engine: SyncEngine;
  interceptor: RequestInterceptor;
}

export function createSyncClient(
  httpClient: AxiosInstance,
  { store = createTestStore(), tokenStorage = new FakeTokenStorage() }: Partial<DeviceStorage> = {},
): SyncClient {
  const createId = randomUUID;
  const accountService = new AccountService({ store, httpClient, tokenStorage, createId });
  return {
    store,
    tokenStorage,
    accountService,
    engine: new SyncEngine(store, accountService),
    interceptor: new RequestInterceptor(httpClient),
  };
}

/** Syncs each client twice, so that the first also receives what the last one pushed. */
export async function syncClients(...clients: SyncClient[]): Promise<void> {
  for (const client of [...clients, ...clients]) {
    await client.engine.syncRecords();
  }
}
