import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { useEnableNotifications } from '../hooks/useEnableNotifications';
import { useHasRemindersQuery } from '../hooks/useHasRemindersQuery';
import { useNotificationPermissionQuery } from '../hooks/useNotificationPermissionQuery';

export function NotificationPermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const permission = useNotificationPermissionQuery();
  const hasReminders = useHasRemindersQuery();
  const enableNotifications = useEnableNotifications();
  if (!hasReminders || permission === undefined || permission === 'granted') {
    return null;
  }
  const label = t(
    permission === 'requestable' ? 'onboarding.permission.allow' : 'reminders.notice.openSettings',
  );
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      title={t('reminders.notice.title')}
      message={t('reminders.notice.message')}
      action={{ label, onPress: enableNotifications }}
    />
  );
}
