import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { type ColorName, iconSize, spacing } from '../../../theme';
import { type SyncState, useSyncState } from '../hooks/useSyncState';

const APPEARANCE_BY_STATE: Record<SyncState, { icon: LucideIcon; color: ColorName }> = {
  synced: { icon: CloudCheck, color: 'success' },
  syncing: { icon: RefreshCw, color: 'primaryText' },
  unsynced: { icon: CloudUpload, color: 'primaryText' },
  offline: { icon: CloudOff, color: 'warning' },
  unreachable: { icon: CloudOff, color: 'warning' },
  failed: { icon: CloudAlert, color: 'danger' },
};

export function SyncStateLabel(): ReactElement {
  const { t } = useTranslation();
  const state = useSyncState();
  const { icon, color } = APPEARANCE_BY_STATE[state];
  return (
    <View style={styles.row}>
      <Icon icon={icon} color={color} size={iconSize.sm} />
      <Text variant="label" color={color} style={styles.label}>
        {t(`sync.states.${state}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1 },
});
