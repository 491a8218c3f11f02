import {
  type CalendarDate,
  type CitadelActivity,
  omitFinishedSessions,
  toCalendarDate,
} from '@portico/core';
import { and, count, desc, eq, lte, sql } from 'drizzle-orm';
import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';

import { cacheStatements } from './database';
import type { LocalStore } from './LocalStore';
import { checkIns } from './schema/habits';
import { journalEntries } from './schema/journal';
import { bookProgress, completions, episodeProgress, exercisesDone } from './schema/progress';

export const HISTORY_PAGE_DAY_COUNT = 14;
export const INITIAL_HISTORY_CURSOR: CalendarDate = '9999-12-31';

export interface HistoryDay {
  date: CalendarDate;
  activities: CitadelActivity[];
}

interface HistoryPage {
  days: HistoryDay[];
  /** The `maxDate` of the next page, or null on the last page. */
  nextCursor: CalendarDate | null;
}

// The grouped queries read one date more than a page holds. That date is the next cursor.
const getStatements = cacheStatements((database) => ({
  countEntriesByDate: database
    .select({ date: journalEntries.date, count: count() })
    .from(journalEntries)
    .where(lte(journalEntries.date, sql.placeholder('maxDate')))
    .groupBy(journalEntries.date)
    .orderBy(desc(journalEntries.date))
    .limit(HISTORY_PAGE_DAY_COUNT + 1)
    .prepare(),
  countCheckInsByDate: database
    .select({ date: checkIns.date, count: count() })
    .from(checkIns)
    .where(and(eq(checkIns.state, 'done'), lte(checkIns.date, sql.placeholder('maxDate'))))
    .groupBy(checkIns.date)
    .orderBy(desc(checkIns.date))
    .limit(HISTORY_PAGE_DAY_COUNT + 1)
    .prepare(),
  selectCompletions: database.select().from(completions).prepare(),
  selectBookProgress: database.select().from(bookProgress).prepare(),
  selectEpisodeProgress: database.select().from(episodeProgress).prepare(),
  selectExercises: database.select().from(exercisesDone).prepare(),
}));

function parseCompletion({ id, finishedAt }: typeof completions.$inferSelect): CitadelActivity {
  const date = toCalendarDate(finishedAt);
  const [kind, contentId = ''] = id.split(':');
  return kind === 'book'
    ? { kind, date, bookId: Number(contentId) }
    : { kind: 'episode', date, episodeId: contentId };
}

/** These tables have at most one row per item of the content package, so they are read whole. */
function listContentActivities(store: LocalStore): CitadelActivity[] {
  const statements = getStatements(store.database);
  return omitFinishedSessions([
    ...statements.selectCompletions.all().map(parseCompletion),
    ...statements.selectBookProgress.all().map((row): CitadelActivity => ({
      kind: 'reading',
      date: toCalendarDate(row.updatedAt),
      sectionId: row.lastSectionId,
    })),
    ...statements.selectEpisodeProgress.all().map((row): CitadelActivity => ({
      kind: 'listening',
      date: toCalendarDate(row.updatedAt),
      episodeId: row.episodeId,
    })),
    ...statements.selectExercises.all().map((row): CitadelActivity => ({
      kind: 'exercise',
      date: toCalendarDate(row.doneAt),
      principleId: row.principleId,
    })),
  ]);
}

/** Returns the latest dates with activity up to and including `maxDate`, newest first. */
export function listCitadelHistory(
  store: LocalStore,
  maxDate = INITIAL_HISTORY_CURSOR,
): HistoryPage {
  const { countEntriesByDate, countCheckInsByDate } = getStatements(store.database);
  const candidates: CitadelActivity[] = [
    ...listContentActivities(store).filter(({ date }) => date <= maxDate),
    ...countEntriesByDate
      .all({ maxDate })
      .map((row) => ({ ...row, kind: 'journalEntry' as const })),
    ...countCheckInsByDate.all({ maxDate }).map((row) => ({ ...row, kind: 'checkIn' as const })),
  ];
  const activitiesByDate = groupBy(orderBy(candidates, 'date', 'desc'), 'date');
  const days = Object.entries(activitiesByDate).map(([date, activities]) => ({ date, activities }));
  return {
    days: days.slice(0, HISTORY_PAGE_DAY_COUNT),
    nextCursor: days[HISTORY_PAGE_DAY_COUNT]?.date ?? null,
  };
}
