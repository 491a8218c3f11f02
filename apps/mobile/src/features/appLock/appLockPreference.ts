import { defineDeviceValue } from '../../db/deviceValueRepository';

export const LOCK_TIMEOUTS_MINUTES = [0, 1, 5, 15];

/** `timeoutMinutes` is the time in the background after which the app locks. */
export const APP_LOCK_PREFERENCE = defineDeviceValue('appLock', {
  isEnabled: false,
  timeoutMinutes: 1,
});
