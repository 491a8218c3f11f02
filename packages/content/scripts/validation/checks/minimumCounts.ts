import { BOOK_COUNT } from '@portico/core';

import type { Fault } from '../fault';
import type { LanguageContent } from '../languageContent';

const MINIMUM_COUNTS = {
  books: BOOK_COUNT,
  sections: 487,
  quotes: 366,
  principles: 3,
  'glossary entries': 30,
  misattributions: 12,
  'daily prompts': 60,
  'quotes from this book': 12,
  'quotes with this theme': 10,
  'curated quotes': 15,
  exercises: 7,
  'reflection prompts': 7,
};

function checkCount(
  { file, id, field }: Omit<Fault, 'message'>,
  label: keyof typeof MINIMUM_COUNTS,
  items: unknown[],
): Fault[] {
  const minimumCount = MINIMUM_COUNTS[label];
  const message = `found ${items.length} ${label}, expected at least ${minimumCount}`;
  return items.length >= minimumCount ? [] : [{ file, id, field, message }];
}

function checkCollectionSizes(content: LanguageContent): Fault[] {
  const { language, books, sections, quotes, principles, glossary, misattributions } = content;
  return [
    ...checkCount({ file: `${language}/books.json` }, 'books', books),
    ...checkCount({ file: `${language}/sections` }, 'sections', sections),
    ...checkCount({ file: `${language}/quotes` }, 'quotes', quotes),
    ...checkCount({ file: `${language}/principles.json` }, 'principles', principles),
    ...checkCount({ file: `${language}/glossary.json` }, 'glossary entries', glossary),
    ...checkCount({ file: `${language}/misattributions.json` }, 'misattributions', misattributions),
  ];
}

function checkQuoteCoverage({ books, themes, quotes }: LanguageContent): Fault[] {
  return [
    ...books.flatMap((book) => {
      const bookQuotes = quotes.filter(({ bookId }) => bookId === book.id);
      return checkCount(book, 'quotes from this book', bookQuotes);
    }),
    ...themes.flatMap((theme) => {
      const themeQuotes = quotes.filter(({ themeIds }) => themeIds.includes(theme.id));
      return checkCount(theme, 'quotes with this theme', themeQuotes);
    }),
  ];
}

export function checkMinimumCounts(content: LanguageContent): Fault[] {
  const { file: promptsFile, morning, evening } = content.prompts;
  return [
    ...checkCollectionSizes(content),
    ...checkQuoteCoverage(content),
    ...checkCount({ file: promptsFile, field: 'morning' }, 'daily prompts', morning),
    ...checkCount({ file: promptsFile, field: 'evening' }, 'daily prompts', evening),
    ...content.principles.flatMap(({ file, id, quoteIds, exercises, prompts }) => [
      ...checkCount({ file, id, field: 'quoteIds' }, 'curated quotes', quoteIds),
      ...checkCount({ file, id, field: 'exercises' }, 'exercises', exercises),
      ...checkCount({ file, id, field: 'prompts' }, 'reflection prompts', prompts),
    ]),
  ];
}
