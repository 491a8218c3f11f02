export * from './conflictCopy';
