import { toCalendarDate, toTimeOfDay } from '@portico/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../components/Text';
import { LAST_SYNCED_AT } from '../../../db/syncRepository';
import { useDeviceValue } from '../../../hooks/useDeviceValue';
import { useToday } from '../../../hooks/useToday';
import { useFormatters } from '../../../i18n/useFormatters';

export function LastSyncedText(): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const today = useToday();
  const [lastSyncedAt] = useDeviceValue(LAST_SYNCED_AT);

  function describeSyncTime(syncedAt: number): string {
    const date = toCalendarDate(syncedAt);
    const time = formatTime(toTimeOfDay(syncedAt));
    return date === today
      ? t('sync.lastSyncedToday', { time })
      : t('sync.lastSynced', { date: formatDate(date, 'long'), time });
  }

  return (
    <Text variant="secondary" color="textSecondary">
      {lastSyncedAt === null ? t('sync.neverSynced') : describeSyncTime(lastSyncedAt)}
    </Text>
  );
}
