import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import type { ArtworkPalette } from '../palettes';

/** The opened casket from which the plague was said to rise. */
export function CasketScene({ disc, midtone, ink, ivory }: ArtworkPalette): ReactElement {
  return (
    <>
      <Circle cx={60} cy={52} r={40} fill={disc} />
      <Path
        d="M52 78c-3-16 20-19 16-33-2-8-14-7-16-16-2-10 9-16 17-12 7 4 5 13-1 13 3-5-2-9-6-6-5 5 5 8 11 12 17 13-6 27-4 42Z"
        fill={ivory}
      />
      <Path
        d="M76 72c2-13 24-11 24-26 0-9-13-10-13-2 0 4 5 5 6 2M47 70c-1-11 11-14 8-23-3-8-14-5-12 1 1 3 5 3 5 1"
        stroke={midtone}
        strokeWidth={3}
      />
      <Path d="M32 77h58v24l2 5H82l-2-4H42l-2 4H30l2-5Z" fill={ink} />
      <Path d="M32 77 20 34c-9 4-11 13-7 26s10 20 19 17Z" fill={ink} />
      <Path d="M38 83h46v13H38ZM18 43q-2 13 7 27" stroke={disc} strokeWidth={1.5} />
      <Path d="m61 85 4.5 4.5L61 94l-4.5-4.5Z" fill={ivory} />
      <Path
        d="M86 24h.1M98 30h.1M104 18h.1M40 24h.1M108 62h.1M33 14h.1"
        stroke={ivory}
        strokeWidth={2.6}
      />
    </>
  );
}
