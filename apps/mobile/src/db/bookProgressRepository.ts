import type { RecordData } from '@portico/core';
import { desc } from 'drizzle-orm';

import { isItemFinished } from './completionRepository';
import { cacheStatements } from './database';
import type { LocalStore } from './LocalStore';
import { getRecordData, saveRecord } from './recordRepository';
import { bookProgress } from './schema/progress';

export type ReadMarker = RecordData<'bookProgress'>;

export interface BookProgress {
  /** The read marker. Null until a section of the book has been read. */
  lastSectionId: string | null;
  isFinished: boolean;
}

const getStatements = cacheStatements((database) => ({
  selectStartedBookIds: database
    .select({ bookId: bookProgress.bookId })
    .from(bookProgress)
    .orderBy(desc(bookProgress.updatedAt))
    .prepare(),
}));

function getLastSectionId(store: LocalStore, bookId: number): string | null {
  return getRecordData(store, 'bookProgress', String(bookId))?.lastSectionId ?? null;
}

export function getBookProgress(store: LocalStore, bookId: number): BookProgress {
  return {
    lastSectionId: getLastSectionId(store, bookId),
    isFinished: isItemFinished(store, { kind: 'book', id: bookId }),
  };
}

/** Writes nothing, and so queues nothing for sync, if the marker is already at the section. */
export function saveReadMarker(store: LocalStore, marker: ReadMarker): void {
  if (getLastSectionId(store, marker.bookId) !== marker.lastSectionId) {
    saveRecord(store, 'bookProgress', String(marker.bookId), marker);
  }
}

/** Returns the id of the most recently read book that is not finished. */
export function findResumableBookId(store: LocalStore): number | null {
  const row = getStatements(store.database)
    .selectStartedBookIds.all()
    .find(({ bookId }) => !isItemFinished(store, { kind: 'book', id: bookId }));
  return row?.bookId ?? null;
}
