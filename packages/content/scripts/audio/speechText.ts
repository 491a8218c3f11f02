import type { Language } from '@portico/core';

import { splitParagraphs } from '../../src/paragraphs';
import type { Episode } from '../../src/schemas';

const ANNOUNCEMENT_PREFIXES: Record<Language, string> = {
  en: 'Portico. Episode',
  es: 'Pórtico. Episodio',
  pt: 'Pórtico. Episódio',
};

type Replacement = [pattern: RegExp, spokenText: string];

// Abbreviations and respellings. English names are in festivalVoice.scm.
const REPLACEMENTS: Record<Language, Replacement[]> = {
  en: [
    // Festival's part-of-speech tagger selects the wrong homograph in these phrases.
    [/\b(to|could|would) read\b/gi, '$1 reed'],
    [/\bI use\b/g, 'I yooz'],
  ],
  es: [
    [/\ba\.\s?C\./g, 'antes de Cristo'],
    [/\bd\.\s?C\./g, 'después de Cristo'],
  ],
  pt: [
    [/\ba\.\s?C\./g, 'antes de Cristo'],
    [/\bd\.\s?C\./g, 'depois de Cristo'],
    [/\bAquileia\b/g, 'Aquiléia'],
    [/\bPertinax\b/g, 'Pértinax'],
    [/\bVero\b/g, 'Véro'],
    [/\bde molho\b/g, 'de môlho'],
    [/água revolta\b/g, 'água revôlta'],
  ],
};

/** Festival spells out, letter by letter, any word that contains a non-ASCII character. */
export function convertToAscii(text: string): string {
  const asciiText = text
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/(?<=\d)–(?=\d)/g, ' to ')
    .replace(/\s*[–—]\s*/g, ', ');

  const unsupportedCharacter = /\P{ASCII}/u.exec(asciiText)?.[0];
  if (unsupportedCharacter !== undefined) {
    throw new Error(`Character "${unsupportedCharacter}" has no ASCII equivalent in text: ${text}`);
  }
  return asciiText;
}

export function prepareSpeechText(text: string, language: Language): string {
  let speechText = text;
  for (const [pattern, spokenText] of REPLACEMENTS[language]) {
    speechText = speechText.replace(pattern, spokenText);
  }
  return language === 'en' ? convertToAscii(speechText) : speechText;
}

/** Returns the synthesizer input: an announcement of the episode, then its transcript. */
export function buildSpeechParagraphs(
  episode: Pick<Episode, 'number' | 'title' | 'transcript'>,
  language: Language,
): string[] {
  const announcement = `${ANNOUNCEMENT_PREFIXES[language]} ${episode.number}: ${episode.title}`;
  return [announcement, ...splitParagraphs(episode.transcript)].map((paragraph) =>
    prepareSpeechText(paragraph, language),
  );
}
