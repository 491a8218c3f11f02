import {
  type BatchedTask,
  type ImportContent,
  type ImportRequest,
  isDailyLoopHabit,
  listImportRecords,
  type LiveRecord,
  type LoopHabit,
  parseImportFile,
  processInBatches,
  type RecordType,
  toCalendarDate,
} from '@portico/core';
import compact from 'lodash/compact';
import noop from 'lodash/noop';

import { createImportPlanner, orderImportRecords, type PlannedWrites } from './importPlanner';
import { type ChangeTopic, LocalStore } from './LocalStore';
import { getRecordVersion, putRecords } from './recordRepository';

export interface ImportCounts {
  /** The added and replaced records, without conflict copies. */
  writtenCounts: Partial<Record<RecordType, number>>;
  unchangedCount: number;
  conflictCopyCount: number;
  pausedByLimitCount: number;
}

export interface ImportPreview {
  content: ImportContent;
  counts: ImportCounts;
  /** The new, unarchived Loop habits whose frequency does not determine their weekdays. */
  unscheduledHabits: LoopHabit[];
}

export function hasImportWrites({ writtenCounts, conflictCopyCount }: ImportCounts): boolean {
  return Object.keys(writtenCounts).length > 0 || conflictCopyCount > 0;
}

function addToCounts(
  counts: ImportCounts,
  { record, conflictCopy, isPausedByLimit }: PlannedWrites,
): void {
  if (record) {
    counts.writtenCounts[record.type] = (counts.writtenCounts[record.type] ?? 0) + 1;
  } else {
    counts.unchangedCount += 1;
  }
  counts.conflictCopyCount += conflictCopy ? 1 : 0;
  counts.pausedByLimitCount += isPausedByLimit ? 1 : 0;
}

/** Plans each batch immediately before `writeBatch`, so a change between batches is never overwritten. */
function* processImport(
  store: LocalStore,
  request: ImportRequest,
  writeBatch: (records: LiveRecord[]) => void,
): BatchedTask<ImportCounts> {
  const counts = {
    writtenCounts: {},
    unchangedCount: 0,
    conflictCopyCount: 0,
    pausedByLimitCount: 0,
  };
  const planWrites = createImportPlanner(store, request.content);
  const records = listImportRecords(request, toCalendarDate(Date.now()));
  yield* processInBatches(orderImportRecords(records), (batch) => {
    const plans = batch.map(planWrites);
    writeBatch(plans.flatMap(({ record, conflictCopy }) => compact([record, conflictCopy])));
    plans.forEach((plan) => addToCounts(counts, plan));
  });
  return counts;
}

/** Parses `bytes` and counts what an import would change. Writes nothing. */
export function* previewImport(store: LocalStore, bytes: Uint8Array): BatchedTask<ImportPreview> {
  const content = yield* parseImportFile(bytes);
  const counts = yield* processImport(store, { content, daysByHabitId: {} }, noop);
  const unscheduledHabits = (content.source === 'loop' ? content.habits : []).filter(
    (habit) =>
      !habit.isArchived && !isDailyLoopHabit(habit) && !getRecordVersion(store, 'habit', habit.id),
  );
  return { content, counts, unscheduledHabits };
}

/** Commits one transaction per batch. Repeating an interrupted import completes it. */
export function* writeImport(store: LocalStore, request: ImportRequest): BatchedTask<ImportCounts> {
  // batchStore hides each commit from the subscribers of `store`, which re-read once at the end.
  const batchStore = new LocalStore(store.database);
  const changedTopics = new Set<ChangeTopic>();
  batchStore.subscribeToCommits((topics) => topics.forEach((topic) => changedTopics.add(topic)));
  try {
    return yield* processImport(batchStore, request, (records) =>
      putRecords(batchStore, records, 'pending'),
    );
  } finally {
    store.runTransaction([...changedTopics], noop);
  }
}
