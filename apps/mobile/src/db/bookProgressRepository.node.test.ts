import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createTestStore } from '../../test/database';
import { findResumableBookId, saveReadMarker } from './bookProgressRepository';
import { markItemFinished } from './completionRepository';
import type { LocalStore } from './LocalStore';
import { getRecordVersion } from './recordRepository';

let store: LocalStore;

beforeEach(() => {
  vi.useFakeTimers();
  store = createTestStore();
});

afterEach(() => {
  vi.useRealTimers();
});

function startBooksInOrder(bookIds: number[]): void {
  for (const bookId of bookIds) {
    saveReadMarker(store, { bookId, lastSectionId: `${bookId}.1` });
    vi.advanceTimersByTime(1000);
  }
}

describe('saveReadMarker', () => {
  it('queues the marker for sync', () => {
    saveReadMarker(store, { bookId: 2, lastSectionId: '2.11' });

    expect(getRecordVersion(store, 'bookProgress', '2')?.syncStatus).toBe('pending');
  });

  it('commits nothing for an unchanged marker', () => {
    saveReadMarker(store, { bookId: 2, lastSectionId: '2.11' });
    const handleCommit = vi.fn();
    store.subscribeToCommits(handleCommit);

    saveReadMarker(store, { bookId: 2, lastSectionId: '2.11' });

    expect(handleCommit).not.toHaveBeenCalled();
  });
});

describe('findResumableBookId', () => {
  it('returns null when no book is started', () => {
    expect(findResumableBookId(store)).toBeNull();
  });

  it('returns the most recently read book', () => {
    startBooksInOrder([1, 3, 2]);

    expect(findResumableBookId(store)).toBe(2);
  });

  it('skips a finished book', () => {
    startBooksInOrder([1, 2]);
    markItemFinished(store, { kind: 'book', id: 2 });

    expect(findResumableBookId(store)).toBe(1);
  });
});
