import type { CalendarDate } from '@portico/core';

import { type HabitWeek, listHabitWeeks } from '../../../db/habitProgressRepository';
import { useStoreQuery } from '../../../hooks/useStoreQuery';
import { useToday } from '../../../hooks/useToday';

export function useHabitWeeksQuery(weekStart: CalendarDate): HabitWeek[] {
  const today = useToday();
  return useStoreQuery({
    queryKey: ['habitWeeks', weekStart, today],
    topics: ['habit', 'checkIn'],
    readData: (store) => listHabitWeeks(store, weekStart, today),
  });
}
