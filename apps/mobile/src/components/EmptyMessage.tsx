import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Button } from './Button';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface EmptyMessageProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyMessage({ icon, title, message, action }: EmptyMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} />
      <Text variant="sheetTitle" role="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.lg,
  },
  action: { marginTop: spacing.xs, paddingHorizontal: spacing.xxl },
});
