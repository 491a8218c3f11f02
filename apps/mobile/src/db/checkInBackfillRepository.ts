import {
  addCalendarDays,
  type CalendarDate,
  type HabitSchedule,
  listHabitPeriods,
} from '@portico/core';
import { and, eq, gte, like, lt, lte, sql } from 'drizzle-orm';

import { cacheStatements } from './database';
import type { LocalStore } from './LocalStore';
import { backfillCheckpoints, checkIns, habits } from './schema/habits';

// Bounds the rows that a wrong clock or a wrong imported start date can cause.
const MAX_BACKFILL_DAY_COUNT = 3660;

interface PendingHabit {
  habitId: string;
  schedules: HabitSchedule[];
  nextDate: CalendarDate;
}

const getStatements = cacheStatements((database) => {
  const habitId = sql.placeholder('habitId');
  const today = sql.placeholder('today');
  const fromDate = sql.placeholder('fromDate');
  const toDate = sql.placeholder('toDate');
  // A checkpoint after `today` is ignored: the clock has moved back, so the habit is rescanned.
  const isValidCheckpoint = and(
    eq(backfillCheckpoints.habitId, habits.id),
    lte(backfillCheckpoints.nextDate, today),
  );
  const nextDate = sql<CalendarDate>`coalesce(${backfillCheckpoints.nextDate}, '0000-01-01')`;
  return {
    selectPendingHabit: database
      .select({ habitId: habits.id, schedules: habits.schedules, nextDate })
      .from(habits)
      .leftJoin(backfillCheckpoints, isValidCheckpoint)
      .where(lt(nextDate, today))
      .limit(1)
      .prepare(),
    upsertCheckpoint: database
      .insert(backfillCheckpoints)
      .values({ habitId, nextDate: sql.placeholder('nextDate') })
      .onConflictDoUpdate({
        target: backfillCheckpoints.habitId,
        set: { nextDate: sql`excluded.next_date` },
      })
      .prepare(),
    // These rows stay on the device, so they need no UUIDv5, which would cost a SHA-1 in JavaScript
    // and a random index page each. A trigger deletes the row when its date gets a `done` check-in.
    insertMissed: database
      .insert(checkIns)
      .select(
        sql`with recursive period(day) as (
            select max(${fromDate}, ${sql.placeholder('nextDate')}, ${sql.placeholder('minDate')})
            union all
            select date(day, '+1 day') from period where day < ${toDate}
          )
          select 'missed:' || ${habitId} || ':' || day, ${sql.placeholder('updatedAt')},
            ${habitId}, day, 'missed'
          from period
          where day <= ${toDate}
            and cast(strftime('%w', day) as integer)
              in (select value from json_each(${sql.placeholder('daysJson')}))
            and not exists (
              select 1 from check_ins where habit_id = ${habitId} and state = 'done' and date = day
            )`,
      )
      .prepare(),
    deleteMissed: database
      .delete(checkIns)
      .where(
        and(
          eq(checkIns.habitId, habitId),
          eq(checkIns.state, 'missed'),
          gte(checkIns.date, fromDate),
          like(checkIns.id, 'missed:%'),
        ),
      )
      .prepare(),
  };
});

function backfillHabit(store: LocalStore, habit: PendingHabit, today: CalendarDate): void {
  const { deleteMissed, insertMissed, upsertCheckpoint } = getStatements(store.database);
  const { habitId, schedules, nextDate } = habit;
  deleteMissed.run({ habitId, fromDate: nextDate });
  for (const period of listHabitPeriods(schedules, addCalendarDays(today, -1))) {
    if (period.toDate >= nextDate) {
      insertMissed.run({
        habitId,
        nextDate,
        minDate: addCalendarDays(today, -MAX_BACKFILL_DAY_COUNT),
        fromDate: period.fromDate,
        toDate: period.toDate,
        daysJson: JSON.stringify(period.days),
        updatedAt: Date.now(),
      });
    }
  }
  upsertCheckpoint.run({ habitId, nextDate: today });
}

/**
 * Backfills at most one habit, to keep the transaction short. Once it returns `isComplete`, exactly
 * the scheduled dates before `today` that are not done have a `missed` check-in.
 *
 * `missed` rows have no record version, so they are never pushed and never replace a pending undo.
 * They publish no change topic either: every query derives its result from `done` check-ins.
 */
export function backfillMissedCheckIns(
  store: LocalStore,
  today: CalendarDate,
): { isComplete: boolean } {
  const habit = getStatements(store.database).selectPendingHabit.get({ today });
  if (habit) {
    store.runTransaction([], () => backfillHabit(store, habit, today));
  }
  return { isComplete: !habit };
}
