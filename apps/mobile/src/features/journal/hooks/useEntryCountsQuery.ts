import type { CalendarDate } from '@portico/core';

import { countEntriesByDate } from '../../../db/journalHistoryRepository';
import { useStoreQuery } from '../../../hooks/useStoreQuery';

export function useEntryCountsQuery(monthStart: CalendarDate): Record<CalendarDate, number> {
  return useStoreQuery({
    queryKey: ['entryCounts', monthStart],
    topics: ['journalEntry'],
    readData: (store) => countEntriesByDate(store, monthStart),
  });
}
