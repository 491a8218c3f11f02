export const MAX_CITADEL_LEVEL = 12;
export const MAX_SCORED_ENTRIES_PER_DAY = 2;
const POINTS_PER_LEVEL = 100;

export const POINT_SOURCES = ['book', 'episode', 'exercise', 'journalEntry', 'checkIn'] as const;
type PointSource = (typeof POINT_SOURCES)[number];

export const POINTS_PER_RECORD: Record<PointSource, number> = {
  book: 50,
  episode: 30,
  exercise: 10,
  journalEntry: 5,
  checkIn: 2,
};

/** The number of records that earn points. `journalEntry` has the daily limit applied. */
export type ScoredRecordCounts = Record<PointSource, number>;

export interface Citadel {
  recordCounts: ScoredRecordCounts;
  points: number;
  level: number;
  /** Progress toward the next level, from 0 to 1. It is 1 at `MAX_CITADEL_LEVEL`. */
  levelFraction: number;
  /** Null at `MAX_CITADEL_LEVEL`. */
  pointsToNextLevel: number | null;
}

export function calculateCitadel(recordCounts: ScoredRecordCounts): Citadel {
  const points = POINT_SOURCES.reduce(
    (sum, source) => sum + recordCounts[source] * POINTS_PER_RECORD[source],
    0,
  );
  const level = Math.min(Math.floor(points / POINTS_PER_LEVEL) + 1, MAX_CITADEL_LEVEL);
  const isMaxLevel = level === MAX_CITADEL_LEVEL;
  const pointsInLevel = points % POINTS_PER_LEVEL;
  return {
    recordCounts,
    points,
    level,
    levelFraction: isMaxLevel ? 1 : pointsInLevel / POINTS_PER_LEVEL,
    pointsToNextLevel: isMaxLevel ? null : POINTS_PER_LEVEL - pointsInLevel,
  };
}
