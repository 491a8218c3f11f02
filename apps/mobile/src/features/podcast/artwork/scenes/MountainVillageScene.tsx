import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import type { ArtworkPalette } from '../palettes';

/** Halala under the Taurus Mountains, with one lit window. */
export function MountainVillageScene({ disc, midtone, ink, ivory }: ArtworkPalette): ReactElement {
  return (
    <>
      <Circle cx={66} cy={46} r={34} fill={disc} />
      <Path d="M0 68 14 54l7 6 21-31 25 35 20-22 33 36v28H0Z" fill={midtone} />
      <Path d="m42 29 12 17-7-3-4 7-5-7-7 2ZM87 42l11 12-7-1-4 5-3-6-6 0Z" fill={ivory} />
      <Path
        d="m42 29 25 35 18 30H52l-8-28 3-14ZM87 42l33 36v16H98l-9-26Z"
        fill={ink}
        opacity={0.3}
      />
      <Path
        d="M0 92q30-8 60-2t60-2v18H0ZM17 92c-6-9-2-22 1-30 4 8 8 21 2 30ZM101 92c-5-7-2-17 1-24 3 7 6 17 2 24Z"
        fill={ink}
      />
      <Path d="M29 86h17v13H29ZM50 80l11-8 11 8v21H50ZM76 88h16v11H76Z" fill={ivory} />
      <Path
        d="m26 87 4-7h15l4 7ZM73 89l4-7h14l4 7ZM46 81l15-12 15 12-2 2-13-9-13 9ZM35 91h5v8h-5ZM82 92h4v4h-4Z"
        fill={ink}
      />
      <Path d="M57 94v-7a4 4 0 0 1 8 0v7Z" fill={disc} stroke={ink} strokeWidth={1.6} />
    </>
  );
}
