import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { ArtworkPalette } from '../palettes';

const SHIELD_OFFSETS = [3.5, 26.5, 49.5, 72.5, 95.5];

/** The storm that broke over the locked shields of a surrounded legion. */
export function RainScene({ disc, midtone, ink, ivory }: ArtworkPalette): ReactElement {
  return (
    <>
      <Circle cx={72} cy={42} r={33} fill={disc} />
      <Path
        d="m24 55-3 9m13-9-5 15m15-15-3 9m35-9-5 15m15-15-3 9m13-9-5 15M17 72l-1 3m23-5-1 3m43-3-1 3"
        stroke={ivory}
        strokeWidth={1.8}
      />
      <Path
        d="M24 50a11 11 0 0 1 0-22 19 19 0 0 1 35-6 13 13 0 0 1 20 10c14-4 21 18 5 18Z"
        fill={ink}
      />
      <Path d="M56 34h12l-7 15h9L50 76l5-20h-8Z" fill={ivory} />
      {SHIELD_OFFSETS.map((x) => (
        <G key={x} transform={`translate(${x} 80)`}>
          <Rect width={21} height={30} rx={4} fill={ink} />
          <Path d="M10.5 4v20M4 7l13 14M17 7 4 21" stroke={midtone} strokeWidth={1.4} />
          <Circle cx={10.5} cy={14} r={3.2} fill={disc} />
        </G>
      ))}
    </>
  );
}
