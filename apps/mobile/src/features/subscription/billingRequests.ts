import {
  type BillingEntitlement,
  BillingError,
  type BillingErrorCode,
  getPremiumStatus,
} from '@portico/core';
import { onlineManager } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';

import { getDeviceValue } from '../../db/deviceValueRepository';
import { ENTITLEMENT, saveEntitlement } from '../../db/entitlementRepository';
import type { LocalStore } from '../../db/LocalStore';
import { logWarning } from '../../logger';
import type { Billing, BillingPlan } from '../../platform/billing';

const BILLING_TIMEOUT_MS = 15_000;

/** Rejects if offline or after `BILLING_TIMEOUT_MS`. A timeout does not abort `sendRequest`. */
async function runBillingRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  if (!onlineManager.isOnline()) {
    throw new BillingError('offline');
  }
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timeoutId = setTimeout(() => reject(new BillingError('timeout')), BILLING_TIMEOUT_MS);
  });
  try {
    return await Promise.race([sendRequest(), timeout]);
  } catch (error) {
    if (!(error instanceof BillingError)) {
      logWarning('Billing request failed', error);
    }
    throw error;
  } finally {
    clearTimeout(timeoutId);
  }
}

/** Saves the result inside the request, so that one that arrives after the timeout still unlocks. */
function acquirePremium(
  store: LocalStore,
  sendRequest: () => Promise<BillingEntitlement | 'cancelled'>,
  notGrantedCode: BillingErrorCode,
): Promise<void> {
  return runBillingRequest(async () => {
    const result = await sendRequest();
    if (result === 'cancelled') {
      return;
    }
    saveEntitlement(store, result);
    if (getPremiumStatus(getDeviceValue(store, ENTITLEMENT), Date.now()) !== 'active') {
      throw new BillingError(notGrantedCode);
    }
  });
}

export function fetchPlans(billing: Billing): Promise<BillingPlan[]> {
  return runBillingRequest(() => billing.getPlans());
}

export function purchasePlan(store: LocalStore, billing: Billing, planId: string): Promise<void> {
  return acquirePremium(store, () => billing.purchase(planId), 'pending');
}

export function restorePurchases(store: LocalStore, billing: Billing): Promise<void> {
  return acquirePremium(store, () => billing.restore(), 'nothingToRestore');
}

/** Refreshes the cached entitlement. A failure leaves the cache unchanged. */
export async function checkEntitlement(
  store: LocalStore,
  billing: Billing,
): Promise<BillingEntitlement> {
  const initialEntitlement = getDeviceValue(store, ENTITLEMENT);
  const entitlement = await runBillingRequest(() => billing.getEntitlement());
  // A purchase that completed during the request is newer than the response.
  if (isEqual(getDeviceValue(store, ENTITLEMENT), initialEntitlement)) {
    saveEntitlement(store, entitlement);
  }
  return entitlement;
}

export function getBillingErrorCode(error: Error): BillingErrorCode {
  return error instanceof BillingError ? error.code : 'failed';
}
