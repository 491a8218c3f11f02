import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
  type ViewToken,
} from '@shopify/flash-list';
import {
  type ReactElement,
  type RefObject,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useDeviceValue } from '../../../hooks/useDeviceValue';
import type { ReaderRow } from '../readerRows';
import { getOffsetInRow, scrollToRow } from '../readerScrolling';
import { READER_TEXT_SIZE } from '../readerTextSize';

// A row stops counting as visible when only its last line or two remain on screen.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 8, minimumViewTime: 250 };

interface ReaderListProps {
  rows: readonly ReaderRow[];
  /** The list scrolls to this row on load, on a jump, and whenever the text is laid out anew. */
  topRowIndex: number;
  jumpCount: number;
  /** Carries the offset inside the top row from an unmount of the list to its next mount. */
  savedOffsetRef: RefObject<number>;
  renderRow: ListRenderItem<ReaderRow>;
  onTopRowChange: (rowKey: string) => void;
}

export function ReaderList({
  rows,
  topRowIndex,
  jumpCount,
  savedOffsetRef,
  renderRow,
  onTopRowChange,
}: ReaderListProps): ReactElement {
  const [textSize] = useDeviceValue(READER_TEXT_SIZE);
  const { width, fontScale } = useWindowDimensions();
  const [isLoaded, setIsLoaded] = useState(false);
  const listRef = useRef<FlashListRef<ReaderRow>>(null);
  const pendingScrollCountRef = useRef(0);

  const restorePosition = useEffectEvent(async (signal: AbortSignal) => {
    if (listRef.current) {
      const offsetInRow = savedOffsetRef.current;
      savedOffsetRef.current = 0;
      pendingScrollCountRef.current++;
      await scrollToRow(listRef.current, { index: topRowIndex, offsetInRow }, signal);
      pendingScrollCountRef.current--;
    }
  });

  const saveOffset = useEffectEvent(() => {
    if (listRef.current && isLoaded) {
      savedOffsetRef.current = getOffsetInRow(listRef.current, topRowIndex);
    }
  });
  useLayoutEffect(() => () => saveOffset(), []);

  // FlashList 2.0's initialScrollIndex is not used: it makes rows of unequal height overlap.
  useLayoutEffect(() => {
    const controller = new AbortController();
    if (isLoaded) {
      void restorePosition(controller.signal);
    }
    return () => controller.abort();
  }, [isLoaded, jumpCount, rows, textSize, width, fontScale]);

  function reportTopRow({ viewableItems }: { viewableItems: ViewToken<ReaderRow>[] }): void {
    const [topItem] = viewableItems;
    if (topItem && isLoaded && pendingScrollCountRef.current === 0) {
      onTopRowChange(topItem.key);
    }
  }

  return (
    <FlashList
      ref={listRef}
      testID="book-reader"
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      onLoad={() => setIsLoaded(true)}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={reportTopRow}
      showsVerticalScrollIndicator={false}
      style={isLoaded || topRowIndex === 0 ? undefined : styles.hidden}
    />
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0 } });
