import { type DeviceRecord, mergeRecord, type MergeResult, type StoredRecord } from '@portico/core';
import { Hono } from 'hono';

import type { Dependencies } from '../dependencies';
import { createPushHandler } from '../sync/push';

/** A guest's settings come from onboarding, so they are newer than the account's but must lose. */
function mergeGuestRecord(stored: StoredRecord | undefined, incoming: DeviceRecord): MergeResult {
  if (stored?.record.type === 'settings' && !stored.record.deleted) {
    return { outcome: 'stale', winner: stored, conflictCopy: null };
  }
  return mergeRecord(stored, incoming);
}

export function createGuestMergeRoute(dependencies: Dependencies): Hono {
  return new Hono().post('/auth/guest-merge', createPushHandler(dependencies, mergeGuestRecord));
}
