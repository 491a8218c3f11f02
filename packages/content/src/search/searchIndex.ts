import { foldText } from '@portico/core';

import type { ContentPackage } from '../loadContent';
import type { Misattribution, Quote, Section } from '../schemas';

export type SearchResult =
  | { kind: 'quote'; item: Quote }
  | { kind: 'section'; item: Section }
  | { kind: 'misattribution'; item: Misattribution };

export type SearchScope = 'quotes' | 'sections';

export interface SearchDocument {
  result: SearchResult;
  bookId: number;
  themeIds: readonly string[];
  /** Marcus' words, folded. */
  passageText: string;
  /** Every searchable field, folded. */
  searchableText: string;
}

function indexQuotes({ quotes, themesById }: ContentPackage): SearchDocument[] {
  return quotes.map((quote) => {
    const passageText = foldText(quote.text);
    const themeNames = quote.themeIds.map((id) => themesById.get(id)?.name);
    return {
      result: { kind: 'quote', item: quote },
      bookId: quote.bookId,
      themeIds: quote.themeIds,
      passageText,
      searchableText: `${passageText}\n${foldText([quote.explanation, ...themeNames].join('\n'))}`,
    };
  });
}

function indexSections({ sections }: ContentPackage): SearchDocument[] {
  return sections.map((section) => {
    const passageText = foldText(section.text);
    return {
      result: { kind: 'section', item: section },
      bookId: section.bookId,
      themeIds: [],
      passageText,
      searchableText: passageText,
    };
  });
}

const indexesByKey: Record<string, SearchDocument[]> = {};

/** Builds the index of one language and scope on first use. */
export function getSearchIndex(content: ContentPackage, scope: SearchScope): SearchDocument[] {
  const buildIndex = scope === 'quotes' ? indexQuotes : indexSections;
  return (indexesByKey[`${content.manifest.language}:${scope}`] ??= buildIndex(content));
}
