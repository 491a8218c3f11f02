import * as z from 'zod';

import { calendarDateSchema, timeOfDaySchema } from '../dates';
import { timestampSchema } from './values';

export const MAX_HABIT_NAME_LENGTH = 60;
export const MAX_ACTIVE_HABIT_COUNT = 20;
const MAX_SCHEDULE_COUNT = 5000;

/** 0 is Sunday and 6 is Saturday. */
const weekdaysSchema = z.array(z.int().min(0).max(6)).max(7);

/** Applies from `fromDate` until the next schedule's `fromDate`. Empty `days` means paused. */
const habitScheduleSchema = z.object({ fromDate: calendarDateSchema, days: weekdaysSchema });
export type HabitSchedule = z.infer<typeof habitScheduleSchema>;

export const habitDataSchema = z.object({
  name: z.string().max(MAX_HABIT_NAME_LENGTH, 'nameTooLong').regex(/\S/, 'nameRequired'),
  /** The selected weekdays. They are kept while the habit is paused, and apply again on resume. */
  days: weekdaysSchema.min(1, 'daysRequired'),
  schedules: z.array(habitScheduleSchema).min(1).max(MAX_SCHEDULE_COUNT),
  reminderTime: timeOfDaySchema.nullable(),
  followUpTime: timeOfDaySchema.nullable(),
  createdAt: timestampSchema,
  /** True while the habit is paused. */
  archived: z.boolean(),
});
export type HabitData = z.infer<typeof habitDataSchema>;

export const checkInDataSchema = z.object({
  habitId: z.uuid(),
  date: calendarDateSchema,
  state: z.enum(['done', 'missed']),
});
export type CheckInData = z.infer<typeof checkInDataSchema>;
