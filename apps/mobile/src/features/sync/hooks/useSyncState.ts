import { useQuery } from '@tanstack/react-query';

import { isConnectionError } from '../../../api/ApiError';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSyncServices } from './useSyncServices';
import { useUnsyncedCountsQuery } from './useUnsyncedCountsQuery';

export type SyncState = 'synced' | 'syncing' | 'unsynced' | 'offline' | 'unreachable' | 'failed';

export function toFailureState(error: Error): SyncState {
  return isConnectionError(error) ? 'unreachable' : 'failed';
}

export function isAwaitingRetry(state: SyncState): boolean {
  return state === 'offline' || state === 'unreachable' || state === 'failed';
}

export function useSyncState(): SyncState {
  const { scheduler } = useSyncServices();
  const { isFetching, failureReason } = useQuery(scheduler.queryOptions);
  const { unsyncedCount } = useUnsyncedCountsQuery();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return 'offline';
  }
  if (failureReason) {
    return toFailureState(failureReason);
  }
  if (isFetching) {
    return 'syncing';
  }
  return unsyncedCount > 0 ? 'unsynced' : 'synced';
}
