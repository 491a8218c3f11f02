import { MAX_CITADEL_LEVEL } from '@portico/core';
import intersection from 'lodash/intersection';
import range from 'lodash/range';
import { describe, expect, it } from 'vitest';

import { buildScene } from './scene';
import { getStructure } from './structures';

describe('buildScene', () => {
  it.each(range(2, MAX_CITADEL_LEVEL + 1))('adds a new structure at level %i', (level) => {
    const { layers } = getStructure(level);

    expect(intersection(buildScene(level - 1), layers)).toEqual([]);
    expect(intersection(buildScene(level), layers)).toEqual(layers);
  });
});
