import { LANGUAGES } from '@portico/core';
import { describe, expect, it } from 'vitest';

import { parseLanguageContent } from '../scripts/validation/languageContent';
import { readDataFiles } from '../scripts/validation/readDataFiles';
import { loadContent } from './loadContent';
import { contentFilesSchema } from './schemas';

describe.each(LANGUAGES)('loadContent(%j)', (language) => {
  it('loads every file of the language directory', () => {
    const { content: directoryContent } = parseLanguageContent(language, readDataFiles());
    const loadedFiles = contentFilesSchema.parse(loadContent(language));
    expect(directoryContent).toMatchObject(loadedFiles);
  });

  it.each(['books', 'sections', 'quotes', 'themes', 'principles', 'episodes'] as const)(
    'indexes %s by id',
    (collection) => {
      const content = loadContent(language);
      const expectedEntries = content[collection].map((item) => [item.id, item]);
      expect([...content[`${collection}ById`]]).toEqual(expectedEntries);
    },
  );

  it('returns the cached package on a second call', () => {
    expect(loadContent(language)).toBe(loadContent(language));
  });

  it('marks only books 1 to 3 as free', () => {
    const freeBooks = loadContent(language).books.filter(({ premium }) => !premium);
    expect(freeBooks.map(({ id }) => id)).toEqual([1, 2, 3]);
  });

  it('marks only episodes 1 and 2 as free', () => {
    const freeEpisodes = loadContent(language).episodes.filter(({ premium }) => !premium);
    expect(freeEpisodes.map(({ number }) => number)).toEqual([1, 2]);
  });
});
