export * from './authMessages';
export * from './conflictCopy';
export * from './errors';
export * from './mergeRecord';
export * from './pushBatches';
export * from './syncMessages';
