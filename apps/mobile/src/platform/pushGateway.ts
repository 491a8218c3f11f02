import {
  getDevicePushTokenAsync,
  getPermissionsAsync,
  unregisterForNotificationsAsync,
} from 'expo-notifications';

import { logWarning } from '../logger';

export interface PushGateway {
  /** Returns the native device token, or null without permission or without push support. */
  register: () => Promise<string | null>;
  unregister: () => Promise<void>;
}

/** Both native calls throw in a build without APNs or FCM credentials, which reminders do not need. */
export function createExpoPushGateway(): PushGateway {
  return {
    register: async () => {
      try {
        const { granted } = await getPermissionsAsync();
        return granted ? String((await getDevicePushTokenAsync()).data) : null;
      } catch (error) {
        logWarning('Reading the device push token failed', error);
        return null;
      }
    },
    unregister: () =>
      unregisterForNotificationsAsync().catch((error: unknown) =>
        logWarning('Unregistering the device push token failed', error),
      ),
  };
}
