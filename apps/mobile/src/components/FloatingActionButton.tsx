import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useBottomInset } from '../hooks/useBottomInset';
import { createThemedStyles, iconSize, radius, spacing } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_SIZE = 52;

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * spacing.xl;

interface FloatingActionButtonProps {
  label: string;
  onPress: () => void;
}

export function FloatingActionButton({ label, onPress }: FloatingActionButtonProps): ReactElement {
  const styles = useStyles();
  const bottom = spacing.xl + useBottomInset();
  return (
    <Touchable
      role="button"
      label={label}
      onPress={() => onPress()}
      style={[styles.button, { bottom }]}
    >
      <Icon icon={Plus} color="onAccent" size={iconSize.lg} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: spacing.xl,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primary,
    boxShadow: `0 6px 14px -4px ${colors.primary}`,
  },
}));
