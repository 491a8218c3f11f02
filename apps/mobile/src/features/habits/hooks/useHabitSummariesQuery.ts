import { type HabitSummary, listHabitSummaries } from '../../../db/habitProgressRepository';
import { useStoreQuery } from '../../../hooks/useStoreQuery';
import { useToday } from '../../../hooks/useToday';

export function useHabitSummariesQuery(): HabitSummary[] {
  const today = useToday();
  return useStoreQuery({
    queryKey: ['habitSummaries', today],
    topics: ['habit', 'checkIn'],
    readData: (store) => listHabitSummaries(store, today),
  });
}
