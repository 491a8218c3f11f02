import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  type HistoryDay,
  INITIAL_HISTORY_CURSOR,
  listCitadelHistory,
} from '../../../db/citadelHistoryRepository';
import { CITADEL_TOPICS } from '../../../db/citadelRepository';
import { useLocalStore } from '../../../hooks/useLocalStore';
import { STORE_QUERY_OPTIONS } from '../../../hooks/useStoreQuery';

export function useCitadelHistoryQuery(): { days: HistoryDay[]; loadNextPage: () => void } {
  const store = useLocalStore();
  const { data, fetchNextPage } = useInfiniteQuery({
    ...STORE_QUERY_OPTIONS,
    queryKey: ['citadelHistory'],
    queryFn: ({ pageParam }) => listCitadelHistory(store, pageParam),
    initialData: () => ({
      pages: [listCitadelHistory(store)],
      pageParams: [INITIAL_HISTORY_CURSOR],
    }),
    initialPageParam: INITIAL_HISTORY_CURSOR,
    getNextPageParam: (page) => page.nextCursor,
    meta: { topics: [...CITADEL_TOPICS, 'bookProgress', 'episodeProgress'] },
  });
  const days = useMemo(() => data.pages.flatMap((page) => page.days), [data]);
  return { days, loadNextPage: () => void fetchNextPage({ cancelRefetch: false }) };
}
