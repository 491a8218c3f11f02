import { findTermIndex, foldText } from './matching';

const LEADING_CONTEXT_LENGTH = 40;

function findExcerptStart(text: string, terms: readonly string[]): number {
  if (terms.length === 0) {
    return 0;
  }
  const foldedText = foldText(text);
  const matchIndexes = terms
    .map((term) => findTermIndex(foldedText, term))
    .filter((index) => index !== -1);
  const matchIndex = Math.min(...matchIndexes);
  if (matchIndexes.length === 0 || matchIndex <= LEADING_CONTEXT_LENGTH) {
    return 0;
  }
  const spaceIndex = text.indexOf(' ', matchIndex - LEADING_CONTEXT_LENGTH);
  return spaceIndex === -1 ? matchIndex : Math.min(spaceIndex + 1, matchIndex);
}

/**
 * Returns at most `maxLength` characters of `text` as one line, starting shortly before the first
 * match of the folded `terms`. An ellipsis marks each truncated end.
 */
export function createExcerpt(text: string, terms: readonly string[], maxLength: number): string {
  const normalizedText = text.normalize('NFC');
  const start = findExcerptStart(normalizedText, terms);
  const isTruncated = start + maxLength < normalizedText.length;
  const line = normalizedText.slice(start, start + maxLength).replace(/\s+/g, ' ');
  const excerpt = isTruncated ? `${line.replace(/ \S*$|[\ud800-\udbff]$/, '')}…` : line;
  return start > 0 ? `…${excerpt.trim()}` : excerpt.trim();
}
