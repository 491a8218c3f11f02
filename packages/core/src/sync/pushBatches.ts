import { strToU8 } from 'fflate';

import type { SyncRecord } from '../records';
import { MAX_PUSH_BYTE_COUNT, MAX_PUSH_RECORD_COUNT } from './syncMessages';

/** Reserved for `deviceId` and the JSON that encloses the records. */
const ENVELOPE_BYTE_COUNT = 1024;

/** Splits `records`, in order, into batches that are within both limits of a push. */
export function splitIntoPushBatches(records: readonly SyncRecord[]): SyncRecord[][] {
  const batches: SyncRecord[][] = [];
  let batch: SyncRecord[] = [];
  let remainingByteCount = 0;
  for (const record of records) {
    const byteCount = strToU8(`${JSON.stringify(record)},`).length;
    if (batch.length === MAX_PUSH_RECORD_COUNT || byteCount > remainingByteCount) {
      batch = [];
      batches.push(batch);
      remainingByteCount = MAX_PUSH_BYTE_COUNT - ENVELOPE_BYTE_COUNT;
    }
    batch.push(record);
    remainingByteCount -= byteCount;
  }
  return batches;
}
