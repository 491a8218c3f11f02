import type { PremiumStatus } from '@portico/core';
import { createContext } from 'react';

import { useRequiredContext } from '../../../hooks/useRequiredContext';

export const PremiumStatusContext = createContext<PremiumStatus | null>(null);

export function usePremiumStatus(): PremiumStatus {
  return useRequiredContext(PremiumStatusContext, 'PremiumStatusContext');
}
