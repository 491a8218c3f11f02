import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useToday } from '../../../hooks/useToday';
import { TimelineRowItem } from '../../journal/components/TimelineRowItem';
import { useJournalEntriesQuery } from '../../journal/hooks/useJournalEntriesQuery';
import { buildTimelineRows } from '../../journal/timelineRows';

/** The user's own entries on one quote. */
export function QuoteEntryList({ quoteId }: { quoteId: string }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const { entries, hasNextPage, loadNextPage } = useJournalEntriesQuery({ quoteId });
  if (entries.length === 0) {
    return null;
  }
  return (
    <Card icon={NotebookPen} title={t('explore.detail.ownEntries')}>
      <View>
        {buildTimelineRows(entries).map((row) => (
          <TimelineRowItem key={row.key} row={row} today={today} />
        ))}
      </View>
      {hasNextPage && (
        <Button variant="text" label={t('explore.detail.moreEntries')} onPress={loadNextPage} />
      )}
    </Card>
  );
}
