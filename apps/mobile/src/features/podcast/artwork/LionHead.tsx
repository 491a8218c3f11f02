import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import type { ArtworkPalette } from './palettes';

/** A lion's head, 52 units wide and centered on the origin. */
export function LionHead({ disc, ink, ivory }: ArtworkPalette): ReactElement {
  return (
    <>
      <Path
        d="M0-27 6-21 14-24 16-16 24-14 21-6 27 0 21 6 24 14 16 16 14 24 6 22 0 28-6 22-14 24-16 16-24 14-21 6-27 0-21-6-24-14-16-16-14-24-6-21Z"
        fill={ink}
      />
      <Circle cx={-11} cy={-12} r={4} fill={disc} />
      <Circle cx={11} cy={-12} r={4} fill={disc} />
      <Path d="M0-14c9 0 14 5 13 13L8 13q-8 9-16 0l-5-14c-1-8 4-13 13-13Z" fill={ivory} />
      <Path d="M-4.5 4h9L0 9ZM-10-5l7 1c0 4-6 4-7-1ZM10-5 3-4c0 4 6 4 7-1Z" fill={ink} />
      <Path d="M-3-4-4 4M3-4 4 4M0 8v3l-4 2m4-2 4 2" stroke={ink} strokeWidth={1.1} />
    </>
  );
}
