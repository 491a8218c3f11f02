import { GATEWAY, TOWERS, WALLS } from './fortifications';
import { AQUEDUCT, GROVE, STAIRWAY, THEATER } from './slopes';
import { ALTAR, ROTUNDA, STATUE, STOA, TEMPLE } from './summit';

/** One structure per level, in level order. */
export const STRUCTURES = [
  { id: 'altar', layers: ALTAR },
  { id: 'stairway', layers: STAIRWAY },
  { id: 'gateway', layers: GATEWAY },
  { id: 'grove', layers: GROVE },
  { id: 'walls', layers: WALLS },
  { id: 'stoa', layers: STOA },
  { id: 'towers', layers: TOWERS },
  { id: 'aqueduct', layers: AQUEDUCT },
  { id: 'theater', layers: THEATER },
  { id: 'rotunda', layers: ROTUNDA },
  { id: 'statue', layers: STATUE },
  { id: 'temple', layers: TEMPLE },
] as const;

export function getStructure(level: number): (typeof STRUCTURES)[number] {
  const structure = STRUCTURES[level - 1];
  if (!structure) {
    throw new RangeError(`level ${level} must be from 1 to ${STRUCTURES.length}`);
  }
  return structure;
}
