const SEPARATORS = ['\n', ' '];

/** Ends a part after the last line break, or else space, in the second half of `codePoints`. */
function findPartLength(codePoints: readonly string[]): number {
  const lengths = SEPARATORS.map((separator) => codePoints.lastIndexOf(separator) + 1);
  return lengths.find((length) => length > codePoints.length / 2) ?? codePoints.length;
}

/** Returns parts of at most `maxLength` code points whose concatenation is `text`. */
export function splitText(text: string, maxLength: number): string[] {
  if (text.length <= maxLength) {
    return [text];
  }
  const codePoints = Array.from(text);
  const parts = [];
  let start = 0;
  while (codePoints.length - start > maxLength) {
    const end = start + findPartLength(codePoints.slice(start, start + maxLength));
    parts.push(codePoints.slice(start, end).join(''));
    start = end;
  }
  return [...parts, codePoints.slice(start).join('')];
}
