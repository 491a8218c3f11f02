import { describe, expect, it } from 'vitest';

import {
  buildBook,
  buildContent,
  buildGlossaryEntry,
  buildPrinciple,
  buildQuote,
  repeatWord,
} from '../../../test/contentBuilders';
import type { LanguageContent } from '../languageContent';
import { checkWordLimits } from './wordLimits';

type LimitCase = [
  field: string,
  min: number,
  max: number,
  buildOverrides: (text: string) => Partial<LanguageContent>,
];

const LIMIT_CASES: LimitCase[] = [
  ['intro', 250, 400, (intro) => ({ books: [buildBook({ intro })] })],
  ['text', 1, 70, (text) => ({ quotes: [buildQuote({ text })] })],
  ['context', 20, 60, (context) => ({ quotes: [buildQuote({ context })] })],
  ['explanation', 35, 90, (explanation) => ({ quotes: [buildQuote({ explanation })] })],
  ['body', 500, 800, (body) => ({ principles: [buildPrinciple({ body })] })],
  ['definition', 30, 70, (definition) => ({ glossary: [buildGlossaryEntry({ definition })] })],
  ['evening[0]', 1, 25, (text) => ({ prompts: { ...buildContent().prompts, evening: [text] } })],
  [
    'exercises[0].text',
    25,
    55,
    (text) => ({ principles: [buildPrinciple({ exercises: [{ id: 'control-1', text }] })] }),
  ],
];

describe.each(LIMIT_CASES)('checkWordLimits for %s', (field, min, max, buildOverrides) => {
  it.each([min, max])('accepts %i words', (wordCount) => {
    const content = buildContent(buildOverrides(repeatWord('word', wordCount)));
    expect(checkWordLimits(content)).toEqual([]);
  });

  it.each([min - 1, max + 1])('reports %i words', (wordCount) => {
    const content = buildContent(buildOverrides(repeatWord('word', wordCount)));
    expect(checkWordLimits(content)).toMatchObject([
      { field, message: `has ${wordCount} words, expected ${min} to ${max}` },
    ]);
  });
});
