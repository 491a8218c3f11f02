import type { CalendarDate } from '../../dates';
import {
  type CheckInData,
  deriveCheckInId,
  deriveImportedHabitId,
  MAX_HABIT_NAME_LENGTH,
} from '../../records';
import { type BatchedTask, completeTask, processInBatches } from '../batchedTask';
import { ImportFileError } from '../ImportFileError';
import { SkipCounter, type SkippedItem } from '../skippedItems';
import { readSourceFiles, type SourceFile } from '../sourceFiles';
import { parseHabitHistory } from './checkmarks';
import { parseHabitRows } from './habitRows';

const HABITS_FILE_NAME = 'Habits.csv';
/** Captures the position. The rest of the directory name lacks the habit's non-ASCII letters. */
const CHECKMARKS_PATH_PATTERN = /^([^/ ]+)( [^/]*)?\/Checkmarks\.csv$/;

export interface LoopHabit {
  id: string;
  name: string;
  /** The frequency is `repetitionCount` times in `intervalDayCount` days. */
  repetitionCount: number;
  intervalDayCount: number;
  isArchived: boolean;
  /** Both lists are in ascending order. */
  doneDates: CalendarDate[];
  skipDates: CalendarDate[];
}

export interface LoopExport {
  habits: LoopHabit[];
  checkIns: (CheckInData & { id: string })[];
  skippedItems: SkippedItem[];
}

export function isLoopHabitsFile({ path }: SourceFile): boolean {
  return path.split('/').at(-1) === HABITS_FILE_NAME;
}

/** A spreadsheet saves position "001" as "1". */
function normalizePosition(position: string): string {
  return position.replace(/^0+/, '');
}

function indexCheckmarkFiles(
  files: readonly SourceFile[],
  rootPath: string,
): Map<string, SourceFile> {
  const filesByPosition = new Map<string, SourceFile>();
  for (const file of files.filter(({ path }) => path.startsWith(rootPath))) {
    const position = CHECKMARKS_PATH_PATTERN.exec(file.path.slice(rootPath.length))?.[1];
    if (position) {
      filesByPosition.set(normalizePosition(position), file);
    }
  }
  return filesByPosition;
}

/** Loop allows equal names, but the id derives from the name. Returns "", " (2)", " (3)" and so on. */
function claimNameSuffix(name: string, usedNames: Set<string>): string {
  let suffix = '';
  for (let ordinal = 2; usedNames.has(name + suffix); ordinal += 1) {
    suffix = ` (${ordinal})`;
  }
  usedNames.add(name + suffix);
  return suffix;
}

function truncateName(name: string, maxLength: number): string {
  const codePoints = Array.from(name);
  return codePoints.length > maxLength ? `${codePoints.slice(0, maxLength - 1).join('')}…` : name;
}

export function* parseLoopFiles(files: readonly SourceFile[]): BatchedTask<LoopExport> {
  const habitsFile = files.find(isLoopHabitsFile);
  if (!habitsFile) {
    throw new ImportFileError('unknownFormat');
  }
  const filesByPosition = indexCheckmarkFiles(
    files,
    habitsFile.path.slice(0, -HABITS_FILE_NAME.length),
  );
  const habits: LoopHabit[] = [];
  const checkIns: LoopExport['checkIns'] = [];
  const skipCounter = new SkipCounter();
  const usedNames = new Set<string>();

  for (const row of parseHabitRows(habitsFile)) {
    const { repetitionCount, intervalDayCount, isArchived } = row;
    const checkmarksFile = filesByPosition.get(normalizePosition(row.position));
    const { doneDates, skipDates, amountCount, noteCount } = parseHabitHistory(row, checkmarksFile);
    const suffix = claimNameSuffix(row.name, usedNames);
    const id = deriveImportedHabitId(row.name + suffix);
    const name = truncateName(row.name, MAX_HABIT_NAME_LENGTH - suffix.length) + suffix;

    habits.push({ id, name, repetitionCount, intervalDayCount, isArchived, doneDates, skipDates });
    skipCounter.addItems('habitNameEnd', name === row.name + suffix ? 0 : 1);
    skipCounter.addItems('habitDescription', row.hasDescription ? 1 : 0);
    skipCounter.addItems('amount', amountCount);
    skipCounter.addItems('note', noteCount);
    yield* processInBatches(doneDates, (dates) => {
      for (const date of dates) {
        checkIns.push({ id: deriveCheckInId(id, date), habitId: id, date, state: 'done' });
      }
    });
  }
  return { habits, checkIns, skippedItems: skipCounter.listItems() };
}

/** Parses the CSV archive of Loop Habit Tracker. Throws `ImportFileError`. */
export function parseLoopExport(bytes: Uint8Array): LoopExport {
  return completeTask(parseLoopFiles(readSourceFiles(bytes)));
}
