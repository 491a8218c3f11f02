import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '../../../components/Notice';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { isAwaitingRetry, useSyncState } from '../hooks/useSyncState';
import { TransferProgress } from './TransferProgress';

export function FirstSyncBanner(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const state = useSyncState();
  if (isAwaitingRetry(state)) {
    return (
      <Notice
        tone="warning"
        icon={CloudOff}
        title={t('sync.states.failed')}
        message={t('sync.firstSyncInterrupted')}
      />
    );
  }
  return (
    <View style={styles.banner}>
      <Spinner />
      <View style={styles.content}>
        <Text variant="button" color="primaryText">
          {t('sync.firstSync')}
        </Text>
        <TransferProgress />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.banner,
    backgroundColor: colors.primaryTint,
  },
  content: { flex: 1, gap: 2 },
}));
