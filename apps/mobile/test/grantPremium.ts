import { saveEntitlement } from '../src/db/entitlementRepository';
import type { TestDevice } from './createTestDevice';

/** Buys the yearly plan and caches the entitlement as checked now. Call it before a launch. */
export async function grantPremium({ billing, store }: TestDevice): Promise<void> {
  await billing.purchase('yearly');
  saveEntitlement(store, await billing.getEntitlement());
}
