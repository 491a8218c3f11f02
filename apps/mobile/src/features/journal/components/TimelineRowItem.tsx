import type { CalendarDate } from '@portico/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimelineHeading } from '../../../components/TimelineHeading';
import { spacing } from '../../../theme';
import type { TimelineRow } from '../timelineRows';
import { JournalEntryCard } from './JournalEntryCard';

interface TimelineRowItemProps {
  row: TimelineRow;
  today: CalendarDate;
  terms?: readonly string[];
}

export function TimelineRowItem({ row, today, terms }: TimelineRowItemProps): ReactElement {
  if (row.kind === 'date') {
    return <TimelineHeading date={row.date} today={today} />;
  }
  return (
    <View style={styles.entry}>
      <JournalEntryCard entry={row.entry} terms={terms} />
    </View>
  );
}

const styles = StyleSheet.create({ entry: { paddingBottom: spacing.md } });
