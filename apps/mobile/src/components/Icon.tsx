import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, iconSize, useAppTheme } from '../theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({
  icon: Glyph,
  color = 'primaryText',
  size = iconSize.md,
  isFilled = false,
}: IconProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}
