import { type ReactElement, type RefObject, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { ReaderRow } from '../readerRows';
import { toRowPosition, toScrollOffset } from '../readerScrolling';

/** This many of the shortest sections fill a tall screen. */
const SCREEN_ROW_COUNT = 12;

interface ReaderListProps {
  rows: readonly ReaderRow[];
  /** Read once. To move the list, mount it again with another `key`. */
  initialRowIndex: number;
  /** Carries the offset inside the top row from an unmount of the list to its next mount. */
  offsetInRowRef: RefObject<number>;
  renderRow: (row: ReaderRow) => ReactElement;
  onTopRowChange: (rowKey: string) => void;
}

/**
 * Measures every row above the initial one and virtualizes the rest. Sections differ in height by a
 * factor of 40, so with estimated heights, as in FlashList, the text jumps while scrolling up.
 */
export function ReaderList({
  rows,
  initialRowIndex,
  offsetInRowRef,
  renderRow,
  onTopRowChange,
}: ReaderListProps): ReactElement {
  const [startIndex] = useState(initialRowIndex);
  const [isPositioned, setIsPositioned] = useState(false);
  const listRef = useRef<FlatList<ReaderRow>>(null);
  const rowHeightsRef = useRef(rows.map(() => 0));

  function handleRowLayout(index: number, height: number): void {
    const rowHeights = rowHeightsRef.current;
    rowHeights[index] = height;
    if (!isPositioned && !rowHeights.slice(0, startIndex + 1).includes(0)) {
      const position = { index: startIndex, offsetInRow: offsetInRowRef.current };
      const offset = toScrollOffset(rowHeights, position);
      listRef.current?.scrollToOffset({ offset, animated: false });
      setIsPositioned(true);
    }
  }

  function handleScroll(scrollOffset: number): void {
    const { index, offsetInRow } = toRowPosition(rowHeightsRef.current, scrollOffset);
    const topRow = rows[index];
    const isMeasured = rowHeightsRef.current[index] !== 0;
    // A throttled event can arrive after the list has unmounted.
    if (listRef.current && isPositioned && isMeasured && topRow) {
      offsetInRowRef.current = offsetInRow;
      onTopRowChange(topRow.key);
    }
  }

  return (
    <FlatList
      ref={listRef}
      testID="book-reader"
      data={rows}
      initialNumToRender={startIndex + SCREEN_ROW_COUNT}
      renderItem={({ item: row, index }) => (
        <View
          testID="reader-row"
          onLayout={(event) => handleRowLayout(index, event.nativeEvent.layout.height)}
        >
          {renderRow(row)}
        </View>
      )}
      onScroll={(event) => handleScroll(event.nativeEvent.contentOffset.y)}
      scrollEventThrottle={50}
      showsVerticalScrollIndicator={false}
      style={isPositioned ? undefined : styles.hidden}
    />
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0 } });
