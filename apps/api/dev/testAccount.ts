import { mergeRecord, toCalendarDate } from '@portico/core';

import { getOrCreateUserId } from '../src/account/users';
import type { Dependencies } from '../src/dependencies';
import { applyPush } from '../src/sync/applyPush';
import { buildSampleHabits } from './sampleData/habits';
import { buildSampleJournal } from './sampleData/journal';
import { buildSampleProgress } from './sampleData/progress';

export const TEST_ACCOUNT_EMAIL = 'marcus@example.com';

/** Fills the test account with history that ends yesterday, unless it already has records. */
export async function seedTestAccount(dependencies: Dependencies): Promise<void> {
  const { database, recordStore, commitWrite, getTime } = dependencies;
  const userId = getOrCreateUserId(database, TEST_ACCOUNT_EMAIL, getTime());
  if (recordStore.getLastSequence(userId) > 0) {
    return;
  }
  const today = toCalendarDate(getTime());
  const records = [
    ...buildSampleJournal(today),
    ...buildSampleHabits(today),
    ...buildSampleProgress(today),
  ];
  await commitWrite(() => {
    const results = applyPush(recordStore, { userId, deviceId: 'sample', records }, mergeRecord);
    const invalidResult = results.find((result) => result.status === 'invalid');
    if (invalidResult) {
      throw new Error(`The sample ${invalidResult.type} ${invalidResult.id} is invalid`);
    }
  });
}
