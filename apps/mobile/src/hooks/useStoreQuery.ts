import { type QueryKey, useQuery } from '@tanstack/react-query';

import type { ChangeTopic, LocalStore } from '../db/LocalStore';
import { useLocalStore } from './useLocalStore';

/** Store queries refetch only on a commit, and send a read error to the error boundary. */
export const STORE_QUERY_OPTIONS = { staleTime: Infinity, gcTime: 0, throwOnError: true } as const;

interface StoreQuery<Data> {
  /** Must contain every parameter of `readData`. */
  queryKey: QueryKey;
  /** The query runs again after a commit that changed one of these. */
  topics: readonly ChangeTopic[];
  /** Must not return undefined. */
  readData: (store: LocalStore) => Data;
}

/** Reads from SQLite during the first render, so a screen never shows a loading state for it. */
export function useStoreQuery<Data>({ queryKey, topics, readData }: StoreQuery<Data>): Data {
  const store = useLocalStore();
  const queryFn = (): Data => readData(store);
  return useQuery({
    ...STORE_QUERY_OPTIONS,
    queryKey,
    queryFn,
    initialData: queryFn,
    meta: { topics },
  }).data as Data;
}
