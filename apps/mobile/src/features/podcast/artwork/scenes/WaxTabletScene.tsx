import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { ArtworkPalette } from '../palettes';

const GRAPE_CENTERS = [
  [24, 97],
  [20, 90],
  [28, 90],
  [16, 83],
  [32, 83],
  [24, 82],
];

/** A writing tablet with its exercise abandoned, a stylus and harvest grapes. */
export function WaxTabletScene({ disc, midtone, ink, ivory }: ArtworkPalette): ReactElement {
  return (
    <>
      <Circle cx={60} cy={52} r={40} fill={disc} />
      <G transform="rotate(-7 60 62)">
        <Rect x={21} y={36} width={38} height={52} rx={4} fill={ivory} />
        <Rect x={61} y={36} width={38} height={52} rx={4} fill={ivory} />
        <Path d="M26 41h28v42H26ZM66 41h28v42H66Z" fill={ink} />
        <Path d="M56.5 48h7M56.5 76h7" stroke={midtone} strokeWidth={2.5} />
        <Path d="M31 49h8m3 0h7M31 55h4m3 0h11M31 61h6" stroke={disc} strokeWidth={1.8} />
      </G>
      <Path d="m77 66 3-9 21-34 5-3 3 2-1 6-24 32Z" fill={disc} stroke={ink} strokeWidth={1.4} />
      <Path d="M24 76c-9 2-15-3-16-11 9-2 15 3 16 11Z" fill={ink} />
      <Path d="M24 78q1-7 7-9" stroke={disc} strokeWidth={1.8} />
      {GRAPE_CENTERS.map(([cx, cy]) => (
        <Circle
          key={`${cx},${cy}`}
          cx={cx}
          cy={cy}
          r={4.6}
          fill={ink}
          stroke={disc}
          strokeWidth={1}
        />
      ))}
    </>
  );
}
