export * from './loadContent';
export * from './paragraphs';
export * from './schemas';
export * from './search/searchContent';
export type { SearchResult, SearchScope } from './search/searchIndex';
