import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import { createExpoDeviceSecurity } from './deviceSecurity';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture');

const deviceSecurity = createExpoDeviceSecurity();

beforeEach(() => jest.resetAllMocks());

describe('Expo device security', () => {
  it('returns unavailable on a device without a passcode', async () => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

    await expect(deviceSecurity.authenticateUser('Unlock')).resolves.toBe('unavailable');
  });

  it.each([
    [{ success: true }, 'succeeded'],
    [{ success: false, error: 'user_cancel' }, 'failed'],
    [{ success: false, error: 'lockout' }, 'failed'],
    [{ success: false, error: 'passcode_not_set' }, 'unavailable'],
    [{ success: false, error: 'not_enrolled' }, 'unavailable'],
  ] as const)('maps %j to %s', async (result, expectedOutcome) => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
    jest.mocked(authenticateAsync).mockResolvedValue(result);

    await expect(deviceSecurity.authenticateUser('Unlock')).resolves.toBe(expectedOutcome);
  });

  it('protects the app switcher with the mechanism of the platform', async () => {
    await deviceSecurity.setSwitcherProtection(true);

    expect(
      Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync,
    ).toHaveBeenCalledTimes(1);
  });

  if (Platform.OS === 'android') {
    it('clears the state of a previous activity before it prevents screen capture', async () => {
      await deviceSecurity.setSwitcherProtection(true);

      const [allowOrder = Infinity] = jest.mocked(allowScreenCaptureAsync).mock.invocationCallOrder;
      const [preventOrder] = jest.mocked(preventScreenCaptureAsync).mock.invocationCallOrder;
      expect(preventOrder).toBeGreaterThan(allowOrder);
    });

    it('does not prevent screen capture when the protection is disabled', async () => {
      await deviceSecurity.setSwitcherProtection(false);

      expect(preventScreenCaptureAsync).not.toHaveBeenCalled();
    });
  }
});
