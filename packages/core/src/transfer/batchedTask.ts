export const TRANSFER_BATCH_SIZE = 500;

/** A long computation that pauses after each batch, and yields its completed fraction. */
export type BatchedTask<Result> = Generator<number, Result, undefined>;

export function* processInBatches<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => void,
): BatchedTask<void> {
  for (let start = 0; start < items.length; start += TRANSFER_BATCH_SIZE) {
    const batch = items.slice(start, start + TRANSFER_BATCH_SIZE);
    processBatch(batch);
    yield (start + batch.length) / items.length;
  }
}

/** Runs `task` to its end without pausing. */
export function completeTask<Result>(task: BatchedTask<Result>): Result {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}
