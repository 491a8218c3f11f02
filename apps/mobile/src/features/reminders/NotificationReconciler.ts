import {
  addCalendarDays,
  listFulfilledReminderIds,
  listOverdueReminders,
  planReminders,
  toCalendarDate,
  toLocalDateTime,
} from '@portico/core';
import type { i18n as I18n } from 'i18next';

import { listDoneCheckIns } from '../../db/checkInRepository';
import { listHabits } from '../../db/habitRepository';
import type { LocalStore } from '../../db/LocalStore';
import { getSettings } from '../../db/settingsRepository';
import { logWarning } from '../../logger';
import type {
  LocalNotification,
  NotificationScheduler,
} from '../../platform/notificationScheduler';
import { getNotificationLabels, toLocalNotification } from './reminderNotification';

// Covers the check-in window, and a check-in from a device in a time zone that is ahead.
const CHECK_IN_RANGE_DAY_COUNT = 2;

/** Includes the instant, so that a time zone change reschedules the notification. */
function computeSignature({ title, body, date, time }: LocalNotification): string {
  return JSON.stringify([
    title,
    body,
    time,
    toLocalDateTime(date ?? toCalendarDate(Date.now()), time).getTime(),
  ]);
}

/** Makes the operating system's pending notifications equal to the plan for the stored records. */
export class NotificationReconciler {
  // Empty at launch, so everything is scheduled again: Android's list can outlive its alarms.
  private readonly scheduledSignatures = new Map<string, string>();
  private lastRun = Promise.resolve();
  private isRunQueued = false;

  constructor(
    private readonly store: LocalStore,
    private readonly scheduler: NotificationScheduler,
    private readonly i18n: I18n,
  ) {}

  /** Runs are serialized. Requests that arrive during a run share one following run. */
  reconcileNotifications(): void {
    if (this.isRunQueued) {
      return;
    }
    this.isRunQueued = true;
    this.lastRun = this.lastRun
      .then(() => {
        this.isRunQueued = false;
        return this.applyPlan();
      })
      .catch((error: unknown) => logWarning('Reconciling notifications failed', error));
  }

  /** Reconciles, and schedules even the unchanged notifications again. */
  rescheduleNotifications(): void {
    this.scheduledSignatures.clear();
    this.reconcileNotifications();
  }

  private async applyPlan(): Promise<void> {
    const { store, scheduler } = this;
    const isGranted = (await scheduler.getPermission()) === 'granted';
    const now = Date.now();
    const today = toCalendarDate(now);
    const settings = getSettings(store);
    const t = this.i18n.getFixedT(settings.language);
    const doneCheckIns = listDoneCheckIns(
      store,
      addCalendarDays(today, -CHECK_IN_RANGE_DAY_COUNT),
      addCalendarDays(today, CHECK_IN_RANGE_DAY_COUNT),
    );
    const { maxPendingCount } = scheduler;
    const planInput = { settings, habits: listHabits(store), doneCheckIns, now, maxPendingCount };
    const reminders = isGranted ? planReminders(planInput) : [];
    // Android can deliver an inexact alarm an hour late, so an unchanged overdue one is not cancelled.
    const retainedIds = listOverdueReminders(planInput)
      .filter((reminder) => this.isUnchanged(toLocalNotification(reminder, t)))
      .map(({ id }) => id);

    await scheduler.registerLabels(getNotificationLabels(t));
    await this.replacePending(
      reminders.map((reminder) => toLocalNotification(reminder, t)),
      retainedIds,
    );
    await scheduler.dismissNotifications(listFulfilledReminderIds(doneCheckIns));
  }

  private isUnchanged(notification: LocalNotification): boolean {
    return this.scheduledSignatures.get(notification.id) === computeSignature(notification);
  }

  private async replacePending(
    expectedNotifications: LocalNotification[],
    retainedIds: string[],
  ): Promise<void> {
    const pendingIds = new Set(await this.scheduler.listPendingIds());
    const expectedIds = new Set([...expectedNotifications.map(({ id }) => id), ...retainedIds]);
    // Cancelling first keeps the pending count within the platform's limit throughout.
    for (const id of pendingIds) {
      if (!expectedIds.has(id)) {
        await this.scheduler.cancelNotification(id);
      }
    }
    for (const notification of expectedNotifications) {
      if (!pendingIds.has(notification.id) || !this.isUnchanged(notification)) {
        await this.scheduler.scheduleNotification(notification);
        this.scheduledSignatures.set(notification.id, computeSignature(notification));
      }
    }
  }
}
