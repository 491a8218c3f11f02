import noop from 'lodash/noop';

import type {
  LocalNotification,
  NotificationPermission,
  NotificationScheduler,
} from '../../src/platform/notificationScheduler';

/** Holds pending notifications and never delivers them. A request for permission is granted. */
export class InMemoryNotificationScheduler implements NotificationScheduler {
  readonly maxPendingCount = 60;
  readonly pendingNotifications = new Map<string, LocalNotification>();

  constructor(private permission: NotificationPermission) {}

  registerLabels(): Promise<void> {
    return Promise.resolve();
  }

  getPermission(): Promise<NotificationPermission> {
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<NotificationPermission> {
    this.permission = 'granted';
    return this.getPermission();
  }

  listPendingIds(): Promise<string[]> {
    return Promise.resolve([...this.pendingNotifications.keys()]);
  }

  scheduleNotification(notification: LocalNotification): Promise<void> {
    this.pendingNotifications.set(notification.id, notification);
    return Promise.resolve();
  }

  cancelNotification(id: string): Promise<void> {
    this.pendingNotifications.delete(id);
    return Promise.resolve();
  }

  dismissNotifications(): Promise<void> {
    return Promise.resolve();
  }

  clearNotifications(): Promise<void> {
    this.pendingNotifications.clear();
    return Promise.resolve();
  }

  subscribeToResponses(): () => void {
    return noop;
  }
}
