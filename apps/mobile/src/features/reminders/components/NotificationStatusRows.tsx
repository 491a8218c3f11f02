import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { useAppStateListener } from '../../../hooks/useAppStateListener';
import { useDependencies } from '../../../hooks/useDependencies';
import { useEnableNotifications } from '../hooks/useEnableNotifications';
import { useNotificationPermissionQuery } from '../hooks/useNotificationPermissionQuery';
import { useNotificationReconciler } from '../hooks/useNotificationReconciler';

export function NotificationStatusRows(): ReactElement {
  const { t } = useTranslation();
  const { systemSettings } = useDependencies();
  const reconciler = useNotificationReconciler();
  const isGranted = useNotificationPermissionQuery() === 'granted';
  const enableNotifications = useEnableNotifications();

  // After the user allows exact alarms, an alarm stays inexact until it is scheduled again.
  useAppStateListener((status) => {
    if (status === 'active' && systemSettings.hasExactAlarmSettings) {
      reconciler.rescheduleNotifications();
    }
  });

  return (
    <>
      <ListRow
        icon={Bell}
        title={t('reminders.status.title')}
        value={t(isGranted ? 'reminders.status.on' : 'reminders.status.off')}
        onPress={enableNotifications}
      />
      {isGranted && systemSettings.hasExactAlarmSettings && (
        <ListRow
          icon={AlarmClock}
          title={t('reminders.exactAlarms.title')}
          description={t('reminders.exactAlarms.description')}
          onPress={systemSettings.openExactAlarmSettings}
        />
      )}
    </>
  );
}
