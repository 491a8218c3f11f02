import type { CalendarDate } from '@portico/core';

import { countPracticeStreakDays } from '../../../db/practiceStreakRepository';
import { useStoreQuery } from '../../../hooks/useStoreQuery';

export function usePracticeStreakQuery(today: CalendarDate): number {
  return useStoreQuery({
    queryKey: ['practiceStreak', today],
    topics: ['journalEntry', 'checkIn'],
    readData: (store) => countPracticeStreakDays(store, today),
  });
}
