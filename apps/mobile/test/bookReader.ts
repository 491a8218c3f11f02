import { fireEvent, screen } from '@testing-library/react-native';
import { type LayoutRectangle, ScrollView, StyleSheet, type ViewStyle } from 'react-native';

import { advanceTime } from './clock';
import { openTab, pressButton } from './interactions';

// FlashList completes a scroll after 200 ms, and reports the visible rows after 250 ms.
const LIST_SETTLE_DURATION_MS = 300;
const ROW_WIDTH = 390;

const listMeasurements = jest.requireMock<{ measureItemLayout: () => LayoutRectangle }>(
  '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
);

/** Sets the height that FlashList measures for every row from its next render. */
export function setRowHeight(height: number): void {
  jest
    .spyOn(listMeasurements, 'measureItemLayout')
    .mockImplementation(() => ({ x: 0, y: 0, width: ROW_WIDTH, height }));
}

function getRowHeight(): number {
  return listMeasurements.measureItemLayout().height;
}

export function waitForList(): Promise<void> {
  return advanceTime(LIST_SETTLE_DURATION_MS);
}

export async function openBook(bookId: number): Promise<void> {
  await openTab('Library');
  await pressButton(new RegExp(`^Book ${bookId},`));
  await waitForList();
}

/** Selects the entry with the accessible name `name` in the table of contents. */
export async function selectContentsEntry(name: string | RegExp): Promise<void> {
  await pressButton('Go to a section');
  await pressButton(name);
  await waitForList();
}

/** Returns the offset that the app last scrolled to. */
export function getRequestedOffset(): number {
  const [options] = jest.spyOn(ScrollView.prototype, 'scrollTo').mock.lastCall ?? [];
  return typeof options === 'object' ? (options.y ?? 0) : 0;
}

/** Emits a scroll event `rowCount` rows away from the offset that the app last scrolled to. */
export function emitScrollEvent(rowCount: number): void {
  fireEvent.scroll(screen.getByTestId('book-reader'), {
    nativeEvent: { contentOffset: { x: 0, y: getRequestedOffset() + rowCount * getRowHeight() } },
  });
}

export async function scrollByRows(rowCount: number): Promise<void> {
  emitScrollEvent(rowCount);
  await waitForList();
}

/** Returns the row that is positioned at the offset that the app last scrolled to. */
export function getTopRow(): ReturnType<typeof screen.getByTestId> {
  const offset = getRequestedOffset();
  return screen.getByTestId('book-reader').find(({ type, props }) => {
    const style = StyleSheet.flatten(props.style as ViewStyle | undefined);
    return typeof type === 'string' && style?.position === 'absolute' && style.top === offset;
  });
}
