import type { Page } from '@playwright/test';

import { FAKE_ENTITLEMENT_KEY } from '../../apps/mobile/dev/FakeBilling';

/** Stores a subscription in `FakeBilling`, which the check at launch finds. Call it before a launch. */
export async function grantPremium(page: Page): Promise<void> {
  await page.addInitScript((key) => {
    localStorage.setItem(key, JSON.stringify({ premium: true, expiresAt: null }));
  }, FAKE_ENTITLEMENT_KEY);
}
