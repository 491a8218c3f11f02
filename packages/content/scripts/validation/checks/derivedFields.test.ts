import { describe, expect, it } from 'vitest';

import {
  buildBook,
  buildContent,
  buildEpisode,
  buildQuote,
  buildSection,
} from '../../../test/contentBuilders';
import { checkDerivedFields } from './derivedFields';

describe('checkDerivedFields', () => {
  it('accepts consistent content', () => {
    expect(checkDerivedFields(buildContent())).toEqual([]);
  });

  it('reports a manifest language that differs from its directory', () => {
    const content = buildContent({
      manifest: { file: 'en/manifest.json', version: 1, language: 'pt' },
    });
    expect(checkDerivedFields(content)).toEqual([
      { file: 'en/manifest.json', field: 'language', message: 'is "pt", expected "en"' },
    ]);
  });

  it.each([{ sectionIds: [] }, { sectionIds: ['2.1', '2.2'] }])(
    'reports sectionIds $sectionIds when the book has only section 2.1',
    ({ sectionIds }) => {
      const content = buildContent({ books: [buildBook({ sectionIds })] });
      expect(checkDerivedFields(content)).toMatchObject([{ id: 2, field: 'sectionIds' }]);
    },
  );

  it('reports a section id that differs from its bookId and order', () => {
    const content = buildContent({ sections: [buildSection({ order: 5 })] });
    expect(checkDerivedFields(content)).toMatchObject([
      { field: 'id', message: 'is "2.1", expected "2.5"' },
    ]);
  });

  it('reports a quote in the file of another book', () => {
    const content = buildContent({ quotes: [buildQuote({ file: 'en/quotes/12.json' })] });
    expect(checkDerivedFields(content)).toMatchObject([{ id: '2.1-a', field: 'bookId' }]);
  });

  it('reports a quote bookId that differs from the quote id', () => {
    const content = buildContent({ quotes: [buildQuote({ id: '3.1-a', sectionRef: '3.1' })] });
    expect(checkDerivedFields(content)).toMatchObject([{ id: '3.1-a', field: 'bookId' }]);
  });

  it('reports a sectionRef that differs from the quote id', () => {
    const content = buildContent({ quotes: [buildQuote({ sectionRef: '2.11' })] });
    expect(checkDerivedFields(content)).toMatchObject([{ id: '2.1-a', field: 'sectionRef' }]);
  });

  it.each([
    ['id', 'episode-03'],
    ['number', 3],
    ['audioUrl', '/episodes/episode-02/audio?language=es'],
  ])('reports %s %j in the English episode of book 2', (field, value) => {
    const content = buildContent({ episodes: [buildEpisode({ [field]: value })] });
    expect(checkDerivedFields(content)).toMatchObject([{ file: 'en/episodes/02.json', field }]);
  });
});
