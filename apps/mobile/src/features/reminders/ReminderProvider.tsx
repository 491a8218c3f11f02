import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStateListener } from '../../hooks/useAppStateListener';
import { useDependencies } from '../../hooks/useDependencies';
import { useLocalStore } from '../../hooks/useLocalStore';
import { useToday } from '../../hooks/useToday';
import { useNotificationPermissionQuery } from './hooks/useNotificationPermissionQuery';
import { NotificationReconcilerContext } from './hooks/useNotificationReconciler';
import { useNotificationResponses } from './hooks/useNotificationResponses';
import { usePushRegistration } from './hooks/usePushRegistration';
import { NotificationReconciler } from './NotificationReconciler';

export function ReminderProvider({ children }: PropsWithChildren): ReactElement {
  const store = useLocalStore();
  const { i18n } = useTranslation();
  const { notificationScheduler } = useDependencies();
  const [reconciler] = useState(
    () => new NotificationReconciler(store, notificationScheduler, i18n),
  );
  const permission = useNotificationPermissionQuery();
  const today = useToday();

  useEffect(() => reconciler.reconcileNotifications(), [permission, reconciler, today]);
  // These topics cover edits, check-ins, a language change, a sync pull and an import.
  useEffect(
    () =>
      store.subscribeToChanges(['settings', 'habit', 'checkIn'], () =>
        reconciler.reconcileNotifications(),
      ),
    [reconciler, store],
  );
  // The run on entering the background covers a time zone change while the app was in use.
  useAppStateListener((status) => {
    if (status === 'active' || status === 'background') {
      reconciler.reconcileNotifications();
    }
  });
  useNotificationResponses();
  usePushRegistration(permission);

  return (
    <NotificationReconcilerContext value={reconciler}>{children}</NotificationReconcilerContext>
  );
}
