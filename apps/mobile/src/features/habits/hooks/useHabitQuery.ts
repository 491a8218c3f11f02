import type { Habit } from '@portico/core';

import { getHabit } from '../../../db/habitRepository';
import { useStoreQuery } from '../../../hooks/useStoreQuery';

export function useHabitQuery(habitId: string): Habit | null {
  return useStoreQuery({
    queryKey: ['habit', habitId],
    topics: ['habit'],
    readData: (store) => getHabit(store, habitId),
  });
}
