import { deriveCheckInId } from '@portico/core';
import times from 'lodash/times';
import { beforeEach, describe, expect, it } from 'vitest';

import { insertCheckIn, insertHabit } from '../../test/builders/habit';
import { insertJournalEntry } from '../../test/builders/journalEntry';
import { createTestStore } from '../../test/database';
import { getCitadel } from './citadelRepository';
import { markItemFinished, markItemUnfinished } from './completionRepository';
import { toggleExerciseDone } from './exerciseRepository';
import type { LocalStore } from './LocalStore';
import { deleteRecord, saveRecord } from './recordRepository';

const DATE = '2027-01-08';
const BOOK = { kind: 'book', id: 1 } as const;
const EXERCISE = { principleId: 'control', exerciseId: 'control-1' } as const;

let store: LocalStore;

beforeEach(() => {
  store = createTestStore();
});

describe('getCitadel', () => {
  it('returns level 1 with 0 points for an empty database', () => {
    expect(getCitadel(store)).toMatchObject({ level: 1, points: 0 });
  });

  it('scores three entries on one date as 10 points', () => {
    times(3, () => insertJournalEntry(store, { date: DATE }));

    expect(getCitadel(store).points).toBe(10);
  });

  it('applies the entry limit to each date separately', () => {
    times(3, () => insertJournalEntry(store, { date: DATE }));
    insertJournalEntry(store, { date: '2027-01-07' });

    expect(getCitadel(store).points).toBe(15);
  });

  it('excludes a deleted entry', () => {
    deleteRecord(store, 'journalEntry', insertJournalEntry(store));

    expect(getCitadel(store).points).toBe(0);
  });

  it('excludes a missed check-in', () => {
    const habitId = insertHabit(store);
    saveRecord(store, 'checkIn', deriveCheckInId(habitId, DATE), {
      habitId,
      date: DATE,
      state: 'missed',
    });

    expect(getCitadel(store).points).toBe(0);
  });

  it('counts finished books and episodes separately', () => {
    markItemFinished(store, BOOK);
    markItemFinished(store, { kind: 'episode', id: 'episode-01' });
    markItemFinished(store, { kind: 'episode', id: 'episode-02' });

    expect(getCitadel(store).recordCounts).toMatchObject({ book: 1, episode: 2 });
  });

  it('scores a book once after it is unmarked and marked again', () => {
    markItemFinished(store, BOOK);
    markItemUnfinished(store, BOOK);
    markItemFinished(store, BOOK);

    expect(getCitadel(store).points).toBe(50);
  });

  it('scores an exercise once after it is unchecked and checked again', () => {
    times(3, () => toggleExerciseDone(store, EXERCISE));

    expect(getCitadel(store).points).toBe(10);
  });

  it('scores a check-in once after it is removed and added again', () => {
    const habitId = insertHabit(store);
    insertCheckIn(store, habitId, DATE);
    deleteRecord(store, 'checkIn', deriveCheckInId(habitId, DATE));
    insertCheckIn(store, habitId, DATE);

    expect(getCitadel(store).points).toBe(2);
  });
});
