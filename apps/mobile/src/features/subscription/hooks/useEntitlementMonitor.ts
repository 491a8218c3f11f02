import { getPremiumStatus, type PremiumStatus } from '@portico/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { ENTITLEMENT } from '../../../db/entitlementRepository';
import { useClockValue } from '../../../hooks/useClockValue';
import { useDependencies } from '../../../hooks/useDependencies';
import { useDeviceValue } from '../../../hooks/useDeviceValue';
import { useLocalStore } from '../../../hooks/useLocalStore';
import { checkEntitlement } from '../billingRequests';

export const ENTITLEMENT_CHECK_QUERY_KEY = ['entitlementCheck'];

/**
 * Returns the status of the cached entitlement. Checks it at launch, on foreground, on reconnect,
 * and when it lapses, since the subscription may have renewed.
 */
export function useEntitlementMonitor(): PremiumStatus {
  const store = useLocalStore();
  const { billing } = useDependencies();
  const [entitlement] = useDeviceValue(ENTITLEMENT);
  const status = useClockValue((now) => getPremiumStatus(entitlement, now));

  const { refetch } = useQuery({
    queryKey: ENTITLEMENT_CHECK_QUERY_KEY,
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
