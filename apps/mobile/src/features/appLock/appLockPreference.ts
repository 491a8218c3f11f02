import { MS_PER_MINUTE } from '@portico/core';

import { defineDeviceValue } from '../../db/deviceValueRepository';

export const LOCK_TIMEOUTS_MINUTES = [0, 1, 5, 15];

interface AppLockPreference {
  isEnabled: boolean;
  /** The time in the background after which the app locks. */
  timeoutMinutes: number;
}

export const APP_LOCK_PREFERENCE = defineDeviceValue<AppLockPreference>('appLock', {
  isEnabled: false,
  timeoutMinutes: 1,
});

/** A negative `backgroundDurationMs` means that the clock was set back, which also locks. */
export function isLockDue(
  { isEnabled, timeoutMinutes }: AppLockPreference,
  backgroundDurationMs: number,
): boolean {
  const isWithinTimeout =
    backgroundDurationMs >= 0 && backgroundDurationMs < timeoutMinutes * MS_PER_MINUTE;
  return isEnabled && !isWithinTimeout;
}
