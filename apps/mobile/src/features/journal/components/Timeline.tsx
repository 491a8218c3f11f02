import { extractSearchSymbols, extractSearchWords } from '@portico/core';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE } from '../../../components/FloatingActionButton';
import { TimelineHeading } from '../../../components/TimelineHeading';
import type { JournalFilter } from '../../../db/journalRepository';
import { useToday } from '../../../hooks/useToday';
import { spacing } from '../../../theme';
import { useSyncRefreshControl } from '../../sync/hooks/useSyncRefreshControl';
import { useJournalEntriesQuery } from '../hooks/useJournalEntriesQuery';
import { buildTimelineRows, type TimelineRow } from '../timelineRows';
import { JournalEntryCard } from './JournalEntryCard';

interface TimelineProps {
  filter: JournalFilter;
  header: ReactElement;
  emptyMessage: ReactElement;
}

export function Timeline({ filter, header, emptyMessage }: TimelineProps): ReactElement {
  const { query = '', type, maxDate } = filter;
  const today = useToday();
  const refreshControl = useSyncRefreshControl();
  const { entries, loadNextPage } = useJournalEntriesQuery(filter);
  const rows = useMemo(() => buildTimelineRows(entries), [entries]);
  const terms = useMemo(
    () => [...extractSearchWords(query), ...extractSearchSymbols(query)],
    [query],
  );
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [query, type, maxDate]);

  function renderRow({ item: row }: { item: TimelineRow }): ReactElement {
    return row.kind === 'date' ? (
      <TimelineHeading date={row.date} today={today} />
    ) : (
      <View style={styles.entry}>
        <JournalEntryCard entry={row.entry} terms={terms} />
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      testID="journal-timeline"
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyMessage}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1.5}
      // Anchoring would leave a newly saved entry above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  entry: { paddingBottom: spacing.md },
});
