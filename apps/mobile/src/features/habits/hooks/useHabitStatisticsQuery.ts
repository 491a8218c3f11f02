import type { Habit, HabitStatistics } from '@portico/core';

import { getHabitStatistics } from '../../../db/habitProgressRepository';
import { useStoreQuery } from '../../../hooks/useStoreQuery';
import { useToday } from '../../../hooks/useToday';

export function useHabitStatisticsQuery(habit: Habit): HabitStatistics {
  const today = useToday();
  return useStoreQuery({
    queryKey: ['habitStatistics', habit, today],
    topics: ['checkIn'],
    readData: (store) => getHabitStatistics(store, habit, today),
  });
}
