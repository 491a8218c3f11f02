import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../theme';
import { FieldError } from './FieldError';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

type TextFieldProps = TextInputProps & { errorMessage?: string };

/** The error sits above the input, where neither the keyboard nor a long text can hide it. */
export function TextField({
  label,
  errorMessage,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <FieldError message={errorMessage} />
      <TextInput
        label={label}
        style={[styles.input, errorMessage !== undefined && styles.invalid, style]}
        {...inputProps}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  input: {
    minHeight: 48,
    padding: spacing.md,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
}));
