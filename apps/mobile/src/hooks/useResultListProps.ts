import { useScrollToTop } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type Ref, useEffect, useRef } from 'react';

type ResultListProps<Item> = Partial<FlashListProps<Item>> & { ref: Ref<FlashListRef<Item>> };

/** Props for a tab's searchable list. It scrolls to the top on a tab press and when `filterKey` changes. */
export function useResultListProps<Item>(filterKey: string): ResultListProps<Item> {
  const ref = useRef<FlashListRef<Item>>(null);
  useScrollToTop(ref);
  useEffect(() => {
    ref.current?.scrollToTop({ animated: false });
  }, [filterKey]);
  return {
    ref,
    // Anchoring would leave a new first row above the visible area.
    maintainVisibleContentPosition: { disabled: true },
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
  };
}
