import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import type { ArtworkPalette } from '../palettes';

/** The water clock of the courtroom, and a bee. */
export function WaterClockScene({ disc, midtone, ink, ivory }: ArtworkPalette): ReactElement {
  return (
    <>
      <Circle cx={60} cy={52} r={40} fill={disc} />
      <Path d="M37 30c-13-3-12 14 3 14M75 30c13-3 12 14-3 14" stroke={ink} strokeWidth={3} />
      <Path d="M33 22h46v5h-3c1 16-6 27-16 30v4h-8v-4c-10-3-17-14-16-30h-3Z" fill={ink} />
      <Path d="m41 37 5-4 5 4 5-4 5 4 5-4 5 4" stroke={disc} strokeWidth={1.8} />
      <Path
        d="M56 63c3 5 5 7 5 10a5 5 0 0 1-10 0c0-3 2-5 5-10Z"
        fill={ivory}
        stroke={midtone}
        strokeWidth={1}
      />
      <Path d="M28 85h56c-2 9-10 14-20 16l4 5H44l4-5c-10-2-18-7-20-16Z" fill={ink} />
      <Ellipse cx={56} cy={85} rx={27} ry={3.5} fill={ivory} stroke={ink} strokeWidth={2} />
      <G transform="rotate(20 92 62)">
        <Path
          d="M91 58c-9-9-3-16 1-13 2 2 2 7-1 13Zm1 0c2-12 11-12 11-7 0 3-5 6-11 7Z"
          fill={ivory}
        />
        <Ellipse cx={93} cy={63} rx={9} ry={6} fill={ink} />
        <Circle cx={83} cy={62} r={3.8} fill={ink} />
        <Path d="M91 58.5v9M96 59v8" stroke={disc} strokeWidth={2} />
        <Path d="M101 63h4M82 59l-3-4" stroke={ink} strokeWidth={1.3} />
      </G>
    </>
  );
}
