export * from './checkInWindow';
export * from './habit';
export * from './schedules';
