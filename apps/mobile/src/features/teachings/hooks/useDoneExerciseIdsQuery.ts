import { listDoneExerciseIds } from '../../../db/exerciseRepository';
import { useStoreQuery } from '../../../hooks/useStoreQuery';

export function useDoneExerciseIdsQuery(): string[] {
  return useStoreQuery({
    queryKey: ['doneExerciseIds'],
    topics: ['exerciseDone'],
    readData: listDoneExerciseIds,
  });
}
