import { createFault, type Fault } from '../fault';
import type { LanguageContent } from '../languageContent';
import { listTextFields } from '../textFields';

function countWords(text: string): number {
  return text.match(/\S+/g)?.length ?? 0;
}

export function checkWordLimits(content: LanguageContent): Fault[] {
  return listTextFields(content).flatMap(({ location, field, text, wordLimits }) => {
    if (!wordLimits) {
      return [];
    }
    const { min, max } = wordLimits;
    const wordCount = countWords(text);
    return wordCount >= min && wordCount <= max
      ? []
      : [createFault(location, field, `has ${wordCount} words, expected ${min} to ${max}`)];
  });
}
