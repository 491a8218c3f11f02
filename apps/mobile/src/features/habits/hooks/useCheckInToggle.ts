import { type HabitDay, toCalendarDate } from '@portico/core';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/toastStore';
import { setCheckIn } from '../../../db/checkInRepository';
import { useDependencies } from '../../../hooks/useDependencies';
import { useStoreMutation } from '../../../hooks/useStoreMutation';

/** Returns a function that checks a day in, or undoes its check-in if it is done. */
export function useCheckInToggle(habitId: string): (day: HabitDay) => void {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  return useStoreMutation((store, { date, status }: HabitDay) => {
    const isDone = status !== 'done';
    const isAccepted = setCheckIn(store, { habitId, date, isDone }, toCalendarDate(Date.now()));
    if (!isAccepted) {
      showToast({ message: t('habits.checkIn.window') });
    } else if (isDone) {
      haptics.playSuccess();
    } else {
      haptics.playSelection();
    }
  }).mutate;
}
