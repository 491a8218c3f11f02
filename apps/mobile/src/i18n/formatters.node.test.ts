import { describe, expect, it } from 'vitest';

import { createFormatters } from './formatters';

describe('createFormatters', () => {
  it.each([
    ['en', 'Friday, January 8, 2027'],
    ['es', 'viernes, 8 de enero de 2027'],
    ['pt', 'sexta-feira, 8 de janeiro de 2027'],
  ] as const)('formats a full date in %s', (language, expectedText) => {
    expect(createFormatters(language, true).formatDate('2027-01-08', 'full')).toBe(expectedText);
  });

  it.each([
    [true, '21:05'],
    [false, '9:05 PM'],
  ])('formats a time when uses24HourClock is %s', (uses24HourClock, expectedText) => {
    expect(createFormatters('en', uses24HourClock).formatTime('21:05')).toBe(expectedText);
  });
});
