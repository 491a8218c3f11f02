import { type CalendarDate, type Habit, type HabitDay, listMonthWeeks } from '@portico/core';

import { listHabitDays } from '../../../db/habitProgressRepository';
import { useStoreQuery } from '../../../hooks/useStoreQuery';

export function useHabitMonthQuery(
  habit: Habit,
  monthStart: CalendarDate,
  today: CalendarDate,
): HabitDay[] {
  return useStoreQuery({
    queryKey: ['habitMonth', habit, monthStart, today],
    topics: ['checkIn'],
    readData: (store) => {
      const dates = listMonthWeeks(monthStart, 0)
        .flat()
        .filter((date) => date !== null);
      return listHabitDays(store, habit, dates, today);
    },
  });
}
