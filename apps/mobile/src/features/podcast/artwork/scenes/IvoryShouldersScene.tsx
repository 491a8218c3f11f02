import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import type { ArtworkPalette } from '../palettes';

const STAR = 'q0 4 4 4-4 0-4 4 0-4-4-4 4 0 4-4Z';

/** The dream of the boy whose ivory shoulders carry the world. */
export function IvoryShouldersScene({ disc, midtone, ink, ivory }: ArtworkPalette): ReactElement {
  return (
    <>
      <Circle cx={60} cy={39} r={30} fill={disc} />
      <Path
        d="M30 39h60M35 23q25 7 50 0M35 55q25-7 50 0M60 9v60M60 9c-21 14-21 46 0 60M60 9c21 14 21 46 0 60"
        stroke={midtone}
        strokeWidth={1}
        opacity={0.55}
      />
      <Path
        d="M47 106c0-8-2-13-5-19l-17-8q-4-2-3-7l7-21-1-7q2-4 5 1l3 8-5 18 14 4q7 1 10-2h10q3 3 10 2l14-4-5-18 3-8q3-5 5-1l-1 7 7 21q1 5-3 7l-17 8c-3 6-5 11-5 19Z"
        fill={ivory}
      />
      <Ellipse cx={60} cy={67} rx={8.5} ry={10} fill={ivory} stroke={ink} strokeWidth={1.2} />
      <Path
        d="M51 67a4 4 0 0 1 0-7 5 5 0 0 1 6-5 5 5 0 0 1 7 0 5 5 0 0 1 5 5 4 4 0 0 1 0 7l-3-5q-6 3-12 0Z"
        fill={ink}
      />
      <Path d="m55 68 2.5.5m5 0L65 68M48 89q6 3 11 0" stroke={ink} strokeWidth={1.1} />
      <Path d="m70 75 7-1c0 14-5 25-13 32H47v-4c12-4 21-14 23-27Z" fill={ink} />
      <Path
        d={`M15 22${STAR}M104 14${STAR}M108 52${STAR}M11 84${STAR}M102 88${STAR}`}
        fill={ivory}
      />
    </>
  );
}
