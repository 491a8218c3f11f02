export * from './habit';
export * from './ids';
export * from './journalEntry';
export * from './progress';
export * from './record';
export * from './settings';
export * from './values';
