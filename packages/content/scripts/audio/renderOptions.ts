import { parseArgs } from 'node:util';

import { BOOK_COUNT, bookIdSchema, type Language, LANGUAGES, languageSchema } from '@portico/core';

export interface EpisodeKey {
  language: Language;
  episodeNumber: number;
}

export interface RenderOptions {
  episodeKeys: EpisodeKey[];
  measureOnly: boolean;
}

// Each book has one episode, with the same number.
const EPISODE_NUMBERS = Array.from({ length: BOOK_COUNT }, (_, index) => index + 1);

function parseLanguage(value: string): Language {
  const result = languageSchema.safeParse(value);
  if (!result.success) {
    throw new Error(`--language "${value}" must be one of ${LANGUAGES.join(', ')}`);
  }
  return result.data;
}

function parseEpisodeNumber(value: string): number {
  const result = bookIdSchema.safeParse(Number(value));
  if (!result.success) {
    throw new Error(`--episode "${value}" must be an integer from 1 to ${BOOK_COUNT}`);
  }
  return result.data;
}

/** Parses `[--language <code>] [--episode <number>] [--measure-only]`. An omitted filter selects all. */
export function parseRenderOptions(args: string[]): RenderOptions {
  const { values } = parseArgs({
    args,
    options: {
      language: { type: 'string' },
      episode: { type: 'string' },
      'measure-only': { type: 'boolean', default: false },
    },
  });
  const languages = values.language === undefined ? LANGUAGES : [parseLanguage(values.language)];
  const episodeNumbers =
    values.episode === undefined ? EPISODE_NUMBERS : [parseEpisodeNumber(values.episode)];

  return {
    episodeKeys: languages.flatMap((language) =>
      episodeNumbers.map((episodeNumber) => ({ language, episodeNumber })),
    ),
    measureOnly: values['measure-only'],
  };
}
