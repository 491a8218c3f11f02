export * from './contentAccess';
export * from './entitlement';
