import { createContext } from 'react';

import type { LocalStore } from '../db/LocalStore';
import { useRequiredContext } from './useRequiredContext';

export const LocalStoreContext = createContext<LocalStore | null>(null);

export function useLocalStore(): LocalStore {
  return useRequiredContext(LocalStoreContext, 'LocalStoreContext');
}
