import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { type ColorName, useAppTheme } from '../theme';
import { MARK_PATH } from '../theme/mark';

interface PorticoMarkProps {
  size: number;
  color?: ColorName;
}

export function PorticoMark({ size, color = 'primaryText' }: PorticoMarkProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path d={MARK_PATH} fill={colors[color]} fillRule="evenodd" />
    </Svg>
  );
}
