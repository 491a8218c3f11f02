import { containsAllTerms, extractSearchWords, findTermIndex, foldText } from '@portico/core';

import type { ContentPackage } from '../loadContent';
import {
  getSearchIndex,
  type SearchDocument,
  type SearchResult,
  type SearchScope,
} from './searchIndex';

export interface ContentFilter {
  query: string;
  scope: SearchScope;
  /** Only quotes have themes. */
  themeId?: string;
  bookId?: number;
}

/** Matches "4.3", "Meditations 4:3" and "Book 4, section 3". */
const REFERENCE_PATTERN = /^\D*(\d{1,2})\D+(\d{1,2})\D*$/;

// A saying is usually half remembered, so most of a long enough query must match, not all of it.
const MIN_SAYING_WORD_COUNT = 3;
const MIN_SAYING_MATCH_RATIO = 0.8;
// Articles and pronouns occur in most sayings, so a match also needs longer words.
const MIN_KEYWORD_LENGTH = 4;
const MIN_KEYWORD_COUNT = 2;

function findByReference(content: ContentPackage, sectionId: string): SearchResult[] {
  const section = content.sectionsById.get(sectionId);
  const quotes = content.quotes.filter((quote) => quote.sectionRef === sectionId);
  return section
    ? [
        { kind: 'section', item: section },
        ...quotes.map((item): SearchResult => ({ kind: 'quote', item })),
      ]
    : [];
}

function matchesSaying(foldedSaying: string, words: readonly string[]): boolean {
  if (extractSearchWords(foldedSaying).join(' ').includes(words.join(' '))) {
    return true;
  }
  const matchedWords = words.filter((word) => findTermIndex(foldedSaying, word) !== -1);
  const keywords = matchedWords.filter((word) => word.length >= MIN_KEYWORD_LENGTH);
  return (
    keywords.length >= MIN_KEYWORD_COUNT &&
    matchedWords.join('').length >= words.join('').length * MIN_SAYING_MATCH_RATIO
  );
}

function findMisattributions(content: ContentPackage, words: readonly string[]): SearchResult[] {
  if (words.length < MIN_SAYING_WORD_COUNT) {
    return [];
  }
  return content.misattributions
    .filter(({ saying }) => matchesSaying(foldText(saying), words))
    .map((item) => ({ kind: 'misattribution', item }));
}

/** Returns 0 for the exact phrase in the passage, 1 for all words in it, and 2 otherwise. */
function computeRank({ passageText }: SearchDocument, words: readonly string[]): number {
  if (findTermIndex(passageText, words.join(' ')) !== -1) {
    return 0;
  }
  return containsAllTerms(passageText, words) ? 1 : 2;
}

/**
 * Matches word prefixes in any order, ignoring case and accents. A reference such as "4.3" returns
 * that section and its quotes, whatever the other filters are.
 */
export function searchContent(
  content: ContentPackage,
  { query, scope, themeId, bookId }: ContentFilter,
): SearchResult[] {
  const reference = REFERENCE_PATTERN.exec(query.trim());
  if (reference) {
    return findByReference(content, `${Number(reference[1])}.${Number(reference[2])}`);
  }
  const words = extractSearchWords(query);
  if (words.length === 0 && query.trim() !== '') {
    return [];
  }
  const rankedResults = getSearchIndex(content, scope)
    .filter(
      (entry) =>
        (bookId === undefined || entry.bookId === bookId) &&
        (themeId === undefined || entry.themeIds.includes(themeId)) &&
        containsAllTerms(entry.searchableText, words),
    )
    .map((entry) => ({ result: entry.result, rank: computeRank(entry, words) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ result }) => result);
  return [...findMisattributions(content, words), ...rankedResults];
}
