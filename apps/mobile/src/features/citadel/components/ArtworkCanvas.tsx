import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import {
  ARTWORK_COLORS,
  ARTWORK_HEIGHT,
  ARTWORK_WIDTH,
  type ArtworkLayer,
} from '../artwork/layers';

/** Paints `layers` over the whole parent view. */
export function ArtworkCanvas({ layers }: { layers: readonly ArtworkLayer[] }): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${ARTWORK_WIDTH} ${ARTWORK_HEIGHT}`}
      preserveAspectRatio="xMidYMax slice"
    >
      {layers.map(({ color, path }, index) =>
        color === 'outline' ? (
          <Path
            key={index}
            d={path}
            fill="none"
            stroke={ARTWORK_COLORS.outline}
            strokeWidth={0.7}
          />
        ) : (
          <Path key={index} d={path} fill={ARTWORK_COLORS[color]} />
        ),
      )}
    </Svg>
  );
}
