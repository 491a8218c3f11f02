const SKIP_REASONS = [
  'invalidRecord',
  'emptyEntry',
  'duplicateEntry',
  'media',
  'location',
  'timeZone',
  'habitNameEnd',
  'habitDescription',
  'amount',
  'note',
] as const;
type SkipReason = (typeof SKIP_REASONS)[number];

/** The number of source items, or parts of them, that an import omits for one reason. */
export interface SkippedItem {
  reason: SkipReason;
  count: number;
}

export class SkipCounter {
  private readonly countsByReason: Partial<Record<SkipReason, number>> = {};

  addItems(reason: SkipReason, count = 1): void {
    this.countsByReason[reason] = (this.countsByReason[reason] ?? 0) + count;
  }

  listItems(): SkippedItem[] {
    return SKIP_REASONS.map((reason) => ({
      reason,
      count: this.countsByReason[reason] ?? 0,
    })).filter(({ count }) => count > 0);
  }
}
