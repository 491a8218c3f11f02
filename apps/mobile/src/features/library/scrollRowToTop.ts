import type { FlashListRef } from '@shopify/flash-list';

import type { ReaderRow } from './readerRows';

const MAX_ATTEMPT_COUNT = 4;
const OFFSET_TOLERANCE = 2;

/** `scrollToIndex` relies on estimated row heights, so it is repeated until the offset is exact. */
export async function scrollRowToTop(
  list: FlashListRef<ReaderRow>,
  index: number,
  signal: AbortSignal,
): Promise<void> {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT && !signal.aborted; attemptCount++) {
    await list.scrollToIndex({ index, animated: false });
    const rowOffset = list.getLayout(index)?.y ?? 0;
    if (Math.abs(rowOffset - list.getAbsoluteLastScrollOffset()) <= OFFSET_TOLERANCE) {
      return;
    }
  }
}
