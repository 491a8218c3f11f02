import { canAccessContent, type GatedItem } from '@portico/core';
import { useMemo } from 'react';

import { openPaywall } from '../paywallStore';
import { usePremiumStatus } from './usePremiumStatus';

interface ContentAccess {
  canAccess: (item: GatedItem) => boolean;
  /** Calls `onGranted` at once if `item` is accessible, or else after a purchase on the paywall. */
  requestAccess: (item: GatedItem, onGranted?: () => void) => void;
}

/** The returned functions keep their identity until premium is gained or lost. */
export function useContentAccess(): ContentAccess {
  const hasPremium = usePremiumStatus() === 'active';
  return useMemo(
    () => ({
      canAccess: (item) => canAccessContent(item, hasPremium),
      requestAccess: (item, onGranted) => {
        if (canAccessContent(item, hasPremium)) {
          onGranted?.();
        } else {
          openPaywall(onGranted);
        }
      },
    }),
    [hasPremium],
  );
}
