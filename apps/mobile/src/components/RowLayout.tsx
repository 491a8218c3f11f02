import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { createThemedStyles, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export interface RowLayoutProps {
  title: string;
  description?: string;
  value?: string;
  icon?: LucideIcon;
  isDanger?: boolean;
  accessory?: ReactNode;
}

/** A non-interactive row of a `ListGroup`, and the content of the interactive ones. */
export function RowLayout({
  title,
  description,
  value,
  icon,
  isDanger = false,
  accessory,
}: RowLayoutProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const valueText = value !== undefined && <Text color="textSecondary">{value}</Text>;
  return (
    <View style={styles.row}>
      {icon && !isCompact && <Icon icon={icon} color={isDanger ? 'danger' : 'primaryText'} />}
      <View style={styles.labels}>
        <Text variant="input" color={isDanger ? 'danger' : 'text'}>
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="secondary" color="textSecondary">
            {description}
          </Text>
        )}
        {isCompact && valueText}
      </View>
      {!isCompact && valueText}
      {accessory}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  labels: { flex: 1 },
}));
