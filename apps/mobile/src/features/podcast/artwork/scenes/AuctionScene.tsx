import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import type { ArtworkPalette } from '../palettes';

/** A palace vase with a price tag, a goblet and a jewel. */
export function AuctionScene({ disc, midtone, ink, ivory }: ArtworkPalette): ReactElement {
  return (
    <>
      <Circle cx={60} cy={52} r={40} fill={disc} />
      <Path d="M48 31c-17-5-18 10-10 21M64 31c17-5 18 10 10 21" stroke={ink} strokeWidth={3} />
      <Path
        d="M43 22h26v4l-5 3v11c12 3 17 11 16 21-1 15-11 27-19 36l8 9H43l8-9c-8-9-18-21-19-36-1-10 4-18 16-21V29l-5-3Z"
        fill={ink}
      />
      <Path
        d="M37 54h38M38 69h36M38 64l4.5-5 4.5 5 4.5-5 4.5 5 4.5-5 4.5 5 4.5-5 4.5 5"
        stroke={disc}
        strokeWidth={1.6}
      />
      <Path d="m87 43 9-1 13 17-12 9-13-17Z" fill={ivory} />
      <Path d="M78 35q9 1 12 12M93 55l8 3m-3-6-2 9" stroke={midtone} strokeWidth={1.6} />
      <Path d="M11 72h26c0 11-4 17-11 19v9l7 5H15l7-5v-9c-7-2-11-8-11-19Z" fill={ivory} />
      <Path d="M16 78h16" stroke={midtone} strokeWidth={1.6} />
      <Path d="M82 83h18l6 8-15 15-15-15Z" fill={ivory} />
      <Path d="M77 91h28M88 83l-3 8 6 14 6-14-3-8" stroke={midtone} strokeWidth={1} />
    </>
  );
}
