import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { ArtworkPalette } from '../palettes';

/** The letters of the rebels, burned with their seals unbroken. */
export function BurningLettersScene({ disc, midtone, ink, ivory }: ArtworkPalette): ReactElement {
  return (
    <>
      <Circle cx={60} cy={52} r={40} fill={disc} />
      <Path
        d="M38 82c-14-12-10-27-3-38 1 6 3 8 6 10-3-18 13-24 17-44 12 10 16 22 14 32 4-2 7-7 7-12 12 15 19 38 3 52Z"
        fill={midtone}
      />
      <G transform="rotate(-12 60 64)">
        <Rect x={41} y={50} width={38} height={27} rx={2} fill={ivory} />
        <Path d="m43 52 17 13 17-13" stroke={ink} strokeWidth={1.4} />
        <Circle cx={60} cy={65} r={4.2} fill={ink} />
      </G>
      <Path d="M44 83q-2-6 2-11 1 5 5 6 2-4 7-5-1 4 3 6 7-3 9-12 9 8 6 16Z" fill={disc} />
      <Path d="M27 81h66v4h-4c-4 8-15 12-29 12s-25-4-29-12h-4Z" fill={ink} />
      <Path d="m44 93-6 13m22-11v11m16-13 6 13" stroke={ink} strokeWidth={3.5} />
      <Path
        d="m34 24 4-2 2 4-4 2ZM84 14l4 1-1 4-4-1ZM100 30l3-1 1 3-3 1ZM44 10l3 1-1 3-3-1Z"
        fill={ivory}
      />
    </>
  );
}
