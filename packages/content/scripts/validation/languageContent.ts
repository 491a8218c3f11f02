import { BOOK_COUNT, type Language } from '@portico/core';
import type * as z from 'zod';

import { type ContentFiles, contentFilesSchema, episodeSchema } from '../../src/schemas';
import type { Fault } from './fault';
import { parseDataFile } from './parseDataFile';
import type { DataFiles } from './readDataFiles';

export type Located<Item> = Item & { file: string };

/** The content of one language, in which each item records the file that defines it. */
export type LanguageContent = { language: Language } & {
  [Key in keyof ContentFiles]: ContentFiles[Key] extends (infer Item)[]
    ? Located<Item>[]
    : Located<ContentFiles[Key]>;
};

interface ParsedLanguage {
  /** Undefined if there are faults: an unreadable file would make every reference to it dangle. */
  content?: LanguageContent;
  faults: Fault[];
}

const BOOK_IDS = Array.from({ length: BOOK_COUNT }, (_, index) => index + 1);

export function formatBookNumber(bookId: number): string {
  return String(bookId).padStart(2, '0');
}

function listBookFileNames(directory: string): string[] {
  return BOOK_IDS.map((bookId) => `${directory}/${formatBookNumber(bookId)}`);
}

export function parseLanguageContent(language: Language, dataFiles: DataFiles): ParsedLanguage {
  const faults: Fault[] = [];

  /** Returns the items of a file that holds one item or an array, and collects its faults. */
  function parseItems<Item>(name: string, schema: z.ZodType<Item | Item[]>): Located<Item>[] {
    const file = `${language}/${name}.json`;
    const { value = [], faults: fileFaults } = parseDataFile(file, dataFiles.get(file), schema);
    faults.push(...fileFaults);
    return (Array.isArray(value) ? value : [value]).map((item) => ({ ...item, file }));
  }

  const schemas = contentFilesSchema.shape;
  const [manifest] = parseItems('manifest', schemas.manifest);
  const [prompts] = parseItems('prompts', schemas.prompts);
  const collections = {
    books: parseItems('books', schemas.books),
    themes: parseItems('themes', schemas.themes),
    principles: parseItems('principles', schemas.principles),
    glossary: parseItems('glossary', schemas.glossary),
    misattributions: parseItems('misattributions', schemas.misattributions),
    sections: listBookFileNames('sections').flatMap((name) => parseItems(name, schemas.sections)),
    quotes: listBookFileNames('quotes').flatMap((name) => parseItems(name, schemas.quotes)),
    episodes: listBookFileNames('episodes').flatMap((name) => parseItems(name, episodeSchema)),
  };

  return manifest && prompts && faults.length === 0
    ? { content: { language, manifest, prompts, ...collections }, faults }
    : { faults };
}
