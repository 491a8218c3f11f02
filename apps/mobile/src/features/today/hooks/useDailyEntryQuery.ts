import {
  type CalendarDate,
  type DailyEntryType,
  deriveDailyEntryId,
  type JournalEntryData,
} from '@portico/core';

import { getRecordData } from '../../../db/recordRepository';
import { useStoreQuery } from '../../../hooks/useStoreQuery';

export function useDailyEntryQuery(
  type: DailyEntryType,
  date: CalendarDate,
): JournalEntryData | null {
  return useStoreQuery({
    queryKey: ['dailyEntry', type, date],
    topics: ['journalEntry'],
    readData: (store) => getRecordData(store, 'journalEntry', deriveDailyEntryId(type, date)),
  });
}
