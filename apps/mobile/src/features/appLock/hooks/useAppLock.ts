import { useEffect, useRef, useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { getDeviceValue } from '../../../db/deviceValueRepository';
import { useAppStateListener } from '../../../hooks/useAppStateListener';
import { useDependencies } from '../../../hooks/useDependencies';
import { useDeviceValue } from '../../../hooks/useDeviceValue';
import { useLocalStore } from '../../../hooks/useLocalStore';
import { logWarning } from '../../../logger';
import { APP_LOCK_PREFERENCE, isLockDue } from '../appLockPreference';
import { useAuthenticationMutation } from './useAuthenticationMutation';

interface AppLock {
  isLocked: boolean;
  /** True while locked, and while the lock is enabled and the app is not in the foreground. */
  isCovered: boolean;
  requestUnlock: () => void;
}

export function useAppLock(): AppLock {
  const { deviceSecurity } = useDependencies();
  const store = useLocalStore();
  const [{ isEnabled }] = useDeviceValue(APP_LOCK_PREFERENCE);
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isActive, setIsActive] = useState(true);
  const backgroundedAtRef = useRef<number | null>(null);
  // Without a device passcode nobody can authenticate, so `unavailable` unlocks too.
  const { mutate: requestUnlock } = useAuthenticationMutation((outcome) => {
    if (outcome !== 'failed') {
      setIsLocked(false);
    }
  });

  useAppStateListener((status) => {
    setIsActive(status === 'active');
    // Android's passcode prompt sends the locked app to the background. That must not lock it again.
    if (status === 'background' && isEnabled && !isLocked) {
      backgroundedAtRef.current ??= Date.now();
    } else if (status === 'active' && backgroundedAtRef.current !== null) {
      const elapsedMs = Date.now() - backgroundedAtRef.current;
      backgroundedAtRef.current = null;
      // The passcode prompt can have disabled the lock since the last render.
      if (isLockDue(getDeviceValue(store, APP_LOCK_PREFERENCE), elapsedMs)) {
        setIsLocked(true);
      }
    }
  });

  useEffect(() => {
    deviceSecurity
      .setSwitcherProtection(isEnabled)
      .catch((error: unknown) => logWarning('Setting app switcher protection failed', error));
  }, [deviceSecurity, isEnabled]);

  useEffect(() => {
    if (!isLocked) {
      return undefined;
    }
    Keyboard.dismiss();
    requestUnlock();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [isLocked, requestUnlock]);

  return { isLocked, isCovered: isLocked || (isEnabled && !isActive), requestUnlock };
}
