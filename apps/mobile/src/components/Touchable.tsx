import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_TARGET } from '../theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  role: Role;
  /** The accessible name. It replaces the text of the children for a screen reader. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, a minimum target size and pressed feedback. */
export function Touchable({
  label,
  style,
  disabled,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET },
  pressed: { opacity: 0.8 },
  disabled: { opacity: 0.5 },
});
