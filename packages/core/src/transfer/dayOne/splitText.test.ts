import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { splitText } from './splitText';

const MAX_LENGTH = 8;
const textArbitrary = fc.string({
  unit: fc.constantFrom('a', 'é', '😀', ' ', '\n'),
  maxLength: 60,
  size: 'max',
});

function assertForAllTexts(assertParts: (parts: string[], text: string) => void): void {
  const property = fc.property(textArbitrary, (text) => {
    assertParts(splitText(text, MAX_LENGTH), text);
  });
  fc.assert(property, { seed: 1 });
}

describe('splitText', () => {
  it('returns parts whose concatenation is the text', () => {
    assertForAllTexts((parts, text) => expect(parts.join('')).toBe(text));
  });

  it('returns no part with more than maxLength code points', () => {
    assertForAllTexts((parts) =>
      expect(parts.filter((part) => Array.from(part).length > MAX_LENGTH)).toEqual([]),
    );
  });

  it('does not split a surrogate pair', () => {
    assertForAllTexts((parts) =>
      expect(parts.filter((part) => /\p{Surrogate}/u.test(part))).toEqual([]),
    );
  });

  it('prefers a line break to a later space', () => {
    expect(splitText('abcde\nf ghi', MAX_LENGTH)).toEqual(['abcde\n', 'f ghi']);
  });

  it('keeps maxLength surrogate pairs in one part', () => {
    expect(splitText('😀'.repeat(MAX_LENGTH), MAX_LENGTH)).toHaveLength(1);
  });
});
