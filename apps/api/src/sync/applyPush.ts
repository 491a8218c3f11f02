import {
  type mergeRecord,
  type PushResult,
  type StoredRecord,
  type SyncRecord,
  syncRecordSchema,
} from '@portico/core';
import * as z from 'zod';

import type { RecordStore } from './recordStore';

export type MergeRecord = typeof mergeRecord;

interface Push {
  userId: string;
  deviceId: string;
  records: unknown[];
}

const compiledRecordSchema = z.compile(syncRecordSchema);

const invalidRecordKeySchema = z
  .object({ type: z.string().catch(''), id: z.string().catch('') })
  .catch({ type: '', id: '' });

/** Validates, merges and stores each record in order. The caller provides the transaction. */
export function applyPush(
  recordStore: RecordStore,
  { userId, deviceId, records }: Push,
  mergeVersions: MergeRecord,
): PushResult[] {
  let sequence = recordStore.getLastSequence(userId);

  function appendRecord(stored: StoredRecord): void {
    sequence += 1;
    recordStore.writeRecord(userId, sequence, stored);
  }

  function applyRecord(record: SyncRecord): PushResult {
    const stored = recordStore.findRecord(userId, record);
    const { outcome, winner, conflictCopy } = mergeVersions(stored, { record, deviceId });
    // The copy precedes the winner, so a client that stops between pages already has the text.
    if (conflictCopy && !recordStore.findRecord(userId, conflictCopy)) {
      appendRecord({ record: conflictCopy, deviceId });
    }
    if (outcome === 'applied') {
      appendRecord(winner);
    }
    const { type, id } = record;
    return outcome === 'stale'
      ? { type, id, status: 'stale', record: winner.record }
      : { type, id, status: 'applied' };
  }

  return records.map((input) => {
    const result = compiledRecordSchema.safeParse(input);
    return result.success
      ? applyRecord(result.data)
      : { ...invalidRecordKeySchema.parse(input), status: 'invalid' };
  });
}
