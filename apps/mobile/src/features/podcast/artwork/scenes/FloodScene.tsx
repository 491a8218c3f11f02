import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { ArtworkPalette } from '../palettes';
import { Waves } from '../Waves';

/** A temple standing in the flooded Tiber. */
export function FloodScene({ skyBottom, disc, midtone, ink, ivory }: ArtworkPalette): ReactElement {
  return (
    <>
      <Circle cx={60} cy={52} r={40} fill={disc} />
      <G transform="rotate(-6 60 70)">
        <Path d="M32 46h56v48H32Z" fill={ink} />
        <Path
          d="M60 23 96 41v6H24v-6ZM29 49h9v45h-9ZM47 49h9v45h-9ZM64 49h9v45h-9ZM82 49h9v45h-9Z"
          fill={ivory}
        />
        <Path d="M28 50h11m7 0h11m6 0h11m7 0h11" stroke={ivory} strokeWidth={3} />
        <Path d="m60 29 23 12H37Z" fill={ink} />
        <Circle cx={60} cy={36} r={2.6} fill={disc} />
      </G>
      <Waves x={-12} y={68} fill={skyBottom} />
      <Waves x={0} y={79} fill={ivory} />
      <Waves x={0} y={81.5} fill={midtone} />
      <Waves x={-12} y={94} fill={ink} />
    </>
  );
}
