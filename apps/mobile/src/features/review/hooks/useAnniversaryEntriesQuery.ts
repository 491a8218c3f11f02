import type { CalendarDate } from '@portico/core';

import { listAnniversaryEntries } from '../../../db/journalHistoryRepository';
import type { JournalEntry } from '../../../db/journalRepository';
import { useStoreQuery } from '../../../hooks/useStoreQuery';

export function useAnniversaryEntriesQuery(today: CalendarDate): JournalEntry[] {
  return useStoreQuery({
    queryKey: ['anniversaryEntries', today],
    topics: ['journalEntry'],
    readData: (store) => listAnniversaryEntries(store, today),
  });
}
