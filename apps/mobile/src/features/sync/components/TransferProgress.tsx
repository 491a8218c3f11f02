import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import { useSyncServices } from '../hooks/useSyncServices';
import { useUnsyncedCountsQuery } from '../hooks/useUnsyncedCountsQuery';

/** A pull has no bar, because the server does not send a total. */
export function TransferProgress(): ReactElement {
  const { t } = useTranslation();
  const { phase, recordCount } = useStore(useSyncServices().engine.progressStore);
  const totalCount = recordCount + useUnsyncedCountsQuery().pendingCount;
  if (recordCount === 0) {
    return <Text variant="secondary">{t('sync.starting')}</Text>;
  }
  if (phase === 'pull') {
    return <Text variant="secondary">{t('sync.pullProgress', { recordCount })}</Text>;
  }
  return (
    <View style={styles.progress}>
      <Text variant="secondary">{t('sync.pushProgress', { recordCount, totalCount })}</Text>
      <ProgressBar label={t('sync.firstSync')} fraction={recordCount / totalCount} />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.xs, marginBottom: spacing.xs } });
