import { MAX_ACTIVE_HABIT_COUNT } from '@portico/core';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/toastStore';
import { setHabitPaused } from '../../../db/habitRepository';
import { useStoreMutation } from '../../../hooks/useStoreMutation';

/** Returns a function that pauses or resumes the habit. */
export function useHabitPause(habitId: string): (isPaused: boolean) => void {
  const { t } = useTranslation();
  return useStoreMutation((store, isPaused: boolean) => {
    if (setHabitPaused(store, habitId, isPaused) === 'limitReached') {
      showToast({
        message: t('habits.errors.limitReached', { maxHabitCount: MAX_ACTIVE_HABIT_COUNT }),
      });
    }
  }).mutate;
}
