import { getDevicePushTokenAsync, notificationSystem } from '../../test/mocks/expoNotifications';
import { silenceWarnings } from '../../test/silenceWarnings';
import { createExpoPushGateway } from './pushGateway';

jest.mock('expo-notifications', () =>
  jest.requireActual<object>('../../test/mocks/expoNotifications'),
);

describe('Expo push gateway', () => {
  it('returns the native device token', async () => {
    await expect(createExpoPushGateway().register()).resolves.toBe('device-token');
  });

  it('returns null when permission is denied', async () => {
    notificationSystem.permission = { granted: false, canAskAgain: false };

    await expect(createExpoPushGateway().register()).resolves.toBeNull();
  });

  it('returns null when the build has no push credentials', async () => {
    silenceWarnings();
    getDevicePushTokenAsync.mockRejectedValueOnce(
      new Error('Default FirebaseApp is not initialized'),
    );

    await expect(createExpoPushGateway().register()).resolves.toBeNull();
  });
});
