import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { queueRecordsWithStatus } from '../../../db/syncQueueRepository';
import { LAST_SYNCED_AT } from '../../../db/syncRepository';
import { useDeviceValue } from '../../../hooks/useDeviceValue';
import { useStoreMutation } from '../../../hooks/useStoreMutation';
import { useSyncServices } from '../hooks/useSyncServices';
import { isAwaitingRetry, useSyncState } from '../hooks/useSyncState';
import { useUnsyncedCountsQuery } from '../hooks/useUnsyncedCountsQuery';
import { LastSyncedText } from './LastSyncedText';
import { TransferProgress } from './TransferProgress';

export function SyncDetails(): ReactElement {
  const { t } = useTranslation();
  const { scheduler } = useSyncServices();
  const state = useSyncState();
  const [lastSyncedAt] = useDeviceValue(LAST_SYNCED_AT);
  const { pendingCount, rejectedCount } = useUnsyncedCountsQuery();
  const { mutate: retryRejectedRecords } = useStoreMutation((store) => {
    queueRecordsWithStatus(store, 'rejected');
    scheduler.restartSync();
  });
  return (
    <>
      <View>
        {state === 'syncing' && lastSyncedAt === null ? <TransferProgress /> : <LastSyncedText />}
        {pendingCount > 0 && (
          <Text variant="secondary" color="textSecondary">
            {t('sync.pending', { count: pendingCount })}
          </Text>
        )}
      </View>
      {isAwaitingRetry(state) && <Text variant="secondary">{t('sync.retryMessage')}</Text>}
      {rejectedCount > 0 && (
        <Notice
          tone="warning"
          title={t('sync.rejected', { count: rejectedCount })}
          message={t('sync.rejectedMessage')}
          action={{ label: t('common.retry'), onPress: retryRejectedRecords }}
        />
      )}
      <Button
        variant="outline"
        icon={RefreshCw}
        label={t('sync.syncNow')}
        isLoading={state === 'syncing'}
        isDisabled={state === 'offline'}
        onPress={() => scheduler.restartSync()}
      />
    </>
  );
}
