import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useDependencies } from '../../../hooks/useDependencies';
import type { BillingPlan } from '../../../platform/billing';
import { fetchPlans } from '../billingRequests';
import { ENTITLEMENT_CHECK_QUERY_KEY } from './useEntitlementMonitor';

export function usePlansQuery(): UseQueryResult<BillingPlan[]> {
  const { billing } = useDependencies();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['billingPlans'],
    queryFn: async () => {
      const plans = await fetchPlans(billing);
      // The service is reachable, so a subscription whose last check failed can now be confirmed.
      void queryClient.refetchQueries(
        { queryKey: ENTITLEMENT_CHECK_QUERY_KEY },
        { cancelRefetch: false },
      );
      return plans;
    },
    // Plans load once per opening of the paywall. A failed load repeats on reconnect.
    staleTime: Infinity,
    gcTime: 0,
    refetchOnReconnect: true,
  });
}
