import { describe, expect, it } from 'vitest';

import { buildSpeechParagraphs, convertToAscii, prepareSpeechText } from './speechText';

describe('convertToAscii', () => {
  it.each([
    ['a curly apostrophe', 'the emperor’s cup', "the emperor's cup"],
    ['curly quotation marks', '“Equanimity”', '"Equanimity"'],
    ['a diacritic', 'naïve', 'naive'],
    ['an em dash', 'three acts—no more', 'three acts, no more'],
    ['a numeric range', '161–180', '161 to 180'],
    ['an ellipsis', 'later…', 'later...'],
  ])('converts %s', (_, text, expectedText) => {
    expect(convertToAscii(text)).toBe(expectedText);
  });

  it('rejects a character with no ASCII equivalent', () => {
    expect(() => convertToAscii('the word λόγος')).toThrow('Character "λ"');
  });
});

describe('prepareSpeechText', () => {
  it('converts English text to ASCII', () => {
    expect(prepareSpeechText('Fronto’s pupil', 'en')).toBe("Fronto's pupil");
  });

  it('respells the infinitive "read"', () => {
    expect(prepareSpeechText('To read closely', 'en')).toBe('To reed closely');
  });

  it('preserves the past tense "read"', () => {
    expect(prepareSpeechText('He read a book', 'en')).toBe('He read a book');
  });

  it('preserves Spanish diacritics and punctuation', () => {
    expect(prepareSpeechText('¿Y Frontón?', 'es')).toBe('¿Y Frontón?');
  });

  it.each([
    ['es', 'En 161 d. C. llegó', 'En 161 después de Cristo llegó'],
    ['es', 'En 44 a. C. murió', 'En 44 antes de Cristo murió'],
    ['pt', 'Em 161 d.C. chegou', 'Em 161 depois de Cristo chegou'],
    ['pt', 'Em 44 a.C. morreu', 'Em 44 antes de Cristo morreu'],
  ] as const)('expands the %s era abbreviation in "%s"', (language, text, expectedText) => {
    expect(prepareSpeechText(text, language)).toBe(expectedText);
  });

  it('respells every occurrence of a name', () => {
    expect(prepareSpeechText('Pertinax, Pertinax', 'pt')).toBe('Pértinax, Pértinax');
  });

  it('does not respell the prefix of a longer word', () => {
    expect(prepareSpeechText('Verona', 'pt')).toBe('Verona');
  });

  it('does not apply the respellings of another language', () => {
    expect(prepareSpeechText('Vero', 'es')).toBe('Vero');
  });
});

describe('buildSpeechParagraphs', () => {
  const episode = { number: 7, title: 'Meio império', transcript: 'Marco.\n\nLúcio Vero.' };

  it('starts with the localized episode number and title', () => {
    expect(buildSpeechParagraphs(episode, 'pt')[0]).toBe('Pórtico. Episódio 7: Meio império');
  });

  it('returns the prepared transcript paragraphs after the announcement', () => {
    expect(buildSpeechParagraphs(episode, 'pt').slice(1)).toEqual(['Marco.', 'Lúcio Véro.']);
  });
});
