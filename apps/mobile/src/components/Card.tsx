import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles, radius, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface CardProps {
  children: ReactNode;
  title?: string;
  icon?: LucideIcon;
  /** Rendered at the end of the heading row. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, title, icon, accessory, style }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <View style={styles.heading}>
          {icon && <Icon icon={icon} />}
          <Text variant="cardTitle" role="heading" style={styles.title}>
            {title}
          </Text>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}));
