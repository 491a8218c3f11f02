import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { ArtworkPalette } from './palettes';

const LEAF_PAIR = 'q-1-6 4-9 1 6-4 9 5-4 10-1-5 4-10 1Z';

/** A bust with a laurel wreath, which faces right from the vertical center line. */
export function EmperorProfile({ midtone, ivory }: ArtworkPalette): ReactElement {
  return (
    <>
      <Path
        d="M60 32c8-7 25-6 29 5l1 8-1 2 5 9-4 2 1 3-2 1 1 2-1 2c1 5-3 7-11 5l-1 7q3 5 8 7a40 40 0 0 1-25 9Z"
        fill={ivory}
      />
      <Path d="m82 48 4-.5M72 51c-5-2-5 7 0 7M72 63q2 6 6 8" stroke={midtone} strokeWidth={1.3} />
      <Path d={`M62 48${LEAF_PAIR}M68 44${LEAF_PAIR}M74 40${LEAF_PAIR}`} fill={midtone} />
    </>
  );
}
