import type { BatchedTask } from '@portico/core';

interface TaskOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** Lets pending touches and renders run. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs one batch of `task` per event loop turn. Rejects before the next batch once `signal` aborts. */
export async function runBatchedTask<Result>(
  task: BatchedTask<Result>,
  { signal, onProgress }: TaskOptions = {},
): Promise<Result> {
  while (true) {
    await yieldToEventLoop();
    // Throwing into the task runs its finally blocks.
    const step = signal?.aborted ? task.throw(new Error('The task was aborted')) : task.next();
    if (step.done) {
      return step.value;
    }
    onProgress?.(step.value);
  }
}
