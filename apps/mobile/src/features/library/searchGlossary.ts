import type { GlossaryEntry } from '@portico/content';
import { findTermIndex, foldText } from '@portico/core';
import sortBy from 'lodash/sortBy';

function containsAllTerms(text: string, terms: readonly string[]): boolean {
  const foldedText = foldText(text);
  return terms.every((term) => findTermIndex(foldedText, term) !== -1);
}

/** Returns the entries that contain all folded `terms`: matches by name first, then alphabetically. */
export function searchGlossary(
  entries: readonly GlossaryEntry[],
  terms: readonly string[],
): GlossaryEntry[] {
  return sortBy(
    entries.filter(({ name, definition }) => containsAllTerms(`${name} ${definition}`, terms)),
    ({ name }) => (containsAllTerms(name, terms) ? 0 : 1),
    ({ name }) => foldText(name),
  );
}
