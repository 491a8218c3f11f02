import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import type { ArtworkPalette } from '../palettes';

/** A sentry beside the emperor's tent, as the sun sets on the Danube. */
export function SentryScene({ disc, midtone, ink, ivory }: ArtworkPalette): ReactElement {
  return (
    <>
      <Circle cx={60} cy={66} r={40} fill={disc} />
      <Path d="M0 84q22-8 50-2t70-3v27H0Z" fill={midtone} />
      <Path d="M0 100q60-8 120 0v6H0ZM60 100l4-20 24-17 24 17 4 20Z" fill={ink} />
      <Path d="M88 76q-1 14-8 22h16q-7-8-8-22ZM88 50l12 4-12 4Z" fill={ivory} />
      <Path d="M88 50v15M55 34v64" stroke={ink} strokeWidth={1.6} />
      <Path d="m55 22 3 11-3 3-3-3ZM32 47c-2-13 15-16 19-7l-5 3c-3-4-9-2-9 4Z" fill={ink} />
      <Circle cx={42} cy={47.5} r={5} fill={ink} />
      <Path
        d="M39 51h5v3l4 2 3 7h6v4h-9l-1-2 2 16h-3v15l3 3h-7l-1-17-2 14 1 3h-6l1-13-11 2c4-11 4-25 11-32l4-2Z"
        fill={ink}
      />
      <Path d="M16 18h.1M34 10h.1M84 14h.1M104 24h.1M10 40h.1" stroke={ivory} strokeWidth={2} />
    </>
  );
}
