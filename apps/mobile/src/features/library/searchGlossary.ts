import type { GlossaryEntry } from '@portico/content';
import { containsAllTerms, foldText } from '@portico/core';
import sortBy from 'lodash/sortBy';

/** Returns the entries that contain all folded `terms`: matches by name first, then alphabetically. */
export function searchGlossary(
  entries: readonly GlossaryEntry[],
  terms: readonly string[],
): GlossaryEntry[] {
  return sortBy(
    entries.filter(({ name, definition }) =>
      containsAllTerms(foldText(`${name} ${definition}`), terms),
    ),
    ({ name }) => (containsAllTerms(foldText(name), terms) ? 0 : 1),
    ({ name }) => foldText(name),
  );
}
