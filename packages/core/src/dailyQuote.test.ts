import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { selectDailyQuoteId } from './dailyQuote';
import { fromDayNumber } from './dates';

function buildQuoteIds(quoteCount: number): string[] {
  return Array.from({ length: quoteCount }, (_, index) => `2.${index + 1}-a`);
}

describe('selectDailyQuoteId', () => {
  it('returns every quote once before any quote repeats', () => {
    const property = fc.property(
      fc.uuid(),
      fc.integer({ min: 2, max: 500 }),
      fc.integer({ min: -1000, max: 40_000 }),
      (seedId, quoteCount, firstDayNumber) => {
        const quoteIds = buildQuoteIds(quoteCount);
        const selectedIds = quoteIds.map((_, offset) =>
          selectDailyQuoteId({ date: fromDayNumber(firstDayNumber + offset), seedId, quoteIds }),
        );
        expect(new Set(selectedIds).size).toBe(quoteCount);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 50 });
  });

  it('ignores the order of quoteIds', () => {
    const parameters = { date: '2027-01-08', seedId: 'install-1' };
    expect(selectDailyQuoteId({ ...parameters, quoteIds: buildQuoteIds(40).reverse() })).toBe(
      selectDailyQuoteId({ ...parameters, quoteIds: buildQuoteIds(40) }),
    );
  });

  it('depends on seedId', () => {
    const parameters = { date: '2027-01-08', quoteIds: buildQuoteIds(366) };
    expect(selectDailyQuoteId({ ...parameters, seedId: 'install-1' })).not.toBe(
      selectDailyQuoteId({ ...parameters, seedId: 'install-2' }),
    );
  });

  it('throws when quoteIds is empty', () => {
    expect(() => selectDailyQuoteId({ date: '2027-01-08', seedId: 'a', quoteIds: [] })).toThrow(
      RangeError,
    );
  });
});
