import { describe, expect, it } from 'vitest';

import { insertCheckIn, insertHabit } from '../../test/builders/habit';
import { insertJournalEntry } from '../../test/builders/journalEntry';
import { createTestStore } from '../../test/database';
import { countPracticeStreakDays } from './practiceStreakRepository';

describe('countPracticeStreakDays', () => {
  it.each([
    ['there is no activity', [], [], 0],
    ['today is still inactive', ['2027-01-06', '2027-01-07'], [], 2],
    ['entries and check-ins alternate', ['2027-01-06', '2027-01-08'], ['2027-01-07'], 3],
    ['yesterday is inactive', ['2027-01-06', '2027-01-08'], [], 1],
  ])('counts the streak when %s', (_description, entryDates, checkInDates, expectedDayCount) => {
    const store = createTestStore();
    const habitId = insertHabit(store);
    entryDates.forEach((date) => insertJournalEntry(store, { date }));
    checkInDates.forEach((date) => insertCheckIn(store, habitId, date));

    expect(countPracticeStreakDays(store, '2027-01-08')).toBe(expectedDayCount);
  });
});
