import type { Language } from '@portico/core';

import { readEnglishFiles } from './files/en';
import { readSpanishFiles } from './files/es';
import { readPortugueseFiles } from './files/pt';
import {
  type Book,
  type ContentFiles,
  contentFilesSchema,
  type Episode,
  type Principle,
  type Quote,
  type QuoteTheme,
  type Section,
} from './schemas';

export interface ContentPackage extends ContentFiles {
  booksById: ReadonlyMap<number, Book>;
  sectionsById: ReadonlyMap<string, Section>;
  quotesById: ReadonlyMap<string, Quote>;
  themesById: ReadonlyMap<string, QuoteTheme>;
  principlesById: ReadonlyMap<string, Principle>;
  episodesById: ReadonlyMap<string, Episode>;
}

const FILE_READERS: Record<Language, () => unknown> = {
  en: readEnglishFiles,
  es: readSpanishFiles,
  pt: readPortugueseFiles,
};

const loadedPackages: Partial<Record<Language, ContentPackage>> = {};

function indexById<Item extends { id: unknown }>(items: Item[]): Map<Item['id'], Item> {
  return new Map(items.map((item) => [item.id, item]));
}

function parseContent(language: Language): ContentPackage {
  const files = contentFilesSchema.parse(FILE_READERS[language]());
  return {
    ...files,
    booksById: indexById(files.books),
    sectionsById: indexById(files.sections),
    quotesById: indexById(files.quotes),
    themesById: indexById(files.themes),
    principlesById: indexById(files.principles),
    episodesById: indexById(files.episodes),
  };
}

/** Validates and indexes the content of `language` on first use. Other languages stay unevaluated. */
export function loadContent(language: Language): ContentPackage {
  return (loadedPackages[language] ??= parseContent(language));
}
