import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

import { createHttpClient } from '../../api/httpClient';
import type { LocalStore } from '../../db/LocalStore';
import { useDependencies } from '../../hooks/useDependencies';
import { useLocalStore } from '../../hooks/useLocalStore';
import type { AppDependencies } from '../../platform/dependencies';
import { AccountService } from '../account/AccountService';
import { useAccount } from '../account/hooks/useAccount';
import { useAccountCleanup } from '../account/hooks/useAccountCleanup';
import { type SyncServices, SyncServicesContext } from './hooks/useSyncServices';
import { SyncEngine } from './SyncEngine';
import { SyncScheduler } from './SyncScheduler';

function createServices(
  store: LocalStore,
  queryClient: QueryClient,
  { apiBaseUrl, tokenStorage, createId }: AppDependencies,
): SyncServices {
  const httpClient = createHttpClient(apiBaseUrl);
  const accountService = new AccountService({ store, httpClient, tokenStorage, createId });
  const engine = new SyncEngine(store, accountService);
  return { accountService, engine, scheduler: new SyncScheduler(store, engine, queryClient) };
}

/** Provides the account and sync services, and syncs while an account is signed in. */
export function SyncProvider({ children }: PropsWithChildren): ReactElement {
  const store = useLocalStore();
  const queryClient = useQueryClient();
  const dependencies = useDependencies();
  const [services] = useState(() => createServices(store, queryClient, dependencies));
  const userId = useAccount()?.userId;

  useAccountCleanup(services.accountService);
  useEffect(() => (userId ? services.scheduler.startScheduling() : undefined), [services, userId]);

  return <SyncServicesContext value={services}>{children}</SyncServicesContext>;
}
