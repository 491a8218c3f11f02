import { describe, expect, it } from 'vitest';

import {
  buildContent,
  buildGlossaryEntry,
  buildMisattribution,
  buildPrinciple,
  buildQuote,
} from '../../../test/contentBuilders';
import { checkReferences } from './references';

describe('checkReferences', () => {
  it('accepts references that resolve', () => {
    expect(checkReferences(buildContent())).toEqual([]);
  });

  it('reports an unknown section of a quote', () => {
    const content = buildContent({ quotes: [buildQuote({ sectionRef: '2.99' })] });
    expect(checkReferences(content)).toEqual([
      {
        file: 'en/quotes/02.json',
        id: '2.1-a',
        field: 'sectionRef',
        message: 'refers to unknown id "2.99"',
      },
    ]);
  });

  it('reports an unknown theme of a quote', () => {
    const content = buildContent({ quotes: [buildQuote({ themeIds: ['calm', 'luck'] })] });
    expect(checkReferences(content)).toMatchObject([{ id: '2.1-a', field: 'themeIds' }]);
  });

  it('reports an unknown principle of a quote', () => {
    const content = buildContent({ principles: [] });
    expect(checkReferences(content)).toMatchObject([{ id: '2.1-a', field: 'principleIds' }]);
  });

  it('reports an unknown quote of a principle', () => {
    const content = buildContent({ principles: [buildPrinciple({ quoteIds: ['2.1-z'] })] });
    expect(checkReferences(content)).toMatchObject([{ id: 'control', field: 'quoteIds' }]);
  });

  it('reports an unknown quote of a misattribution', () => {
    const misattributions = [buildMisattribution({ quoteIds: ['2.1-z'] })];
    expect(checkReferences(buildContent({ misattributions }))).toMatchObject([
      { id: 'echoes-in-eternity', field: 'quoteIds' },
    ]);
  });

  it('reports an unknown section of a glossary entry', () => {
    const content = buildContent({ glossary: [buildGlossaryEntry({ sectionRefs: ['13.1'] })] });
    expect(checkReferences(content)).toMatchObject([{ id: 'assent', field: 'sectionRefs' }]);
  });

  it('reports an id that one list repeats', () => {
    const content = buildContent({ quotes: [buildQuote({ themeIds: ['calm', 'calm'] })] });
    expect(checkReferences(content)).toMatchObject([{ message: 'lists "calm" more than once' }]);
  });

  it('reports a curated quote that lacks the principle in principleIds', () => {
    const content = buildContent({ quotes: [buildQuote({ principleIds: [] })] });
    expect(checkReferences(content)).toMatchObject([
      { id: 'control', message: 'quote "2.1-a" lacks "control" in principleIds' },
    ]);
  });
});
