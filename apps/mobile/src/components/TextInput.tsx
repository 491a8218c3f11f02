import type { ComponentProps, ReactElement, Ref } from 'react';
import { TextInput as NativeTextInput } from 'react-native';

import { typography, useAppTheme } from '../theme';

export type TextInputProps = ComponentProps<typeof NativeTextInput> & {
  label: string;
  ref?: Ref<NativeTextInput>;
};

/** A themed input without a border or a visible label. */
export function TextInput({ label, style, ...inputProps }: TextInputProps): ReactElement {
  const { colors, isDark } = useAppTheme();
  return (
    <NativeTextInput
      aria-label={label}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primaryText}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[{ fontSize: typography.input.fontSize, color: colors.text }, style]}
      {...inputProps}
    />
  );
}
