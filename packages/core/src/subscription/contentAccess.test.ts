import { describe, expect, it } from 'vitest';

import { canAccessContent } from './contentAccess';

describe('canAccessContent', () => {
  it.each([
    [true, { premium: false }],
    [false, { premium: true }],
    [true, { premium: true, exerciseIndex: 0 }],
    [false, { premium: true, exerciseIndex: 1 }],
  ])('returns %s for %o without premium', (expectedAccess, item) => {
    expect(canAccessContent(item, false)).toBe(expectedAccess);
  });

  it('returns true for a premium item with premium', () => {
    expect(canAccessContent({ premium: true }, true)).toBe(true);
  });
});
