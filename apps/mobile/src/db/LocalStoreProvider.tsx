import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useLayoutEffect, useState } from 'react';

import { ErrorFallback } from '../components/ErrorFallback';
import { useAppStateListener } from '../hooks/useAppStateListener';
import { useDependencies } from '../hooks/useDependencies';
import { LocalStoreContext } from '../hooks/useLocalStore';
import { logWarning } from '../logger';
import type { AppDependencies } from '../platform/dependencies';
import { getDeviceValue, setDeviceValue } from './deviceValueRepository';
import { INSTALL_ID } from './identityRepository';
import type { ChangeTopic, LocalStore } from './LocalStore';
import { openLocalStore } from './openLocalStore';
import { DEFAULT_LANGUAGE } from './settingsRepository';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics?: readonly ChangeTopic[] };
  }
}

function tryOpenStore({
  openDatabase,
  createId,
  deviceLocale,
}: AppDependencies): LocalStore | null {
  try {
    const store = openLocalStore(openDatabase());
    if (!getDeviceValue(store, INSTALL_ID)) {
      setDeviceValue(store, DEFAULT_LANGUAGE, deviceLocale.language);
      setDeviceValue(store, INSTALL_ID, createId());
    }
    return store;
  } catch (error) {
    logWarning('Opening the database failed', error);
    return null;
  }
}

function createQueryClient(): QueryClient {
  // The default networkMode would pause SQLite reads and writes while the device is offline.
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

/** Opens the database, and invalidates the queries whose topics a commit changed. */
export function LocalStoreProvider({ children }: PropsWithChildren): ReactElement {
  const dependencies = useDependencies();
  const [store, setStore] = useState(() => tryOpenStore(dependencies));
  const [queryClient] = useState(createQueryClient);

  // Layout effects run before the passive effects of the children, which can write and sync.
  useLayoutEffect(
    () =>
      store?.subscribeToCommits((changedTopics) => {
        void queryClient.invalidateQueries({
          predicate: (query) =>
            query.meta?.topics?.some((topic) => changedTopics.has(topic)) ?? false,
        });
      }),
    [queryClient, store],
  );
  useLayoutEffect(() => {
    onlineManager.setEventListener((setOnline) =>
      dependencies.network.subscribeToOnlineState(setOnline),
    );
  }, [dependencies]);
  useAppStateListener((status) => focusManager.setFocused(status === 'active'));

  if (!store) {
    return <ErrorFallback kind="database" onRetry={() => setStore(tryOpenStore(dependencies))} />;
  }
  return (
    <LocalStoreContext value={store}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </LocalStoreContext>
  );
}
