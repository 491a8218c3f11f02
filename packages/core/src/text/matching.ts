/** A half-open range of UTF-16 offsets. */
export interface TextRange {
  start: number;
  end: number;
}

const ACCENTED_LETTER_PATTERN = /[\u00c0-\u024f\u1e00-\u1eff]/g;
const WORD_PATTERN = /[\p{L}\p{N}]+(?:'[\p{L}\p{N}]+)*/gu;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;

/**
 * Lower-cases `text`, removes Latin accents and straightens apostrophes. The result has the same
 * length as `text`, so an offset in one is valid in the other.
 */
export function foldText(text: string): string {
  return text
    .replace(ACCENTED_LETTER_PATTERN, (letter) => letter.normalize('NFD').charAt(0))
    .replace(/’/g, "'")
    .toLowerCase();
}

/** Returns the folded words of `query`, without punctuation. */
export function extractSearchWords(query: string): string[] {
  return foldText(query.normalize('NFC')).match(WORD_PATTERN) ?? [];
}

/** Returns the runs of punctuation, symbols and emoji in `query`. */
export function extractSearchSymbols(query: string): string[] {
  return (
    foldText(query.normalize('NFC'))
      .replace(WORD_PATTERN, ' ')
      .match(/[^\s']+/g) ?? []
  );
}

/** Returns the first offset from `fromIndex` at which `term` occurs outside the middle of a word, or -1. */
export function findTermIndex(foldedText: string, term: string, fromIndex = 0): number {
  let index = foldedText.indexOf(term, fromIndex);
  while (
    index > 0 &&
    WORD_CHARACTER_PATTERN.test(foldedText.charAt(index - 1)) &&
    WORD_CHARACTER_PATTERN.test(term.charAt(0))
  ) {
    index = foldedText.indexOf(term, index + 1);
  }
  return index;
}

export function containsAllTerms(foldedText: string, terms: readonly string[]): boolean {
  return terms.every((term) => findTermIndex(foldedText, term) !== -1);
}

/** Returns the sorted, non-overlapping ranges of `text` that match one of the folded `terms`. */
export function findMatchRanges(text: string, terms: readonly string[]): TextRange[] {
  const foldedText = foldText(text);
  const ranges: TextRange[] = [];
  for (const term of terms) {
    let start = findTermIndex(foldedText, term);
    while (start !== -1) {
      ranges.push({ start, end: start + term.length });
      start = findTermIndex(foldedText, term, start + term.length);
    }
  }
  return mergeRanges(ranges);
}

function mergeRanges(ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const range of ranges.sort((first, second) => first.start - second.start)) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && range.start <= previousRange.end) {
      previousRange.end = Math.max(previousRange.end, range.end);
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges;
}
