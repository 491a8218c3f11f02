import { type BillingEntitlement, type Entitlement, FREE_ENTITLEMENT } from '@portico/core';

import { defineDeviceValue, setDeviceValue } from './deviceValueRepository';
import type { LocalStore } from './LocalStore';

export const ENTITLEMENT = defineDeviceValue<Entitlement>('entitlement', {
  ...FREE_ENTITLEMENT,
  checkedAt: 0,
});

export function saveEntitlement(
  store: LocalStore,
  { premium, expiresAt }: BillingEntitlement,
): void {
  setDeviceValue(store, ENTITLEMENT, { premium, expiresAt, checkedAt: Date.now() });
}
