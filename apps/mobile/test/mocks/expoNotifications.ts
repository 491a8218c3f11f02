import type * as Expo from 'expo-notifications';
import { Platform } from 'react-native';

type Request = Expo.NotificationRequestInput & { identifier: string };
type Response = { actionIdentifier: string; notification: { request: Request } };

const IOS_PENDING_LIMIT = 64;
const ANDROID_ALARM_LIMIT = 500;

/** The operating system's side of expo-notifications, with each platform's limit and trigger types. */
class NotificationSystem {
  permission = { granted: true, canAskAgain: true };
  lastResponse: Response | null = null;
  readonly channelIds = new Set<string>();
  readonly responseListeners = new Set<(response: Response) => void>();
  readonly pendingRequests = new Map<string, { request: Request; fireTime: number }>();
  readonly deliveredRequests = new Map<string, Request>();

  /** Delivers the one-shot notifications that are due, and returns all delivered ones. */
  listDelivered(): Request[] {
    for (const [id, { request, fireTime }] of this.pendingRequests) {
      if (fireTime <= Date.now()) {
        this.pendingRequests.delete(id);
        this.deliveredRequests.set(id, request);
      }
    }
    return [...this.deliveredRequests.values()];
  }

  respondToNotification(id: string, actionIdentifier = 'default'): void {
    const request = this.deliveredRequests.get(id) ?? this.pendingRequests.get(id)?.request;
    if (!request) {
      throw new Error(`No notification has id ${id}`);
    }
    const response = { actionIdentifier, notification: { request } };
    this.lastResponse = response;
    this.responseListeners.forEach((listener) => listener(response));
  }
}

export let notificationSystem = new NotificationSystem();

beforeEach(() => {
  notificationSystem = new NotificationSystem();
});

export const { SchedulableTriggerInputTypes } = jest.requireActual<typeof Expo>(
  'expo-notifications/build/Notifications.types',
);
export const AndroidImportance = { HIGH: 6 };

/** Returns Infinity for a repeating trigger, which stays pending. */
function computeFireTime(trigger: Expo.SchedulableNotificationTriggerInput): number {
  if (Platform.OS === 'android' && !notificationSystem.channelIds.has(trigger.channelId ?? '')) {
    throw new Error(`channelId ${trigger.channelId} is not registered`);
  }
  if (trigger.type === SchedulableTriggerInputTypes.DAILY) {
    return Infinity;
  }
  if (trigger.type === SchedulableTriggerInputTypes.DATE && Platform.OS === 'android') {
    return Number(trigger.date);
  }
  if (
    trigger.type === SchedulableTriggerInputTypes.CALENDAR &&
    Platform.OS === 'ios' &&
    !trigger.timezone
  ) {
    return new Date(
      Number(trigger.year),
      Number(trigger.month) - 1,
      trigger.day,
      trigger.hour,
      trigger.minute,
    ).getTime();
  }
  throw new Error(`Trigger type ${trigger.type} is unsuitable on ${Platform.OS}`);
}

export function scheduleNotificationAsync(request: Request): Promise<string> {
  const { pendingRequests } = notificationSystem;
  const fireTime = computeFireTime(request.trigger as Expo.SchedulableNotificationTriggerInput);
  pendingRequests.delete(request.identifier);
  if (Platform.OS === 'android' && pendingRequests.size >= ANDROID_ALARM_LIMIT) {
    throw new Error(`Maximum limit of concurrent alarms ${ANDROID_ALARM_LIMIT} reached`);
  }
  if (Platform.OS === 'android' || pendingRequests.size < IOS_PENDING_LIMIT) {
    pendingRequests.set(request.identifier, { request, fireTime });
  }
  return Promise.resolve(request.identifier);
}

export function requestPermissionsAsync(): Promise<NotificationSystem['permission']> {
  const { permission, channelIds } = notificationSystem;
  if (permission.canAskAgain && (Platform.OS === 'ios' || channelIds.size > 0)) {
    permission.granted = true;
  }
  return Promise.resolve(permission);
}

export function addNotificationResponseReceivedListener(listener: (response: Response) => void): {
  remove: () => void;
} {
  const { responseListeners } = notificationSystem;
  responseListeners.add(listener);
  return { remove: () => responseListeners.delete(listener) };
}

export const getPermissionsAsync = jest.fn(() => Promise.resolve(notificationSystem.permission));
export const getDevicePushTokenAsync = jest.fn(() => Promise.resolve({ data: 'device-token' }));
export const setNotificationHandler = jest.fn();
export const setNotificationCategoryAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn((id: string) =>
  notificationSystem.channelIds.add(id),
);
export const getAllScheduledNotificationsAsync = jest.fn(() => {
  notificationSystem.listDelivered();
  return [...notificationSystem.pendingRequests.values()].map(({ request }) => request);
});
export const cancelScheduledNotificationAsync = jest.fn((id: string) =>
  notificationSystem.pendingRequests.delete(id),
);
export const getPresentedNotificationsAsync = jest.fn(() =>
  notificationSystem.listDelivered().map((request) => ({ request })),
);
export const dismissNotificationAsync = jest.fn((id: string) =>
  notificationSystem.deliveredRequests.delete(id),
);
export const getLastNotificationResponse = jest.fn(() => notificationSystem.lastResponse);
export const clearLastNotificationResponse = jest.fn(() => {
  notificationSystem.lastResponse = null;
});
