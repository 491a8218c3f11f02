import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius } from '../theme';
import { Icon } from './Icon';

interface IconBadgeProps {
  icon: LucideIcon;
  size?: number;
  isDanger?: boolean;
}

export function IconBadge({ icon, size = 64, isDanger = false }: IconBadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isDanger && styles.danger, { width: size, height: size }]}>
      <Icon
        icon={icon}
        size={Math.round(size * 0.46)}
        color={isDanger ? 'danger' : 'primaryText'}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primaryTint,
  },
  danger: { backgroundColor: colors.dangerTint },
}));
