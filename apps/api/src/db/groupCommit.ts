import { setImmediate } from 'node:timers';

import type { Database } from './database';

/** Resolves with the result of `write` once it is durable. `write` may run twice. */
export type CommitWrite = <Result>(write: () => Result) => Promise<Result>;

interface PendingWrite {
  /** Runs the write and returns the callback that reports its result. */
  execute: () => () => void;
  reject: (error: unknown) => void;
}

/**
 * Commits the writes of one event loop iteration in one transaction. Each commit blocks the
 * process on an fsync, so concurrent requests share one instead of queueing for one each.
 */
export function createGroupCommitter(database: Database): CommitWrite {
  const pendingWrites: PendingWrite[] = [];

  function commitGroup(writes: PendingWrite[]): void {
    try {
      database
        .transaction(() => writes.map((write) => write.execute()), { behavior: 'immediate' })
        .forEach((reportResult) => reportResult());
    } catch (error) {
      if (writes.length === 1) {
        writes[0]?.reject(error);
      } else {
        // The group was rolled back. Separate commits confine the error to the write that caused it.
        writes.forEach((write) => commitGroup([write]));
      }
    }
  }

  return (write) =>
    new Promise((resolve, reject) => {
      if (pendingWrites.length === 0) {
        setImmediate(() => commitGroup(pendingWrites.splice(0)));
      }
      pendingWrites.push({
        execute: () => {
          const result = write();
          return () => resolve(result);
        },
        reject,
      });
    });
}
