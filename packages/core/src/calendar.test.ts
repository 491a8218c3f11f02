import { describe, expect, it } from 'vitest';

import { addCalendarMonths, getWeekStart, listMonthWeeks } from './calendar';

describe('calendar', () => {
  it('adds months across a year boundary', () => {
    expect(addCalendarMonths('2027-01-01', -1)).toBe('2026-12-01');
  });

  it.each([
    [0, '2027-01-10'],
    [1, '2027-01-04'],
  ])('starts the week of a Sunday with firstWeekday %i on %s', (firstWeekday, expectedDate) => {
    expect(getWeekStart('2027-01-10', firstWeekday)).toBe(expectedDate);
  });

  it('pads the first week up to the first date of the month', () => {
    expect(listMonthWeeks('2027-01-01', 1)[0]).toEqual([
      null,
      null,
      null,
      null,
      '2027-01-01',
      '2027-01-02',
      '2027-01-03',
    ]);
  });

  it('includes 29 February in a leap year', () => {
    expect(listMonthWeeks('2028-02-01', 0).flat().filter(Boolean)).toHaveLength(29);
  });
});
