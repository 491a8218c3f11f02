import { MS_PER_DAY } from '../dates';

const ENTITLEMENT_CACHE_TTL_MS = 7 * MS_PER_DAY;

/** The billing service's last response, and the device time at which it arrived. */
export interface Entitlement {
  premium: boolean;
  /** The end of the paid period, or null if it has none. */
  expiresAt: number | null;
  checkedAt: number;
}

/** Only `active` grants access. `unverified` is a subscription whose cached check is stale. */
export type PremiumStatus = 'free' | 'active' | 'expired' | 'unverified';

export function getPremiumStatus(entitlement: Entitlement, now: number): PremiumStatus {
  if (!entitlement.premium) {
    return 'free';
  }
  if (entitlement.expiresAt !== null && now >= entitlement.expiresAt) {
    return 'expired';
  }
  // A negative age means that the clock was set back, which must not extend the cache.
  const cacheAgeMs = now - entitlement.checkedAt;
  return cacheAgeMs >= 0 && cacheAgeMs <= ENTITLEMENT_CACHE_TTL_MS ? 'active' : 'unverified';
}
