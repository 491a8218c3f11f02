import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { type ColorName, createThemedStyles, radius, spacing, useAppTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The `inverse` variants are for use on a gradient. */
const CONTENT_COLORS = {
  primary: 'onAccent',
  outline: 'primaryText',
  text: 'primaryText',
  danger: 'onAccent',
  dangerText: 'danger',
  inverse: 'onInverse',
  inverseOutline: 'onAccent',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: LucideIcon;
  isPill?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isPill = false,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      role="button"
      label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isPill && styles.pill, style]}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {icon && !isLoading && <Icon icon={icon} color={color} size={18} />}
      <Text
        variant="button"
        color={color}
        align="center"
        maxFontSizeMultiplier={isPill ? 1.2 : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 50,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  pill: { minHeight: 44, borderRadius: radius.full },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  outline: { borderColor: colors.primaryText },
  text: { paddingHorizontal: spacing.sm },
  danger: { backgroundColor: colors.dangerFill },
  dangerText: { paddingHorizontal: spacing.sm },
  inverse: { paddingHorizontal: spacing.xs, backgroundColor: colors.onAccent },
  inverseOutline: { paddingHorizontal: spacing.xs, borderColor: colors.accentOutline },
}));
