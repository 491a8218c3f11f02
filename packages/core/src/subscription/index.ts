export * from './billing';
export * from './contentAccess';
export * from './entitlement';
