import { listHabits } from '../../../db/habitRepository';
import type { LocalStore } from '../../../db/LocalStore';
import { getSettings } from '../../../db/settingsRepository';
import { useStoreQuery } from '../../../hooks/useStoreQuery';

function hasReminders(store: LocalStore): boolean {
  const { morningTime, eveningTime } = getSettings(store);
  const habitTimes = listHabits(store)
    .filter((habit) => !habit.archived)
    .flatMap((habit) => [habit.reminderTime, habit.followUpTime]);
  return [morningTime, eveningTime, ...habitTimes].some((time) => time !== null);
}

export function useHasRemindersQuery(): boolean {
  return useStoreQuery({
    queryKey: ['hasReminders'],
    topics: ['settings', 'habit'],
    readData: hasReminders,
  });
}
