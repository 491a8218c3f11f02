import { toCalendarDate } from '../../dates';
import { deriveImportedEntryId, type JournalEntryData } from '../../records';
import { type BatchedTask, completeTask, processInBatches } from '../batchedTask';
import { ImportFileError } from '../ImportFileError';
import { SkipCounter, type SkippedItem } from '../skippedItems';
import { parseJsonDocuments, readSourceFiles } from '../sourceFiles';
import { convertEntryText, countMedia } from './entryText';
import { type DayOneEntry, dayOneEntrySchema, dayOneJournalSchema } from './schemas';
import { toZonedDate } from './zonedDate';

type ImportedEntry = JournalEntryData & { id: string };

export interface DayOneExport {
  entries: ImportedEntry[];
  skippedItems: SkippedItem[];
}

interface SourceEntry {
  value: unknown;
  exportVersion: unknown;
}

interface ParserState {
  skipCounter: SkipCounter;
  textsBySourceId: Map<string, string>;
}

/** Returns null for a repeated entry. Two different texts with one `uuid` get different ids. */
function claimSourceId(entry: DayOneEntry, textsBySourceId: Map<string, string>): string | null {
  const text = entry.text ?? '';
  const primaryId = entry.uuid || String(entry.creationDate);
  const hasOtherText = (textsBySourceId.get(primaryId) ?? text) !== text;
  const sourceId = hasOtherText ? `${primaryId}:${text}` : primaryId;
  if (textsBySourceId.has(sourceId)) {
    return null;
  }
  textsBySourceId.set(sourceId, text);
  return sourceId;
}

function convertEntry(
  { value, exportVersion }: SourceEntry,
  { skipCounter, textsBySourceId }: ParserState,
): ImportedEntry[] {
  const entry = dayOneEntrySchema.safeParse(value).data;
  if (!entry) {
    skipCounter.addItems('invalidRecord');
    return [];
  }
  const sourceId = claimSourceId(entry, textsBySourceId);
  if (sourceId === null) {
    skipCounter.addItems('duplicateEntry');
    return [];
  }
  skipCounter.addItems('media', countMedia(entry));
  const parts = convertEntryText(entry, exportVersion);
  if (parts.length === 0) {
    skipCounter.addItems('emptyEntry');
    return [];
  }
  if (entry.location ?? entry.weather) {
    skipCounter.addItems('location');
  }
  const zonedDate = entry.timeZone ? toZonedDate(entry.creationDate, entry.timeZone) : null;
  if (zonedDate === null) {
    skipCounter.addItems('timeZone');
  }
  return parts.map(({ title, body }, partIndex) => ({
    id: deriveImportedEntryId(sourceId, partIndex),
    type: 'free',
    date: zonedDate ?? toCalendarDate(entry.creationDate),
    title,
    body,
    quoteId: null,
    promptSource: null,
    // Entries of one date are ordered by createdAt.
    createdAt: entry.creationDate + partIndex,
  }));
}

export function* parseDayOneDocuments(
  jsonDocuments: readonly unknown[],
): BatchedTask<DayOneExport> {
  const journals = jsonDocuments.flatMap(
    (value) => dayOneJournalSchema.safeParse(value).data ?? [],
  );
  if (journals.length === 0) {
    throw new ImportFileError('unknownFormat');
  }
  const sourceEntries = journals.flatMap((journal) =>
    journal.entries.map((value) => ({ value, exportVersion: journal.metadata?.version })),
  );
  const state: ParserState = { skipCounter: new SkipCounter(), textsBySourceId: new Map() };
  const entries: ImportedEntry[] = [];
  yield* processInBatches(sourceEntries, (batch) => {
    entries.push(...batch.flatMap((sourceEntry) => convertEntry(sourceEntry, state)));
  });
  return { entries, skippedItems: state.skipCounter.listItems() };
}

/** Parses a Day One archive, or one JSON file of it. Throws `ImportFileError`. */
export function parseDayOneExport(bytes: Uint8Array): DayOneExport {
  return completeTask(parseDayOneDocuments(parseJsonDocuments(readSourceFiles(bytes))));
}
