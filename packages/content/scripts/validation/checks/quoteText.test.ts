import { describe, expect, it } from 'vitest';

import { buildContent, buildQuote } from '../../../test/contentBuilders';
import { checkDeathTheme, checkVerbatimQuotes } from './quoteText';

describe('checkVerbatimQuotes', () => {
  it('accepts a contiguous excerpt', () => {
    expect(checkVerbatimQuotes(buildContent())).toEqual([]);
  });

  it('reports an excerpt that differs only in punctuation', () => {
    const content = buildContent({ quotes: [buildQuote({ text: 'First sentence!' })] });
    expect(checkVerbatimQuotes(content)).toEqual([
      {
        file: 'en/quotes/02.json',
        id: '2.1-a',
        field: 'text',
        message: 'is not a verbatim excerpt of section 2.1',
      },
    ]);
  });

  it('skips a quote whose section is unknown', () => {
    expect(checkVerbatimQuotes(buildContent({ sections: [] }))).toEqual([]);
  });
});

describe('checkDeathTheme', () => {
  it.each([
    ['en', 'Death is natural.'],
    ['es', 'No temas la muerte.'],
    ['pt', 'Todos vamos morrer.'],
  ] as const)('reports the %s text "%s" without the death theme', (language, text) => {
    const content = buildContent({ language, quotes: [buildQuote({ text })] });
    expect(checkDeathTheme(content)).toMatchObject([{ id: '2.1-a', field: 'themeIds' }]);
  });

  it('reports a word prefix in the explanation', () => {
    const content = buildContent({ quotes: [buildQuote({ explanation: 'At his deathbed.' })] });
    expect(checkDeathTheme(content)).toHaveLength(1);
  });

  it('accepts a mention when the quote has the death theme', () => {
    const quotes = [buildQuote({ text: 'Death is natural.', themeIds: ['calm', 'death'] })];
    expect(checkDeathTheme(buildContent({ quotes }))).toEqual([]);
  });

  it('ignores a mention in the context', () => {
    const content = buildContent({ quotes: [buildQuote({ context: 'Before his death.' })] });
    expect(checkDeathTheme(content)).toEqual([]);
  });

  it('ignores a match inside another word', () => {
    const quotes = [buildQuote({ text: 'Isso amortece a queda.' })];
    expect(checkDeathTheme(buildContent({ language: 'pt', quotes }))).toEqual([]);
  });
});
