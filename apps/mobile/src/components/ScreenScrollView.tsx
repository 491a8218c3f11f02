import type { ReactElement } from 'react';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useBottomInset } from '../hooks/useBottomInset';
import { spacing } from '../theme';

// Leaves room for a button under the focused field.
const CARET_TO_KEYBOARD_DISTANCE = 88;

/** A screen's scrolling body, with its padding and card gap. Keeps the caret above the keyboard. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps): ReactElement {
  const paddingBottom = spacing.xxl + useBottomInset();
  return (
    <KeyboardAwareScrollView
      bottomOffset={CARET_TO_KEYBOARD_DISTANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
