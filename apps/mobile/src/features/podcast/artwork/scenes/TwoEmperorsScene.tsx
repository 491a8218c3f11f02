import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { EmperorProfile } from '../EmperorProfile';
import type { ArtworkPalette } from '../palettes';

/** One coin that bears the heads of two emperors. */
export function TwoEmperorsScene(palette: ArtworkPalette): ReactElement {
  const { disc, midtone, ink } = palette;
  return (
    <>
      <Path d="M60 0h60v120H60Z" fill={ink} opacity={0.45} />
      <Circle cx={60} cy={54} r={44} fill={disc} />
      <Path d="M60 14a40 40 0 0 1 0 80Z" fill={midtone} />
      <Path d="M60 14a40 40 0 0 0 0 80" stroke={ink} strokeWidth={1.6} strokeDasharray="0.1 4" />
      <EmperorProfile {...palette} />
      <G transform="translate(120 0) scale(-1 1)">
        <EmperorProfile {...palette} ivory={ink} midtone={disc} />
      </G>
    </>
  );
}
