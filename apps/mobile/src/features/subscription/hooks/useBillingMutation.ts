import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useDependencies } from '../../../hooks/useDependencies';
import { useLocalStore } from '../../../hooks/useLocalStore';
import { purchasePlan, restorePurchases } from '../billingRequests';

type BillingAction = { type: 'purchase'; planId: string } | { type: 'restore' };

/** One mutation serves both actions, so that starting one clears the error of the other. */
export function useBillingMutation(): UseMutationResult<void, Error, BillingAction> {
  const store = useLocalStore();
  const { billing } = useDependencies();
  return useMutation({
    mutationFn: (action: BillingAction) =>
      action.type === 'purchase'
        ? purchasePlan(store, billing, action.planId)
        : restorePurchases(store, billing),
  });
}
