import {
  addCalendarDays,
  type CalendarDate,
  type TimeOfDay,
  toCalendarDate,
  toLocalDateTime,
} from '../dates';
import { type CheckInKey, type Habit, isHabitScheduledOn } from '../habits';
import { DAILY_ENTRY_TYPES, type DailyEntryType, type SettingsData } from '../records';

// Bounds a sparse schedule, which would otherwise fill the platform's limit with years of alarms.
const MAX_PLANNED_DAY_COUNT = 180;
const HABIT_REMINDER_KINDS = ['habit', 'followUp'] as const;

interface DailyReminder {
  kind: DailyEntryType;
  id: string;
  /** Null, because the reminder repeats every day. */
  date: null;
  time: TimeOfDay;
}

interface HabitReminder {
  kind: (typeof HABIT_REMINDER_KINDS)[number];
  id: string;
  date: CalendarDate;
  time: TimeOfDay;
  habit: Habit;
}

/** Asks the user to open the app, which plans the following reminders. */
interface RenewalReminder {
  kind: 'renewal';
  id: string;
  date: CalendarDate;
  time: TimeOfDay;
}

export type PlannedReminder = DailyReminder | HabitReminder | RenewalReminder;

export interface ReminderPlanInput {
  settings: Pick<SettingsData, 'morningTime' | 'eveningTime'>;
  habits: readonly Habit[];
  doneCheckIns: readonly CheckInKey[];
  now: number;
  maxPendingCount: number;
}

function deriveReminderId(kind: HabitReminder['kind'], { habitId, date }: CheckInKey): string {
  return `${kind}:${habitId}:${date}`;
}

/** Returns the ids of the reminders that `doneCheckIns` make unnecessary. */
export function listFulfilledReminderIds(doneCheckIns: readonly CheckInKey[]): string[] {
  return doneCheckIns.flatMap((checkIn) =>
    HABIT_REMINDER_KINDS.map((kind) => deriveReminderId(kind, checkIn)),
  );
}

function listRemindersOn(date: CalendarDate, habits: readonly Habit[]): HabitReminder[] {
  return habits
    .filter((habit) => !habit.archived && isHabitScheduledOn(habit.schedules, date))
    .flatMap((habit) =>
      HABIT_REMINDER_KINDS.flatMap((kind) => {
        const time = kind === 'habit' ? habit.reminderTime : habit.followUpTime;
        const id = deriveReminderId(kind, { habitId: habit.id, date });
        return time === null ? [] : [{ kind, id, date, time, habit }];
      }),
    )
    .sort((first, second) => Number(first.time > second.time) - Number(first.time < second.time));
}

function hasTimePassed({ date, time }: HabitReminder, now: number): boolean {
  return toLocalDateTime(date, time).getTime() <= now;
}

/** Returns today's habit reminders whose time has passed without a check-in. */
export function listOverdueReminders({
  habits,
  doneCheckIns,
  now,
}: ReminderPlanInput): PlannedReminder[] {
  const fulfilledIds = new Set(listFulfilledReminderIds(doneCheckIns));
  return listRemindersOn(toCalendarDate(now), habits).filter(
    (reminder) => hasTimePassed(reminder, now) && !fulfilledIds.has(reminder.id),
  );
}

function listUpcomingReminders(
  { habits, doneCheckIns, now }: ReminderPlanInput,
  maxCount: number,
): HabitReminder[] {
  const today = toCalendarDate(now);
  const fulfilledIds = new Set(listFulfilledReminderIds(doneCheckIns));
  const remindedHabits = habits.filter((habit) => habit.reminderTime ?? habit.followUpTime);
  const reminders: HabitReminder[] = [];
  for (let offset = 0; offset < MAX_PLANNED_DAY_COUNT && reminders.length < maxCount; offset += 1) {
    for (const reminder of listRemindersOn(addCalendarDays(today, offset), remindedHabits)) {
      const isUpcoming = offset > 0 || !hasTimePassed(reminder, now);
      if (isUpcoming && !fulfilledIds.has(reminder.id)) {
        reminders.push(reminder);
      }
    }
  }
  return reminders.slice(0, maxCount);
}

/**
 * Returns at most `maxPendingCount` reminders: the repeating ones, then the habit ones, soonest
 * first. A habit's schedule has no end, so the last position holds the renewal reminder.
 */
export function planReminders(input: ReminderPlanInput): PlannedReminder[] {
  const dailyReminders = DAILY_ENTRY_TYPES.flatMap((kind): DailyReminder[] => {
    const time = input.settings[`${kind}Time`];
    return time === null ? [] : [{ kind, id: kind, date: null, time }];
  });
  const habitReminders = listUpcomingReminders(
    input,
    input.maxPendingCount - dailyReminders.length,
  );
  const lastReminder = habitReminders.pop();
  if (!lastReminder) {
    return dailyReminders;
  }
  return [
    ...dailyReminders,
    ...habitReminders,
    { kind: 'renewal', id: 'renewal', date: lastReminder.date, time: lastReminder.time },
  ];
}
