import { deriveCompletionId } from '@portico/core';

import type { LocalStore } from './LocalStore';
import { deleteRecord, getRecordData, saveRecord } from './recordRepository';

type CompletableItem = { kind: 'book'; id: number } | { kind: 'episode'; id: string };

export function isItemFinished(store: LocalStore, { kind, id }: CompletableItem): boolean {
  return getRecordData(store, 'completion', deriveCompletionId(kind, id)) !== null;
}

/** Keeps the original `finishedAt` if `item` is already finished. */
export function markItemFinished(store: LocalStore, item: CompletableItem): void {
  if (!isItemFinished(store, item)) {
    saveRecord(store, 'completion', deriveCompletionId(item.kind, item.id), {
      finishedAt: Date.now(),
    });
  }
}

export function markItemUnfinished(store: LocalStore, { kind, id }: CompletableItem): void {
  deleteRecord(store, 'completion', deriveCompletionId(kind, id));
}
