import type { Language } from '@portico/core';

import { createFault, type Fault } from '../fault';
import type { LanguageContent } from '../languageContent';

const DEATH_THEME_ID = 'death';

// Each pattern matches a word prefix, as search does, so "deaths" and "deathbed" count.
const DEATH_PATTERNS: Record<Language, RegExp> = {
  en: /\b(death|dying)/i,
  es: /\b(muerte|morir)/i,
  pt: /\b(morte|morrer)/i,
};

/** Skips quotes with an unknown `sectionRef`, which `checkReferences` reports. */
export function checkVerbatimQuotes({ quotes, sections }: LanguageContent): Fault[] {
  return quotes.flatMap((quote) => {
    const section = sections.find(({ id }) => id === quote.sectionRef);
    return section && !section.text.includes(quote.text)
      ? [createFault(quote, 'text', `is not a verbatim excerpt of section ${section.id}`)]
      : [];
  });
}

/** A search for "death" must return only quotes of the Death theme. */
export function checkDeathTheme({ language, quotes }: LanguageContent): Fault[] {
  return quotes
    .filter(({ themeIds }) => !themeIds.includes(DEATH_THEME_ID))
    .filter(({ text, explanation }) => DEATH_PATTERNS[language].test(`${text} ${explanation}`))
    .map((quote) =>
      createFault(
        quote,
        'themeIds',
        `must include "${DEATH_THEME_ID}", because text or explanation mentions death`,
      ),
    );
}
