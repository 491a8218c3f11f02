import { MAX_CITADEL_LEVEL } from '@portico/core';

import { LANDSCAPE, SUN_RAYS } from './landscape';
import type { ArtworkLayer } from './layers';
import { STRUCTURES } from './structures';

/** Returns the landscape, the structures up to `level`, and the outlines of the later ones. */
export function buildScene(level: number): ArtworkLayer[] {
  const outlinePaths = STRUCTURES.slice(level)
    .flatMap(({ layers }) => layers)
    .filter(({ isDetail }) => !isDetail)
    .map(({ path }) => path);
  return [
    ...(level === MAX_CITADEL_LEVEL ? SUN_RAYS : []),
    ...LANDSCAPE,
    { color: 'outline', path: outlinePaths.join('') },
    ...STRUCTURES.slice(0, level).flatMap(({ layers }) => layers),
  ];
}
