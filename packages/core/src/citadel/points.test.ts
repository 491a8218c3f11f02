import { describe, expect, it } from 'vitest';

import { calculateCitadel, type Citadel, POINTS_PER_RECORD } from './points';

function buildCitadel(points: number): Citadel {
  const journalEntry = points / POINTS_PER_RECORD.journalEntry;
  return calculateCitadel({ book: 0, episode: 0, exercise: 0, journalEntry, checkIn: 0 });
}

describe('calculateCitadel', () => {
  it('weights each source', () => {
    const citadel = calculateCitadel({
      book: 1,
      episode: 2,
      exercise: 3,
      journalEntry: 4,
      checkIn: 7,
    });

    expect(citadel.points).toBe(50 + 60 + 30 + 20 + 14);
  });

  it.each([
    [1, 0],
    [1, 95],
    [2, 100],
    [11, 1095],
  ])('returns level %i at %i points', (expectedLevel, points) => {
    expect(buildCitadel(points).level).toBe(expectedLevel);
  });

  it('measures progress within the current level', () => {
    expect(buildCitadel(145)).toMatchObject({ levelFraction: 0.45, pointsToNextLevel: 55 });
  });

  it.each([1100, 1150, 1200, 50_000])(
    'returns level 12 with full progress at %i points',
    (points) => {
      expect(buildCitadel(points)).toMatchObject({
        level: 12,
        levelFraction: 1,
        pointsToNextLevel: null,
      });
    },
  );
});
