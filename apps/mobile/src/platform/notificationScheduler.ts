import { type CalendarDate, type TimeOfDay, toLocalDateTime } from '@portico/core';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** `requestable`: not granted, and the system still allows a prompt. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export interface LocalNotification {
  /** Scheduling an id again replaces the pending notification. */
  id: string;
  title: string;
  body: string;
  /** Null repeats the notification every day. */
  date: CalendarDate | null;
  time: TimeOfDay;
  hasDoneAction: boolean;
  payload: Record<string, string>;
}

export interface NotificationResponse {
  action: 'open' | 'done';
  payload: unknown;
}

export interface NotificationLabels {
  channelName: string;
  doneAction: string;
}

export interface NotificationScheduler {
  maxPendingCount: number;
  /** Registers the Android channel and the Done action. Android prompts only once a channel exists. */
  registerLabels: (labels: NotificationLabels) => Promise<void>;
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  listPendingIds: () => Promise<string[]>;
  scheduleNotification: (notification: LocalNotification) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  /** Removes those of `ids` that were already delivered. */
  dismissNotifications: (ids: readonly string[]) => Promise<void>;
  /** Cancels every pending notification and dismisses every delivered one. */
  clearNotifications: () => Promise<void>;
  /** Also reports the response that launched the app. Returns an unsubscriber. */
  subscribeToResponses: (listener: (response: NotificationResponse) => void) => () => void;
}

const CHANNEL_ID = 'reminders';
const HABIT_CATEGORY_ID = 'habit';
const DONE_ACTION_ID = 'done';

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'requestable' : 'denied';
}

function toTrigger({ date, time }: LocalNotification): Notifications.NotificationTriggerInput {
  const { CALENDAR, DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (date === null) {
    return {
      type: DAILY,
      channelId: CHANNEL_ID,
      hour: Number(time.slice(0, 2)),
      minute: Number(time.slice(3)),
    };
  }
  const instant = toLocalDateTime(date, time);
  if (Platform.OS === 'android') {
    return { type: DATE, channelId: CHANNEL_ID, date: instant };
  }
  // iOS converts a DATE trigger to an interval. A CALENDAR trigger follows time zone changes.
  return {
    type: CALENDAR,
    year: instant.getFullYear(),
    month: instant.getMonth() + 1,
    day: instant.getDate(),
    hour: instant.getHours(),
    minute: instant.getMinutes(),
  };
}

async function registerLabels({ channelName, doneAction }: NotificationLabels): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  // With the app terminated, an action reaches JavaScript only if it opens the app.
  await Notifications.setNotificationCategoryAsync(HABIT_CATEGORY_ID, [
    {
      identifier: DONE_ACTION_ID,
      buttonTitle: doneAction,
      options: { opensAppToForeground: true },
    },
  ]);
}

async function scheduleNotification(notification: LocalNotification): Promise<void> {
  const { id, title, body, payload, hasDoneAction } = notification;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: payload,
      sound: true,
      ...(hasDoneAction && { categoryIdentifier: HABIT_CATEGORY_ID }),
    },
    trigger: toTrigger(notification),
  });
}

async function dismissNotifications(ids: readonly string[]): Promise<void> {
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (ids.includes(request.identifier)) {
      await Notifications.dismissNotificationAsync(request.identifier);
    }
  }
}

function subscribeToResponses(listener: (response: NotificationResponse) => void): () => void {
  function handleResponse({
    actionIdentifier,
    notification,
  }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    listener({
      action: actionIdentifier === DONE_ACTION_ID ? 'done' : 'open',
      payload: notification.request.content.data,
    });
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscription.remove();
}

export function createExpoNotificationScheduler(): NotificationScheduler {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  return {
    // iOS keeps at most 64 pending requests, and Android throws at 500 alarms.
    maxPendingCount: Platform.OS === 'ios' ? 60 : 300,
    registerLabels,
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
    listPendingIds: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(
        (request) => request.identifier,
      ),
    scheduleNotification,
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    dismissNotifications,
    clearNotifications: async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    subscribeToResponses,
  };
}
