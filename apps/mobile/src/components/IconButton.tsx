import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { type ColorName, createThemedStyles, radius } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  isSelected,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isSelected && styles.selected]}
    >
      <Icon icon={icon} size={22} color={isSelected ? 'primaryText' : color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.button },
  selected: { backgroundColor: colors.primaryTint },
}));
