import type { GatedItem } from '@portico/core';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconBadge } from '../../../components/IconBadge';
import { Text } from '../../../components/Text';
import { useContentAccess } from '../hooks/useContentAccess';

interface LockedContentCardProps {
  item: GatedItem;
  message: string;
}

/** A card with a lock, `message` and a button that opens the paywall. */
export function LockedContentCard({ item, message }: LockedContentCardProps): ReactElement {
  const { t } = useTranslation();
  const { requestAccess } = useContentAccess();
  return (
    <Card style={styles.card}>
      <IconBadge icon={Lock} size={48} />
      <Text align="center">{message}</Text>
      <Button
        label={t('subscription.unlock')}
        onPress={() => requestAccess(item)}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  button: { alignSelf: 'stretch' },
});
