import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import { LionHead } from '../LionHead';
import type { ArtworkPalette } from '../palettes';
import { Waves } from '../Waves';

/** Two lions swimming the Danube. */
export function LionsScene(palette: ArtworkPalette): ReactElement {
  const { skyBottom, disc, midtone, ink, ivory } = palette;
  return (
    <>
      <Circle cx={60} cy={52} r={40} fill={disc} />
      <G transform="translate(81 53) rotate(9) scale(0.82)">
        <LionHead {...palette} />
      </G>
      <Waves x={-4} y={68} fill={skyBottom} />
      <G transform="translate(41 62) rotate(-7)">
        <LionHead {...palette} />
      </G>
      <Waves x={-19} y={81} fill={ivory} />
      <Waves x={-19} y={83.5} fill={midtone} />
      <Waves x={-7} y={95} fill={ink} />
    </>
  );
}
