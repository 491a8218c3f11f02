import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDependencies } from '../../../hooks/useDependencies';
import type { BillingPlan } from '../../../platform/billing';
import { fetchPlans } from '../billingRequests';

export function usePlansQuery(): UseQueryResult<BillingPlan[]> {
  const { billing } = useDependencies();
  return useQuery({
    queryKey: ['billingPlans'],
    queryFn: () => fetchPlans(billing),
    // Plans load once per opening of the paywall. A failed load repeats on reconnect.
    staleTime: Infinity,
    gcTime: 0,
    refetchOnReconnect: true,
  });
}
