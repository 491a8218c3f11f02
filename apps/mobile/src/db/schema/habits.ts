import type { CheckInData, HabitSchedule } from '@portico/core';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from './recordColumns';

export const habits = sqliteTable('habits', {
  ...recordColumns,
  name: text('name').notNull(),
  days: text('days', { mode: 'json' }).$type<number[]>().notNull(),
  schedules: text('schedules', { mode: 'json' }).$type<HabitSchedule[]>().notNull(),
  reminderTime: text('reminder_time'),
  followUpTime: text('follow_up_time'),
  createdAt: integer('created_at').notNull(),
  archived: integer('archived', { mode: 'boolean' }).notNull(),
});

export const checkIns = sqliteTable(
  'check_ins',
  {
    ...recordColumns,
    habitId: text('habit_id').notNull(),
    date: text('date').notNull(),
    state: text('state').$type<CheckInData['state']>().notNull(),
  },
  (table) => [
    index('check_ins_by_habit').on(table.habitId, table.state, table.date),
    index('check_ins_by_date').on(table.state, table.date, table.habitId),
  ],
);

/**
 * A habit's `missed` check-ins are correct for every date before `nextDate`. Triggers keep this
 * true: deleting a check-in moves `nextDate` back, and a schedule change deletes the checkpoint.
 */
export const backfillCheckpoints = sqliteTable('backfill_checkpoints', {
  habitId: text('habit_id').primaryKey(),
  nextDate: text('next_date').notNull(),
});
