import * as z from 'zod';

import type { TimeOfDay } from '../dates';
import { habitDataSchema } from '../records';

/** The issue messages of `habitFormSchema`. */
export const HABIT_ERROR_CODES = [
  'nameRequired',
  'nameTooLong',
  'daysRequired',
  'followUpTooEarly',
] as const;

/** A follow-up without a reminder is valid. */
export const habitFormSchema = habitDataSchema
  .pick({ days: true, reminderTime: true, followUpTime: true })
  .extend({ name: z.string().trim().pipe(habitDataSchema.shape.name) })
  .refine(
    ({ reminderTime, followUpTime }) =>
      reminderTime === null || followUpTime === null || followUpTime > reminderTime,
    { path: ['followUpTime'], message: 'followUpTooEarly' },
  );
export type HabitFormValues = z.infer<typeof habitFormSchema>;

/** Returns an evening time that is later than `reminderTime`, if the date has one. */
export function suggestFollowUpTime(reminderTime: TimeOfDay | null): TimeOfDay {
  const laterTime = ['21:00', '22:00', '23:00'].find((time) => time > (reminderTime ?? '00:00'));
  return laterTime ?? '23:59';
}
