import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

/** `unavailable` means that the device has neither a passcode nor biometrics. */
export type AuthenticationOutcome = 'succeeded' | 'failed' | 'unavailable';

export interface DeviceSecurity {
  authenticateUser: (promptMessage: string) => Promise<AuthenticationOutcome>;
  /** Has the system conceal the app's snapshot in the app switcher. */
  setSwitcherProtection: (isEnabled: boolean) => Promise<void>;
}

const MAX_BLUR_INTENSITY = 1;

async function authenticateUser(promptMessage: string): Promise<AuthenticationOutcome> {
  // isEnrolledAsync reports biometrics only, and is false on a device with just a passcode.
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
    return 'unavailable';
  }
  const result = await authenticateAsync({ promptMessage });
  if (result.success) {
    return 'succeeded';
  }
  return result.error === 'not_enrolled' || result.error === 'passcode_not_set'
    ? 'unavailable'
    : 'failed';
}

/** Android takes its snapshot before JavaScript can react. FLAG_SECURE also blocks screenshots. */
async function setSecureFlag(isEnabled: boolean): Promise<void> {
  // The library ignores a repeated prevent call, although a recreated activity has lost the flag.
  await allowScreenCaptureAsync();
  if (isEnabled) {
    await preventScreenCaptureAsync();
  }
}

function setSwitcherProtection(isEnabled: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return isEnabled
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  }
  return setSecureFlag(isEnabled);
}

export function createExpoDeviceSecurity(): DeviceSecurity {
  return { authenticateUser, setSwitcherProtection };
}
