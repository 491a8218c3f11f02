import type { CalendarDate, DailyEntryType, JournalEntryData } from '@portico/core';

import { getDailyEntry } from '../../../db/journalHistoryRepository';
import { useStoreQuery } from '../../../hooks/useStoreQuery';

export function useDailyEntryQuery(
  type: DailyEntryType,
  date: CalendarDate,
): JournalEntryData | null {
  return useStoreQuery({
    queryKey: ['dailyEntry', type, date],
    topics: ['journalEntry'],
    readData: (store) => getDailyEntry(store, type, date),
  });
}
