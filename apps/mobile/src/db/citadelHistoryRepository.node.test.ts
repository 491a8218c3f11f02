import {
  addCalendarDays,
  calculateActivityPoints,
  type CalendarDate,
  toLocalDateTime,
} from '@portico/core';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { insertCheckIn, insertHabit } from '../../test/builders/habit';
import { insertJournalEntry } from '../../test/builders/journalEntry';
import { createTestStore } from '../../test/database';
import {
  HISTORY_PAGE_DAY_COUNT,
  type HistoryDay,
  listCitadelHistory,
} from './citadelHistoryRepository';
import { getCitadel } from './citadelRepository';
import type { LocalStore } from './LocalStore';
import { saveRecord } from './recordRepository';

const DATES = times(40, (index) => addCalendarDays('2027-01-08', -3 * index));

let store: LocalStore;

beforeEach(() => {
  store = createTestStore();
});

afterEach(() => {
  vi.unstubAllEnvs();
});

/** Gives each of `DATES` a different combination of sources. */
function insertInterleavedRecords(): void {
  const habitId = insertHabit(store);
  DATES.forEach((date, index) => {
    times(index % 4, () => insertJournalEntry(store, { date }));
    if (index % 3 === 0) {
      insertCheckIn(store, habitId, date);
    }
    if (index % 4 === 0) {
      saveRecord(store, 'completion', `book:${index / 4 + 1}`, {
        finishedAt: toLocalDateTime(date).getTime(),
      });
    }
  });
}

function listAllDays(maxDate?: CalendarDate): HistoryDay[] {
  const { days, nextCursor } = listCitadelHistory(store, maxDate);
  return nextCursor === null ? days : [...days, ...listAllDays(nextCursor)];
}

describe('listCitadelHistory', () => {
  it('limits a page to HISTORY_PAGE_DAY_COUNT dates', () => {
    insertInterleavedRecords();

    expect(listCitadelHistory(store).days).toHaveLength(HISTORY_PAGE_DAY_COUNT);
  });

  it('returns each date once across pages, newest first', () => {
    insertInterleavedRecords();

    expect(listAllDays().map(({ date }) => date)).toEqual(DATES);
  });

  it('returns activities whose points sum to the citadel total', () => {
    insertInterleavedRecords();

    const activities = listAllDays().flatMap((day) => day.activities);

    expect(sumBy(activities, calculateActivityPoints)).toBe(getCitadel(store).points);
  });

  it('dates a completion in the device time zone', () => {
    vi.stubEnv('TZ', 'America/Sao_Paulo');
    saveRecord(store, 'completion', 'book:1', { finishedAt: Date.parse('2027-01-08T01:00Z') });

    expect(listCitadelHistory(store).days).toMatchObject([{ date: '2027-01-07' }]);
  });
});
