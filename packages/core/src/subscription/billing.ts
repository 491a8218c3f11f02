import type { Entitlement } from './entitlement';

export type BillingEntitlement = Omit<Entitlement, 'checkedAt'>;

export const FREE_ENTITLEMENT: BillingEntitlement = { premium: false, expiresAt: null };

export type BillingErrorCode =
  'unavailable' | 'offline' | 'timeout' | 'failed' | 'pending' | 'nothingToRestore';

export class BillingError extends Error {
  constructor(readonly code: BillingErrorCode) {
    super(`Billing request ended with code ${code}`);
  }
}
