import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { useSettings } from '../../../hooks/useSettings';
import { NotificationPermissionNotice } from '../../reminders/components/NotificationPermissionNotice';
import { NotificationStatusRows } from '../../reminders/components/NotificationStatusRows';
import { useRequestNotificationPermission } from '../../reminders/hooks/useRequestNotificationPermission';
import { ReminderTimeRows, type ReminderTimes } from './ReminderTimeRows';

export function ReminderSettings(): ReactElement {
  const { t } = useTranslation();
  const [settings, updateSettings] = useSettings();
  const requestPermission = useRequestNotificationPermission();

  function handleTimesChange(changes: Partial<ReminderTimes>): void {
    updateSettings(changes);
    if (changes.morningTime ?? changes.eveningTime) {
      void requestPermission();
    }
  }

  return (
    <>
      <ListGroup title={t('settings.reminders')}>
        <ReminderTimeRows times={settings} onChange={handleTimesChange} />
        <NotificationStatusRows />
      </ListGroup>
      <NotificationPermissionNotice />
    </>
  );
}
