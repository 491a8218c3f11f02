import { calendarDateSchema, DAILY_ENTRY_TYPES, type PlannedReminder } from '@portico/core';
import type { TFunction } from 'i18next';
import * as z from 'zod';

import type { LocalNotification, NotificationLabels } from '../../platform/notificationScheduler';

/** The payload returns through the operating system, possibly from an earlier release of the app. */
export const reminderPayloadSchema = z.union([
  z.object({ entryType: z.enum(DAILY_ENTRY_TYPES) }),
  z.object({ habitId: z.string(), date: calendarDateSchema }),
]);

export function getNotificationLabels(t: TFunction): NotificationLabels {
  return { channelName: t('reminders.channel'), doneAction: t('reminders.doneAction') };
}

export function toLocalNotification(reminder: PlannedReminder, t: TFunction): LocalNotification {
  const { id, date, time } = reminder;
  const notification = {
    id,
    date,
    time,
    body: t(`reminders.bodies.${reminder.kind}`),
    hasDoneAction: false,
  };
  switch (reminder.kind) {
    case 'morning':
    case 'evening':
      return {
        ...notification,
        title: t(`journal.types.${reminder.kind}`),
        payload: { entryType: reminder.kind },
      };
    case 'habit':
    case 'followUp':
      return {
        ...notification,
        title: reminder.habit.name,
        hasDoneAction: true,
        payload: { habitId: reminder.habit.id, date: reminder.date },
      };
    case 'renewal':
      return { ...notification, title: t('common.appName'), payload: {} };
  }
}
