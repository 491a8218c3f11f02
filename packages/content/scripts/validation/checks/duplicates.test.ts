import { describe, expect, it } from 'vitest';

import {
  buildContent,
  buildPrinciple,
  buildQuote,
  buildSection,
} from '../../../test/contentBuilders';
import { checkDuplicateIds, checkDuplicateText } from './duplicates';

describe('checkDuplicateIds', () => {
  it('accepts unique ids', () => {
    expect(checkDuplicateIds(buildContent())).toEqual([]);
  });

  it('reports a quote id that two files use', () => {
    const quotes = [buildQuote(), buildQuote({ file: 'en/quotes/03.json' })];
    expect(checkDuplicateIds(buildContent({ quotes }))).toEqual([
      {
        file: 'en/quotes/03.json',
        id: '2.1-a',
        field: 'id',
        message: 'is already used in en/quotes/02.json',
      },
    ]);
  });

  it('reports an exercise id that two principles use', () => {
    const principles = [buildPrinciple(), buildPrinciple({ id: 'amor_fati' })];
    expect(checkDuplicateIds(buildContent({ principles }))).toMatchObject([{ id: 'control-1' }]);
  });
});

describe('checkDuplicateText', () => {
  it('accepts a quote that is a whole section', () => {
    const quotes = [buildQuote({ text: buildSection().text })];
    expect(checkDuplicateText(buildContent({ quotes }))).toEqual([]);
  });

  it('names both locations of a repeated explanation', () => {
    const quotes = [buildQuote(), buildQuote({ id: '2.1-b', text: 'Other.', context: 'Unique.' })];
    expect(checkDuplicateText(buildContent({ quotes }))).toEqual([
      {
        file: 'en/quotes/02.json',
        id: '2.1-b',
        field: 'explanation',
        message: 'duplicates en/quotes/02.json, id 2.1-a, field explanation',
      },
    ]);
  });

  it('reports a repeated section text', () => {
    const sections = [buildSection(), buildSection({ id: '2.2' })];
    expect(checkDuplicateText(buildContent({ sections }))).toMatchObject([
      { id: '2.2', field: 'text' },
    ]);
  });

  it('ignores case, whitespace and punctuation', () => {
    const prompts = { file: 'en/prompts.json', morning: ['What now?'], evening: ['what,  now'] };
    expect(checkDuplicateText(buildContent({ prompts }))).toMatchObject([{ field: 'evening[0]' }]);
  });
});
