import {
  type CheckInKey,
  type DailyEntryType,
  resolveEveningReminderDate,
  toCalendarDate,
} from '@portico/core';
import { CommonActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/toastStore';
import { setCheckIn } from '../../../db/checkInRepository';
import { IS_ONBOARDED } from '../../../db/settingsRepository';
import { useDependencies } from '../../../hooks/useDependencies';
import { useDeviceValue } from '../../../hooks/useDeviceValue';
import { useSettings } from '../../../hooks/useSettings';
import { useStoreMutation } from '../../../hooks/useStoreMutation';
import { useFormatters } from '../../../i18n/useFormatters';
import { type StackRoutes, useStackNavigation } from '../../../navigation/routes';
import type { NotificationResponse } from '../../../platform/notificationScheduler';
import { reminderPayloadSchema } from '../reminderNotification';

export function useNotificationResponses(): void {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { notificationScheduler } = useDependencies();
  const [{ eveningTime }] = useSettings();
  const navigation = useStackNavigation();
  const [isOnboarded] = useDeviceValue(IS_ONBOARDED);

  // `date` is the date of the reminder, which precedes today after midnight.
  const { mutate: recordCheckIn } = useStoreMutation((store, { habitId, date }: CheckInKey) => {
    const isRecorded = setCheckIn(
      store,
      { habitId, date, isDone: true },
      toCalendarDate(Date.now()),
    );
    showToast({
      message: isRecorded
        ? t('reminders.checkInRecorded', { date: formatDate(date, 'weekdayMonthDay') })
        : t('reminders.checkInRefused'),
    });
  });

  /** Closes the screens above the tabs. An open editor stores its draft as it closes. */
  function openAboveTabs<Name extends keyof StackRoutes>(
    name: Name,
    params: StackRoutes[Name],
  ): void {
    navigation.dispatch((state) =>
      CommonActions.reset({
        index: 1,
        routes: [
          { name: 'Tabs', key: state.routes[0]?.key },
          { name, params },
        ],
      }),
    );
  }

  function openDailyEditor(type: DailyEntryType): void {
    const now = Date.now();
    const date =
      type === 'evening' ? resolveEveningReminderDate(eveningTime, now) : toCalendarDate(now);
    openAboveTabs('JournalEditor', { type, date });
  }

  const handleResponse = useEffectEvent(({ action, payload }: NotificationResponse) => {
    const { data: target } = reminderPayloadSchema.safeParse(payload);
    if (!target || !isOnboarded) {
      return;
    }
    if ('entryType' in target) {
      openDailyEditor(target.entryType);
    } else if (action === 'done') {
      recordCheckIn(target);
    } else {
      openAboveTabs('Habits', undefined);
    }
  });

  useEffect(
    () => notificationScheduler.subscribeToResponses((response) => handleResponse(response)),
    [notificationScheduler],
  );
}
