export * from './excerpt';
export * from './matching';
