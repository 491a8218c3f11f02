import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { flushUpdates } from './clock';
import { openTab, pressButton } from './interactions';

export const ROW_HEIGHT = 900;

/** Emits the layout events after which the reader scrolls to its position. */
export async function layOutRows(rowHeight = ROW_HEIGHT): Promise<void> {
  for (const row of screen.queryAllByTestId('reader-row')) {
    fireEvent(row, 'layout', { nativeEvent: { layout: { height: rowHeight } } });
  }
  await flushUpdates();
}

export async function openBook(bookId: number): Promise<void> {
  await openTab('Library');
  await pressButton(new RegExp(`^Book ${bookId},`));
  await layOutRows();
}

/** Selects the entry with the accessible name `name` in the table of contents. */
export async function selectContentsEntry(name: string | RegExp): Promise<void> {
  await pressButton('Go to a section');
  await pressButton(name);
  await layOutRows();
}

/** Returns the offset that the app last scrolled to. */
export function getRequestedOffset(): number {
  const [options] = jest.spyOn(ScrollView.prototype, 'scrollTo').mock.lastCall ?? [];
  return typeof options === 'object' ? (options.y ?? 0) : 0;
}

/** Emits a scroll event `rowCount` rows away from the offset that the app last scrolled to. */
export async function scrollByRows(rowCount: number): Promise<void> {
  fireEvent.scroll(screen.getByTestId('book-reader'), {
    nativeEvent: {
      contentOffset: { x: 0, y: getRequestedOffset() + rowCount * ROW_HEIGHT },
      contentSize: { width: 390, height: 100 * ROW_HEIGHT },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });
  await flushUpdates();
}

/** Returns the row that starts at the offset that the app last scrolled to. */
export function getTopRow(
  rowHeight = ROW_HEIGHT,
): ReturnType<typeof screen.getByTestId> | undefined {
  return screen.getAllByTestId('reader-row')[getRequestedOffset() / rowHeight];
}
