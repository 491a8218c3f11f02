export * from './dailyQuote';
export * from './dates';
export * from './language';
export * from './records';
export * from './sync';
export * from './text';
