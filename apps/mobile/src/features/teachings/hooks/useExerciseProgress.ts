import type { Principle } from '@portico/content';
import { useTranslation } from 'react-i18next';

import { useDoneExerciseIdsQuery } from './useDoneExerciseIdsQuery';

export function useExerciseProgress({ exercises }: Principle): { label: string; fraction: number } {
  const { t } = useTranslation();
  const doneIds = useDoneExerciseIdsQuery();
  const doneCount = exercises.filter(({ id }) => doneIds.includes(id)).length;
  return {
    label: t('teachings.exerciseProgress', { done: doneCount, total: exercises.length }),
    fraction: doneCount / exercises.length,
  };
}
