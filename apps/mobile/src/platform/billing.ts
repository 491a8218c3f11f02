import { type BillingEntitlement, BillingError, FREE_ENTITLEMENT } from '@portico/core';

export interface BillingPlan {
  id: string;
  period: 'month' | 'year';
  /** Formatted by the billing service in the currency of the user's storefront. */
  formattedPrice: string;
}

/** The app store's subscriptions. A method rejects if the service is unreachable or refuses. */
export interface Billing {
  /** The paywall preselects the first plan. An empty list means that purchases are unavailable. */
  getPlans: () => Promise<BillingPlan[]>;
  /** Resolves with `premium: false` if the payment awaits approval. */
  purchase: (planId: string) => Promise<BillingEntitlement | 'cancelled'>;
  restore: () => Promise<BillingEntitlement | 'cancelled'>;
  /** Runs without user action, so it must not show a prompt. */
  getEntitlement: () => Promise<BillingEntitlement>;
}

/** For a build without a store adapter. It offers no plan and never grants premium. */
export class UnavailableBilling implements Billing {
  getPlans(): Promise<BillingPlan[]> {
    return Promise.resolve([]);
  }

  purchase(): Promise<never> {
    return Promise.reject(new BillingError('unavailable'));
  }

  restore(): Promise<never> {
    return Promise.reject(new BillingError('unavailable'));
  }

  getEntitlement(): Promise<BillingEntitlement> {
    return Promise.resolve(FREE_ENTITLEMENT);
  }
}
