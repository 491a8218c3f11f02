import { describe, expect, it } from 'vitest';

import { insertJournalEntry } from '../../test/builders/journalEntry';
import { createTestStore } from '../../test/database';
import { countEntriesByDate, listAnniversaryEntries } from './journalHistoryRepository';
import type { LocalStore } from './LocalStore';

function createStoreWithEntries(dates: string[]): LocalStore {
  const store = createTestStore();
  dates.forEach((date) => insertJournalEntry(store, { date }));
  return store;
}

describe('journal history', () => {
  it('counts only the entries inside the month', () => {
    const store = createStoreWithEntries([
      '2026-11-30',
      '2026-12-01',
      '2026-12-31',
      '2026-12-31',
      '2027-01-01',
    ]);

    expect(countEntriesByDate(store, '2026-12-01')).toEqual({ '2026-12-01': 1, '2026-12-31': 2 });
  });

  it('lists one anniversary entry per earlier year, newest first', () => {
    const store = createStoreWithEntries([
      '1951-01-08',
      '2026-01-08',
      '2026-01-08',
      '2026-01-09',
      '2027-01-08',
    ]);

    expect(listAnniversaryEntries(store, '2027-01-08').map((entry) => entry.date)).toEqual([
      '2026-01-08',
      '1951-01-08',
    ]);
  });
});
