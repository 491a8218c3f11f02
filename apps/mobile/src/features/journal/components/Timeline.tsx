import { extractSearchSymbols, extractSearchWords } from '@portico/core';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE } from '../../../components/FloatingActionButton';
import type { JournalFilter } from '../../../db/journalRepository';
import { useResultListProps } from '../../../hooks/useResultListProps';
import { useToday } from '../../../hooks/useToday';
import { spacing } from '../../../theme';
import { useSyncRefreshControl } from '../../sync/hooks/useSyncRefreshControl';
import { useJournalEntriesQuery } from '../hooks/useJournalEntriesQuery';
import { buildTimelineRows, type TimelineRow } from '../timelineRows';
import { TimelineRowItem } from './TimelineRowItem';

interface TimelineProps {
  filter: JournalFilter;
  header: ReactElement;
  emptyMessage: ReactElement;
}

export function Timeline({ filter, header, emptyMessage }: TimelineProps): ReactElement {
  const { query = '' } = filter;
  const today = useToday();
  const refreshControl = useSyncRefreshControl();
  const { entries, loadNextPage } = useJournalEntriesQuery(filter);
  const rows = useMemo(() => buildTimelineRows(entries), [entries]);
  const terms = useMemo(
    () => [...extractSearchWords(query), ...extractSearchSymbols(query)],
    [query],
  );
  const listProps = useResultListProps<TimelineRow>(JSON.stringify(filter));
  return (
    <FlashList
      {...listProps}
      testID="journal-timeline"
      data={rows}
      renderItem={({ item: row }) => <TimelineRowItem row={row} today={today} terms={terms} />}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyMessage}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1.5}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
