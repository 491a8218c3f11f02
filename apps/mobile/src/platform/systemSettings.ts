import { Linking, Platform } from 'react-native';

import { logWarning } from '../logger';

export interface SystemSettings {
  /** True from Android 12, where alarms are inexact until the user allows exact ones. */
  hasExactAlarmSettings: boolean;
  openAppSettings: () => void;
  openExactAlarmSettings: () => void;
}

const ANDROID_12_API_LEVEL = 31;

function logOpenError(error: unknown): void {
  logWarning('Opening the system settings failed', error);
}

export function createExpoSystemSettings(): SystemSettings {
  return {
    hasExactAlarmSettings: Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,
    openAppSettings: () => void Linking.openSettings().catch(logOpenError),
    openExactAlarmSettings: () =>
      void Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(logOpenError),
  };
}
