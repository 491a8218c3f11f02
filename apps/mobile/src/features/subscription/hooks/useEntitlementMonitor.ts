import { getPremiumStatus, MS_PER_MINUTE, type PremiumStatus } from '@portico/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { ENTITLEMENT } from '../../../db/entitlementRepository';
import { useDependencies } from '../../../hooks/useDependencies';
import { useDeviceValue } from '../../../hooks/useDeviceValue';
import { useLocalStore } from '../../../hooks/useLocalStore';
import { checkEntitlement } from '../billingRequests';

function subscribeToClock(onChange: () => void): () => void {
  const intervalId = setInterval(onChange, MS_PER_MINUTE);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

/**
 * Returns the status of the cached entitlement. Checks it at launch, on foreground, on reconnect,
 * and when it lapses, since the subscription may have renewed.
 */
export function useEntitlementMonitor(): PremiumStatus {
  const store = useLocalStore();
  const { billing } = useDependencies();
  const [entitlement] = useDeviceValue(ENTITLEMENT);
  const status = useSyncExternalStore(subscribeToClock, () =>
    getPremiumStatus(entitlement, Date.now()),
  );

  const { refetch } = useQuery({
    queryKey: ['entitlementCheck'],
    queryFn: () => checkEntitlement(store, billing),
    gcTime: 0,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
  });

  const hasLapsed = status === 'expired' || status === 'unverified';
  useEffect(() => {
    if (hasLapsed) {
      void refetch({ cancelRefetch: false });
    }
  }, [hasLapsed, refetch]);

  return status;
}
