import {
  applyHabitChanges,
  getCalendarYear,
  type ImportContent,
  type ImportWrites,
  type LiveRecord,
  MAX_ACTIVE_HABIT_COUNT,
  mergeBackupRecord,
  toCalendarDate,
} from '@portico/core';
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import { isCheckInDone } from './checkInRepository';
import { listHabits } from './habitRepository';
import type { LocalStore } from './LocalStore';
import { getRecord, getRecordVersion } from './recordRepository';

export interface PlannedWrites extends ImportWrites {
  isPausedByLimit: boolean;
}

/**
 * Orders by year and then by id, so that one batch changes few pages of the date and id indexes.
 * Habits come last, so that an interrupted import leaves none with an incomplete history.
 */
export function orderImportRecords(records: readonly LiveRecord[]): LiveRecord[] {
  const [habitRecords, otherRecords] = partition(records, ({ type }) => type === 'habit');
  const recordsByYear = groupBy(otherRecords, ({ data }) =>
    'date' in data ? getCalendarYear(data.date) : 'undated',
  );
  return [...Object.values(recordsByYear).flatMap((group) => sortBy(group, 'id')), ...habitRecords];
}

/** A record from another app is added once. A stored version or tombstone always stays. */
function resolveExternalRecord(store: LocalStore, record: LiveRecord): ImportWrites {
  const isKnown = getRecordVersion(store, record.type, record.id) !== null;
  const hasDeletedHabit =
    record.type === 'checkIn' && getRecordVersion(store, 'habit', record.data.habitId)?.deleted;
  return { record: isKnown || hasDeletedHabit ? null : record, conflictCopy: null };
}

function resolveBackupRecord(store: LocalStore, backupRecord: LiveRecord): ImportWrites {
  const storedRecord = getRecord(store, backupRecord.type, backupRecord.id);
  const { record, conflictCopy } = mergeBackupRecord(storedRecord, backupRecord, Date.now());
  const isCopyKnown = conflictCopy && getRecordVersion(store, 'journalEntry', conflictCopy.id);
  return { record, conflictCopy: isCopyKnown ? null : conflictCopy };
}

/** Sync can leave more active habits than the limit, and a backup of that state restores unchanged. */
function getActiveHabitLimit(content: ImportContent): number {
  const records = content.source === 'backup' ? content.records : [];
  const activeHabits = records.filter((record) => record.type === 'habit' && !record.data.archived);
  return Math.max(MAX_ACTIVE_HABIT_COUNT, activeHabits.length);
}

function pauseHabit(store: LocalStore, habit: LiveRecord<'habit'>): LiveRecord<'habit'> {
  const today = toCalendarDate(Date.now());
  const isTodayDone = isCheckInDone(store, { habitId: habit.id, date: today });
  const data = applyHabitChanges(habit.data, { archived: true }, { today, isTodayDone });
  return { ...habit, updatedAt: habit.updatedAt + 1, data };
}

/**
 * Returns a function that decides what to write for each record of `content`. It counts the habits
 * that it activates, so its results are the same whether or not the caller writes them.
 */
export function createImportPlanner(
  store: LocalStore,
  content: ImportContent,
): (record: LiveRecord) => PlannedWrites {
  const resolveRecord = content.source === 'backup' ? resolveBackupRecord : resolveExternalRecord;
  const activeHabitLimit = getActiveHabitLimit(content);
  const activeHabitIds = new Set(
    listHabits(store).flatMap(({ id, archived }) => (archived ? [] : id)),
  );

  return (sourceRecord) => {
    const { record, conflictCopy } = resolveRecord(store, sourceRecord);
    if (record?.type === 'habit') {
      activeHabitIds.delete(record.id);
      if (!record.data.archived) {
        if (activeHabitIds.size >= activeHabitLimit) {
          return { record: pauseHabit(store, record), conflictCopy, isPausedByLimit: true };
        }
        activeHabitIds.add(record.id);
      }
    }
    return { record, conflictCopy, isPausedByLimit: false };
  };
}
