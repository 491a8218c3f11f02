import { createContext } from 'react';

import { useRequiredContext } from '../../../hooks/useRequiredContext';
import type { NotificationReconciler } from '../NotificationReconciler';

export const NotificationReconcilerContext = createContext<NotificationReconciler | null>(null);

export function useNotificationReconciler(): NotificationReconciler {
  return useRequiredContext(NotificationReconcilerContext, 'NotificationReconcilerContext');
}
