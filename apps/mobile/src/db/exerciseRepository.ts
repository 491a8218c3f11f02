import type { PrincipleId } from '@portico/content';

import { cacheStatements } from './database';
import type { LocalStore } from './LocalStore';
import { deleteRecord, getRecordData, saveRecord } from './recordRepository';
import { exercisesDone } from './schema/progress';

const getStatements = cacheStatements((database) => ({
  selectDoneIds: database.select({ id: exercisesDone.id }).from(exercisesDone).prepare(),
}));

export function listDoneExerciseIds(store: LocalStore): string[] {
  return getStatements(store.database)
    .selectDoneIds.all()
    .map(({ id }) => id);
}

/** Returns true if the exercise is now done. `exerciseId` is the record id, so it counts once. */
export function toggleExerciseDone(
  store: LocalStore,
  { principleId, exerciseId }: { principleId: PrincipleId; exerciseId: string },
): boolean {
  if (getRecordData(store, 'exerciseDone', exerciseId)) {
    deleteRecord(store, 'exerciseDone', exerciseId);
    return false;
  }
  saveRecord(store, 'exerciseDone', exerciseId, { principleId, exerciseId, doneAt: Date.now() });
  return true;
}
