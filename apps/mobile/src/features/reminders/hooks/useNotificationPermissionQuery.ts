import { useQuery } from '@tanstack/react-query';

import { useDependencies } from '../../../hooks/useDependencies';
import type { NotificationPermission } from '../../../platform/notificationScheduler';

export const PERMISSION_QUERY_KEY = ['notificationPermission'];

/** Reads the permission again on each return to the foreground. Undefined until the first read. */
export function useNotificationPermissionQuery(): NotificationPermission | undefined {
  const { notificationScheduler } = useDependencies();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notificationScheduler.getPermission(),
    gcTime: Infinity,
  }).data;
}
