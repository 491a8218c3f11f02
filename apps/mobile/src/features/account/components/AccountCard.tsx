import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { IconBadge } from '../../../components/IconBadge';
import { Text } from '../../../components/Text';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { spacing } from '../../../theme';
import { SyncDetails } from '../../sync/components/SyncDetails';
import { SyncStateLabel } from '../../sync/components/SyncStateLabel';
import { useAccount } from '../hooks/useAccount';
import { GuestCard } from './GuestCard';

export function AccountCard(): ReactElement {
  const account = useAccount();
  const isCompact = useIsCompactLayout();
  if (!account) {
    return <GuestCard />;
  }
  return (
    <Card>
      <View style={styles.identity}>
        {!isCompact && <IconBadge icon={UserRound} size={48} />}
        <View style={styles.labels}>
          <Text
            variant="cardTitle"
            role="heading"
            numberOfLines={isCompact ? undefined : 1}
            ellipsizeMode="middle"
          >
            {account.email}
          </Text>
          <SyncStateLabel />
        </View>
      </View>
      <SyncDetails />
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1, gap: 2 },
});
