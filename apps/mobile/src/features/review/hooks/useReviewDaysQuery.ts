import type { CalendarDate } from '@portico/core';

import { listReviewDays, type ReviewDay } from '../../../db/journalHistoryRepository';
import { useStoreQuery } from '../../../hooks/useStoreQuery';

export function useReviewDaysQuery(weekStart: CalendarDate): ReviewDay[] {
  return useStoreQuery({
    queryKey: ['reviewDays', weekStart],
    topics: ['journalEntry'],
    readData: (store) => listReviewDays(store, weekStart),
  });
}
