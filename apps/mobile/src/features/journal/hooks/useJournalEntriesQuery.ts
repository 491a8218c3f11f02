import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  type JournalCursor,
  type JournalEntry,
  type JournalFilter,
  listJournalEntries,
} from '../../../db/journalRepository';
import { useLocalStore } from '../../../hooks/useLocalStore';
import { STORE_QUERY_OPTIONS } from '../../../hooks/useStoreQuery';

interface JournalEntriesQuery {
  entries: JournalEntry[];
  hasNextPage: boolean;
  loadNextPage: () => void;
}

export function useJournalEntriesQuery(filter: JournalFilter): JournalEntriesQuery {
  const store = useLocalStore();
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...STORE_QUERY_OPTIONS,
    queryKey: ['journalEntries', filter],
    queryFn: ({ pageParam }) => listJournalEntries(store, filter, pageParam),
    initialData: () => ({ pages: [listJournalEntries(store, filter)], pageParams: [null] }),
    initialPageParam: null as JournalCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    meta: { topics: ['journalEntry'] },
  });
  const entries = useMemo(() => data.pages.flatMap((page) => page.entries), [data]);
  return { entries, hasNextPage, loadNextPage: () => void fetchNextPage({ cancelRefetch: false }) };
}
