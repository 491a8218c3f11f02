import { useEffect } from 'react';

import { defineDeviceValue, setDeviceValue } from '../../../db/deviceValueRepository';
import { useDependencies } from '../../../hooks/useDependencies';
import { useLocalStore } from '../../../hooks/useLocalStore';
import { logWarning } from '../../../logger';
import type { NotificationPermission } from '../../../platform/notificationScheduler';

export const PUSH_TOKEN = defineDeviceValue<string | null>('pushToken', null);

export function usePushRegistration(permission: NotificationPermission | undefined): void {
  const store = useLocalStore();
  const { pushGateway } = useDependencies();
  useEffect(() => {
    async function storePushToken(): Promise<void> {
      setDeviceValue(
        store,
        PUSH_TOKEN,
        permission === 'granted' ? await pushGateway.register() : null,
      );
    }
    if (permission !== undefined) {
      storePushToken().catch((error: unknown) =>
        logWarning('Storing the push token failed', error),
      );
    }
  }, [permission, pushGateway, store]);
}
