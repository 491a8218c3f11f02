export * from './history';
export * from './points';
