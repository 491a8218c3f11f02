import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, type TextVariant, typography, useAppTheme } from '../theme';

// Display sizes grow less than body text, as the system text styles of both platforms do.
const MAX_SCALED_FONT_SIZE = 38;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  maxFontSizeMultiplier = MAX_SCALED_FONT_SIZE / typography[variant].fontSize,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
