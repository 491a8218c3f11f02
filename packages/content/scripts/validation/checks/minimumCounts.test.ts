import { describe, expect, it } from 'vitest';

import { buildContent, buildQuote } from '../../../test/contentBuilders';
import { type Fault, formatFault } from '../fault';
import type { LanguageContent } from '../languageContent';
import { checkMinimumCounts } from './minimumCounts';

function listFileFaults(file: string, content: LanguageContent): Fault[] {
  return checkMinimumCounts(content).filter((fault) => fault.file === file);
}

describe('checkMinimumCounts', () => {
  it.each([
    'en/books.json: found 1 books, expected at least 12',
    'en/sections: found 1 sections, expected at least 487',
    'en/quotes: found 1 quotes, expected at least 366',
    'en/principles.json: found 1 principles, expected at least 3',
    'en/glossary.json: found 1 glossary entries, expected at least 30',
    'en/misattributions.json: found 1 misattributions, expected at least 12',
    'en/prompts.json, field morning: found 1 daily prompts, expected at least 60',
    'en/prompts.json, field evening: found 1 daily prompts, expected at least 60',
    'en/principles.json, id control, field quoteIds: found 1 curated quotes, expected at least 15',
    'en/principles.json, id control, field exercises: found 1 exercises, expected at least 7',
    'en/principles.json, id control, field prompts: found 1 reflection prompts, expected at least 7',
  ])('reports %s', (expectedLine) => {
    expect(checkMinimumCounts(buildContent()).map(formatFault)).toContain(expectedLine);
  });

  it('accepts a count that equals the minimum', () => {
    const quotes = Array.from({ length: 10 }, () => buildQuote());
    expect(listFileFaults('en/themes.json', buildContent({ quotes }))).toEqual([]);
  });

  it('counts only the quotes that have the theme', () => {
    const quotes = [buildQuote({ themeIds: ['fame'] })];
    expect(listFileFaults('en/themes.json', buildContent({ quotes }))).toMatchObject([
      { id: 'calm', message: 'found 0 quotes with this theme, expected at least 10' },
    ]);
  });

  it('counts only the quotes of the book', () => {
    const quotes = [buildQuote({ bookId: 3 })];
    expect(checkMinimumCounts(buildContent({ quotes }))).toContainEqual({
      file: 'en/books.json',
      id: 2,
      message: 'found 0 quotes from this book, expected at least 12',
    });
  });
});
