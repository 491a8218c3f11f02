import { type CalendarDate, toDayNumber } from './dates';

// A prime above any item count is coprime with it, so the rotation visits every index per cycle.
const ROTATION_STEP = 1_000_003;

function hashString(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) {
    hash = (hash * 31 + text.charCodeAt(index)) >>> 0;
  }
  return hash;
}

/** Returns the item for `date`. No item repeats until all `items` have been returned. */
export function selectDailyItem<Item>(
  items: readonly Item[],
  date: CalendarDate,
  seedId: string,
): Item {
  const item = items.at((hashString(seedId) + toDayNumber(date) * ROTATION_STEP) % items.length);
  if (item === undefined) {
    throw new RangeError('items must not be empty');
  }
  return item;
}

interface DailyQuoteParameters {
  date: CalendarDate;
  /** The user id, or the install id for a guest. */
  seedId: string;
  quoteIds: readonly string[];
}

export function selectDailyQuoteId({ date, seedId, quoteIds }: DailyQuoteParameters): string {
  return selectDailyItem([...quoteIds].sort(), date, seedId);
}
