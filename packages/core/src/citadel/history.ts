import type { CalendarDate } from '../dates';
import { MAX_SCORED_ENTRIES_PER_DAY, POINTS_PER_RECORD } from './points';

/** `book` and `episode` are completions. `reading` and `listening` are an item's latest session. */
export type CitadelActivity = { date: CalendarDate } & (
  | { kind: 'book'; bookId: number }
  | { kind: 'reading'; sectionId: string }
  | { kind: 'episode' | 'listening'; episodeId: string }
  | { kind: 'exercise'; principleId: string }
  | { kind: 'journalEntry' | 'checkIn'; count: number }
);

export function calculateActivityPoints(activity: CitadelActivity): number {
  switch (activity.kind) {
    case 'reading':
    case 'listening':
      return 0;
    case 'journalEntry':
      return Math.min(activity.count, MAX_SCORED_ENTRIES_PER_DAY) * POINTS_PER_RECORD.journalEntry;
    case 'checkIn':
      return activity.count * POINTS_PER_RECORD.checkIn;
    default:
      return POINTS_PER_RECORD[activity.kind];
  }
}

function isSessionOf(session: CitadelActivity, completion: CitadelActivity): boolean {
  if (session.kind === 'reading' && completion.kind === 'book') {
    return session.sectionId.startsWith(`${completion.bookId}.`);
  }
  if (session.kind === 'listening' && completion.kind === 'episode') {
    return session.episodeId === completion.episodeId;
  }
  return false;
}

/** Removes each session whose book or episode has a completion on the same date. */
export function omitFinishedSessions(activities: readonly CitadelActivity[]): CitadelActivity[] {
  return activities.filter(
    (activity) =>
      !activities.some((other) => other.date === activity.date && isSessionOf(activity, other)),
  );
}
