import sum from 'lodash/sum';

/** A row stops being the top row when only its last line or so remains on screen. */
const MIN_VISIBLE_HEIGHT = 60;

export interface RowPosition {
  index: number;
  /** The distance from the top of the row to the top of the viewport. */
  offsetInRow: number;
}

export function toScrollOffset(
  rowHeights: readonly number[],
  { index, offsetInRow }: RowPosition,
): number {
  return sum(rowHeights.slice(0, index)) + offsetInRow;
}

export function toRowPosition(rowHeights: readonly number[], scrollOffset: number): RowPosition {
  const position = { index: 0, offsetInRow: scrollOffset };
  for (const height of rowHeights.slice(0, -1)) {
    if (height - position.offsetInRow > MIN_VISIBLE_HEIGHT) {
      break;
    }
    position.index += 1;
    position.offsetInRow -= height;
  }
  return position;
}
