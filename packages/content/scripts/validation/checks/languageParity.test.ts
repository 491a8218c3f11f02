import { describe, expect, it } from 'vitest';

import {
  buildBook,
  buildContent,
  buildEpisode,
  buildGlossaryEntry,
  buildMisattribution,
  buildPrinciple,
  buildQuote,
} from '../../../test/contentBuilders';
import type { Fault } from '../fault';
import type { LanguageContent } from '../languageContent';
import { checkLanguageParity } from './languageParity';

function checkSpanishContent(overrides: Partial<LanguageContent>): Fault[] {
  return checkLanguageParity(buildContent(), buildContent({ language: 'es', ...overrides }));
}

const DIFFERENCES: [itemType: string, field: string, overrides: Partial<LanguageContent>][] = [
  ['manifest', 'version', { manifest: { file: 'es/manifest.json', version: 2, language: 'es' } }],
  ['quote', 'themeIds', { quotes: [buildQuote({ themeIds: ['calm', 'death'] })] }],
  ['quote', 'principleIds', { quotes: [buildQuote({ principleIds: [] })] }],
  ['principle', 'premium', { principles: [buildPrinciple({ premium: false })] }],
  ['principle', 'quoteIds', { principles: [buildPrinciple({ quoteIds: [] })] }],
  ['principle', 'exercises[].id', { principles: [buildPrinciple({ exercises: [] })] }],
  ['principle', 'prompts.length', { principles: [buildPrinciple({ prompts: [] })] }],
  ['episode', 'premium', { episodes: [buildEpisode({ premium: true })] }],
  ['prompts', 'morning.length', { prompts: { ...buildContent().prompts, morning: [] } }],
  ['glossary', 'sectionRefs', { glossary: [buildGlossaryEntry({ sectionRefs: [] })] }],
  ['misattribution', 'quoteIds', { misattributions: [buildMisattribution({ quoteIds: [] })] }],
];

describe('checkLanguageParity', () => {
  it('accepts translated text', () => {
    expect(checkSpanishContent({ quotes: [buildQuote({ text: 'Primera frase.' })] })).toEqual([]);
  });

  it('reports a missing id against the file that lacks it', () => {
    expect(checkSpanishContent({ quotes: [] })).toEqual([
      {
        file: 'es/quotes/02.json',
        id: '2.1-a',
        field: 'id',
        message: 'is missing, but exists in en/quotes/02.json',
      },
    ]);
  });

  it('reports an id that English lacks', () => {
    const quotes = [buildQuote({ id: '2.1-b' }), buildQuote()];
    expect(checkSpanishContent({ quotes })).toMatchObject([
      { id: '2.1-b', message: 'does not exist in en' },
    ]);
  });

  it('reports the first item that is out of order', () => {
    const [first, second] = [buildQuote(), buildQuote({ id: '2.1-b' })];
    const english = buildContent({ quotes: [first, second] });
    const spanish = buildContent({ language: 'es', quotes: [second, first] });
    expect(checkLanguageParity(english, spanish)).toMatchObject([
      { id: '2.1-b', message: 'has a different index in en' },
    ]);
  });

  it('names both values of a premium flag that differs', () => {
    const books = [buildBook({ file: 'es/books.json', premium: true })];
    expect(checkSpanishContent({ books })).toEqual([
      {
        file: 'es/books.json',
        id: 2,
        field: 'premium',
        message: 'is true, expected false as in en',
      },
    ]);
  });

  it.each(DIFFERENCES)('reports a different %s %s', (_itemType, field, overrides) => {
    expect(checkSpanishContent(overrides)).toMatchObject([{ field }]);
  });
});
