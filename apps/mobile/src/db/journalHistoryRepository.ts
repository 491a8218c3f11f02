import {
  addCalendarMonths,
  type CalendarDate,
  type DailyEntryType,
  deriveDailyEntryId,
  getCalendarYear,
  type JournalEntryData,
  listWeekDates,
} from '@portico/core';
import { and, count, desc, gte, lt, sql } from 'drizzle-orm';

import { cacheStatements } from './database';
import type { JournalEntry } from './journalRepository';
import type { LocalStore } from './LocalStore';
import { getRecordData } from './recordRepository';
import { journalEntries } from './schema/journal';

const MAX_ANNIVERSARY_COUNT = 5;

const getStatements = cacheStatements((database) => ({
  countByDate: database
    .select({ date: journalEntries.date, entryCount: count() })
    .from(journalEntries)
    .where(
      and(
        gte(journalEntries.date, sql.placeholder('startDate')),
        lt(journalEntries.date, sql.placeholder('endDate')),
      ),
    )
    .groupBy(journalEntries.date)
    .prepare(),
  // One index lookup per year, from the previous year back to the year of the oldest entry.
  selectAnniversaries: database
    .select()
    .from(journalEntries)
    .where(
      sql`${journalEntries.rowId} in (
        with recursive years(year) as (
          select ${sql.placeholder('year')} - 1
          union all
          select year - 1 from years where year > cast((select min(date) from journal_entries) as integer)
        )
        select (
          select row_id from journal_entries
          where date = printf('%04d-%s', year, ${sql.placeholder('monthDay')})
          order by created_at limit 1
        ) from years
      )`,
    )
    .orderBy(desc(journalEntries.date))
    .limit(MAX_ANNIVERSARY_COUNT)
    .prepare(),
}));

/** Returns the entry count of each date of the month that has entries. */
export function countEntriesByDate(
  store: LocalStore,
  monthStart: CalendarDate,
): Record<CalendarDate, number> {
  const rows = getStatements(store.database).countByDate.all({
    startDate: monthStart,
    endDate: addCalendarMonths(monthStart, 1),
  });
  return Object.fromEntries(rows.map(({ date, entryCount }) => [date, entryCount]));
}

/** Returns the first entry written on the month and day of `today` in each earlier year. */
export function listAnniversaryEntries(store: LocalStore, today: CalendarDate): JournalEntry[] {
  return getStatements(store.database).selectAnniversaries.all({
    year: getCalendarYear(today),
    monthDay: today.slice(5),
  });
}

export function getDailyEntry(
  store: LocalStore,
  type: DailyEntryType,
  date: CalendarDate,
): JournalEntryData | null {
  return getRecordData(store, 'journalEntry', deriveDailyEntryId(type, date));
}

export type ReviewDay = { date: CalendarDate } & Record<DailyEntryType, JournalEntryData | null>;

export function listReviewDays(store: LocalStore, weekStart: CalendarDate): ReviewDay[] {
  return listWeekDates(weekStart).map((date) => ({
    date,
    morning: getDailyEntry(store, 'morning', date),
    evening: getDailyEntry(store, 'evening', date),
  }));
}
