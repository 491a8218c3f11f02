import { type BillingEntitlement, BillingError, FREE_ENTITLEMENT, MS_PER_DAY } from '@portico/core';

import type { Billing, BillingPlan } from '../src/platform/billing';
import type { DevStorage } from './devStorage';

export const FAKE_ENTITLEMENT_KEY = 'fakeBilling.entitlement';

export const FAKE_BILLING_MODES = ['succeed', 'cancel', 'fail', 'hang'] as const;
export type FakeBillingMode = (typeof FAKE_BILLING_MODES)[number];

const PLANS: BillingPlan[] = [
  { id: 'yearly', period: 'year', formattedPrice: '$29.99' },
  { id: 'monthly', period: 'month', formattedPrice: '$4.99' },
];

const DAY_COUNTS_BY_PERIOD = { month: 30, year: 365 };

/** Simulates an app store. The entitlement persists in `storage`, and does not renew. */
export class FakeBilling implements Billing {
  private mode: FakeBillingMode = 'succeed';
  private readonly suspendedCalls: (() => void)[] = [];

  constructor(private readonly storage: DevStorage) {}

  getMode(): FakeBillingMode {
    return this.mode;
  }

  /** Calls that `hang` suspended continue in the new `mode`, as a late store response does. */
  setMode(mode: FakeBillingMode): void {
    this.mode = mode;
    this.suspendedCalls.splice(0).forEach((resumeCall) => resumeCall());
  }

  async getPlans(): Promise<BillingPlan[]> {
    await this.simulateRequest();
    return PLANS;
  }

  async purchase(planId: string): Promise<BillingEntitlement | 'cancelled'> {
    const plan = PLANS.find(({ id }) => id === planId);
    if (!plan) {
      throw new Error(`planId ${planId} is unknown`);
    }
    await this.simulateRequest();
    if (this.mode === 'cancel') {
      return 'cancelled';
    }
    const expiresAt = Date.now() + DAY_COUNTS_BY_PERIOD[plan.period] * MS_PER_DAY;
    this.storage.setItem(FAKE_ENTITLEMENT_KEY, JSON.stringify({ premium: true, expiresAt }));
    return this.readEntitlement();
  }

  async restore(): Promise<BillingEntitlement | 'cancelled'> {
    await this.simulateRequest();
    return this.mode === 'cancel' ? 'cancelled' : this.readEntitlement();
  }

  async getEntitlement(): Promise<BillingEntitlement> {
    await this.simulateRequest();
    return this.readEntitlement();
  }

  private async simulateRequest(): Promise<void> {
    while (this.mode === 'hang') {
      await new Promise<void>((resolve) => this.suspendedCalls.push(resolve));
    }
    if (this.mode === 'fail') {
      throw new BillingError('failed');
    }
  }

  private readEntitlement(): BillingEntitlement {
    const json = this.storage.getItem(FAKE_ENTITLEMENT_KEY);
    const entitlement = json === null ? FREE_ENTITLEMENT : (JSON.parse(json) as BillingEntitlement);
    return Date.now() < (entitlement.expiresAt ?? Infinity) ? entitlement : FREE_ENTITLEMENT;
  }
}
