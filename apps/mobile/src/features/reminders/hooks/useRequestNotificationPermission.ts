import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../../hooks/useDependencies';
import { logWarning } from '../../../logger';
import { getNotificationLabels } from '../reminderNotification';
import { PERMISSION_QUERY_KEY } from './useNotificationPermissionQuery';

/** Returns a function that shows the system prompt if the system allows one. It never rejects. */
export function useRequestNotificationPermission(): () => Promise<void> {
  const { t } = useTranslation();
  const { notificationScheduler } = useDependencies();
  const queryClient = useQueryClient();
  return async () => {
    try {
      await notificationScheduler.registerLabels(getNotificationLabels(t));
      queryClient.setQueryData(
        PERMISSION_QUERY_KEY,
        await notificationScheduler.requestPermission(),
      );
    } catch (error) {
      logWarning('Requesting notification permission failed', error);
    }
  };
}
