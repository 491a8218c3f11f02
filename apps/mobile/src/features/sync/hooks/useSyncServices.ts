import { createContext } from 'react';

import { useRequiredContext } from '../../../hooks/useRequiredContext';
import type { AccountService } from '../../account/AccountService';
import type { SyncEngine } from '../SyncEngine';
import type { SyncScheduler } from '../SyncScheduler';

export interface SyncServices {
  accountService: AccountService;
  engine: SyncEngine;
  scheduler: SyncScheduler;
}

export const SyncServicesContext = createContext<SyncServices | null>(null);

export function useSyncServices(): SyncServices {
  return useRequiredContext(SyncServicesContext, 'SyncServicesContext');
}
