import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, iconSize, radius, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: LucideIcon;
  /** `radio` when exactly one chip of its group is selected. */
  role?: 'checkbox' | 'radio';
}

export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  role = 'checkbox',
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'primaryText' : 'textSecondary';
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={iconSize.sm} color={color} />}
        <Text variant="label" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primaryText, backgroundColor: colors.primaryTint },
}));
