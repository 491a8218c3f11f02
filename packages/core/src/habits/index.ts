export * from './checkInWindow';
export * from './habit';
export * from './habitDay';
export * from './habitForm';
export * from './schedules';
export * from './streaks';
