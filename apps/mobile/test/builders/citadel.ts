import { addCalendarDays, POINTS_PER_RECORD } from '@portico/core';
import times from 'lodash/times';

import type { LocalStore } from '../../src/db/LocalStore';
import { insertJournalEntry } from './journalEntry';

/** Inserts one entry per date, back from 2027-01-07, until they earn `points`, a multiple of 5. */
export function insertEntriesForPoints(store: LocalStore, points: number): void {
  times(points / POINTS_PER_RECORD.journalEntry, (index) =>
    insertJournalEntry(store, { date: addCalendarDays('2027-01-07', -index) }),
  );
}
