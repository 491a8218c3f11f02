import type { RecordType } from '@portico/core';

import type { Database } from './database';

/** What a transaction changed. `syncQueue` is any change to the sync status of records. */
export type ChangeTopic = RecordType | 'journalDraft' | 'syncQueue' | `device:${string}`;

type ChangeListener = (topics: ReadonlySet<ChangeTopic>) => void;

/** The database connection, with transactions that notify subscribers after they commit. */
export class LocalStore {
  private readonly listeners = new Set<ChangeListener>();
  private uncommittedTopics: Set<ChangeTopic> | null = null;

  constructor(readonly database: Database) {}

  /** Runs `writeRows` in a transaction that changes `topics`. A nested call joins the outer one. */
  runTransaction<Result>(topics: readonly ChangeTopic[], writeRows: () => Result): Result {
    if (this.uncommittedTopics) {
      for (const topic of topics) {
        this.uncommittedTopics.add(topic);
      }
      return writeRows();
    }
    const changedTopics = new Set(topics);
    this.uncommittedTopics = changedTopics;
    let result: Result;
    try {
      result = this.database.transaction(writeRows);
    } finally {
      this.uncommittedTopics = null;
    }
    for (const listener of [...this.listeners]) {
      listener(changedTopics);
    }
    return result;
  }

  /** Calls `onChange` after each commit that changed one of `topics`. Returns an unsubscriber. */
  subscribeToChanges(topics: readonly ChangeTopic[], onChange: () => void): () => void {
    return this.subscribeToCommits((changedTopics) => {
      if (topics.some((topic) => changedTopics.has(topic))) {
        onChange();
      }
    });
  }

  subscribeToCommits(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }
}
