import { describe, expect, it } from 'vitest';

import { createExcerpt } from './excerpt';
import { extractSearchSymbols, extractSearchWords, findMatchRanges, foldText } from './matching';

describe('foldText', () => {
  it('removes accents and case', () => {
    expect(foldText('CORAÇÃO, Ñandú')).toBe('coracao, nandu');
  });

  it('preserves the length of every BMP character', () => {
    const text = Array.from({ length: 0xffff }, (_, code) => String.fromCharCode(code)).join('');
    expect(foldText(text)).toHaveLength(text.length);
  });
});

describe('query parsing', () => {
  it('keeps an apostrophe inside a word', () => {
    expect(extractSearchWords('Don’t, "worry"')).toEqual(["don't", 'worry']);
  });

  it('folds decomposed accents', () => {
    expect(extractSearchWords('coração'.normalize('NFD'))).toEqual(['coracao']);
  });

  it('extracts symbols and emoji', () => {
    expect(extractSearchSymbols("don't 50% 🌅")).toEqual(['%', '🌅']);
  });
});

describe('findMatchRanges', () => {
  it('matches only at the start of a word', () => {
    expect(findMatchRanges('Heart art', ['art'])).toEqual([{ start: 6, end: 9 }]);
  });

  it('matches a symbol directly after a word', () => {
    expect(findMatchRanges('50%', ['%'])).toEqual([{ start: 2, end: 3 }]);
  });

  it('merges overlapping matches', () => {
    expect(findMatchRanges('o coração', ['cor', 'coracao'])).toEqual([{ start: 2, end: 9 }]);
  });
});

describe('createExcerpt', () => {
  it('returns a short text on one line', () => {
    expect(createExcerpt('One.\n\nTwo.', [], 100)).toBe('One. Two.');
  });

  it('truncates at a word boundary', () => {
    expect(createExcerpt('alpha beta gamma', [], 13)).toBe('alpha beta…');
  });

  it('does not split a surrogate pair', () => {
    expect(createExcerpt('🌅🌅🌅', [], 3)).toBe('🌅…');
  });

  it('starts near a match that lies beyond maxLength', () => {
    expect(createExcerpt(`${'word '.repeat(100)}target`, ['target'], 100)).toMatch(
      /^…(word )+target$/,
    );
  });
});
