import { addCalendarDays, type CalendarDate } from '@portico/core';
import { sql } from 'drizzle-orm';

import { cacheStatements } from './database';
import type { LocalStore } from './LocalStore';

// Walks back one date at a time. The first row is the starting point and is not counted.
const getStreakStatement = cacheStatements((database) =>
  database
    .select({ dayCount: sql<number>`count(*) - 1` })
    .from(
      sql`(
        with recursive streak(day) as (
          select ${sql.placeholder('lastDate')}
          union all
          select date(day, '-1 day') from streak
          where exists (select 1 from journal_entries where date = day)
             or exists (select 1 from check_ins where state = 'done' and date = day)
        )
        select day from streak
      )`,
    )
    .prepare(),
);

function countActiveDaysUntil(store: LocalStore, lastDate: CalendarDate): number {
  return getStreakStatement(store.database).get({ lastDate })?.dayCount ?? 0;
}

/** Counts consecutive dates with an entry or a check-in. An inactive `today` does not end the streak. */
export function countPracticeStreakDays(store: LocalStore, today: CalendarDate): number {
  return (
    countActiveDaysUntil(store, today) || countActiveDaysUntil(store, addCalendarDays(today, -1))
  );
}
