import type { FlashListRef } from '@shopify/flash-list';
import clamp from 'lodash/clamp';

import type { ReaderRow } from './readerRows';

const MAX_ATTEMPT_COUNT = 4;
const OFFSET_TOLERANCE = 2;

/**
 * Scrolls to `offsetInRow` points below the top of row `index`. `scrollToIndex` relies on estimated
 * row heights, so it is repeated until the offset is exact.
 */
export async function scrollToRow(
  list: FlashListRef<ReaderRow>,
  { index, offsetInRow }: { index: number; offsetInRow: number },
  signal: AbortSignal,
): Promise<void> {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT && !signal.aborted; attemptCount++) {
    await list.scrollToIndex({ index, viewOffset: offsetInRow, animated: false });
    const targetOffset = (list.getLayout(index)?.y ?? 0) + offsetInRow;
    if (Math.abs(targetOffset - list.getAbsoluteLastScrollOffset()) <= OFFSET_TOLERANCE) {
      return;
    }
  }
}

/** Returns how far `list` is scrolled into row `index`. */
export function getOffsetInRow(list: FlashListRef<ReaderRow>, index: number): number {
  const layout = list.getLayout(index);
  return layout ? clamp(list.getAbsoluteLastScrollOffset() - layout.y, 0, layout.height) : 0;
}
