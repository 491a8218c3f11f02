import { LANGUAGES } from '@portico/core';
import { describe, expect, it } from 'vitest';

import { loadContent } from '../loadContent';
import { type ContentFilter, searchContent } from './searchContent';

const english = loadContent('en');

function searchIds(filter: Partial<ContentFilter>, content = english): string[] {
  return searchContent(content, { query: '', scope: 'quotes', ...filter }).map(
    ({ item }) => item.id,
  );
}

describe('searchContent', () => {
  it('returns every quote in book order for an empty query', () => {
    expect(searchIds({})).toEqual(english.quotes.map((quote) => quote.id));
  });

  it('matches words in any order', () => {
    expect(searchIds({ query: 'bee hive' })).toContain('6.54-a');
  });

  it('ignores case and accents', () => {
    const expectedIds = searchIds({ query: 'razão' }, loadContent('pt'));

    expect(expectedIds).not.toHaveLength(0);
    expect(searchIds({ query: 'RAZAO' }, loadContent('pt'))).toEqual(expectedIds);
  });

  it.each([
    ['en', 'death'],
    ['es', 'muerte'],
    ['pt', 'morte'],
  ] as const)('returns exactly the Book 2 quotes on death in %s for %s', (language, query) => {
    const expectedIds = searchIds({ themeId: 'death', bookId: 2 });

    expect(searchIds({ query, bookId: 2 }, loadContent(language)).sort()).toEqual(
      expectedIds.sort(),
    );
  });

  it('ranks a match in the passage above one in the commentary', () => {
    const isInPassage = searchIds({ query: 'anger' }).map((id) =>
      /\banger/i.test(english.quotesById.get(id)?.text ?? ''),
    );

    expect(isInPassage.lastIndexOf(true)).toBeLessThan(isInPassage.indexOf(false));
  });

  it.each(['6.54', '6:54', ' 6 54 ', 'Meditations 6.54', 'Book 6, section 54'])(
    'resolves the reference "%s" to its section and quote',
    (query) => {
      expect(searchIds({ query })).toEqual(['6.54', '6.54-a']);
    },
  );

  it.each(['13.1', '*', 'zzzz'])('returns nothing for %s', (query) => {
    expect(searchIds({ query })).toEqual([]);
  });

  it('matches no misattributed saying on articles and pronouns alone', () => {
    const results = searchContent(loadContent('pt'), { query: 'E o que é', scope: 'quotes' });

    expect(results.map(({ kind }) => kind)).not.toContain('misattribution');
  });

  it('searches the full text in the sections scope', () => {
    expect(searchIds({ query: 'Sinuessa', scope: 'sections' })).toEqual(['1.7']);
  });

  it.each(LANGUAGES)(
    'recognizes each misattributed saying from its first six words in %s',
    (language) => {
      const content = loadContent(language);
      for (const { id, saying } of content.misattributions) {
        expect(searchIds({ query: saying.split(' ').slice(0, 6).join(' ') }, content)).toContain(
          id,
        );
      }
    },
  );
});
