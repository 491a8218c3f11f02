export * from './loadContent';
export * from './paragraphs';
export * from './schemas';
