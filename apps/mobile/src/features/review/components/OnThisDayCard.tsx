import { getCalendarYear } from '@portico/core';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useToday } from '../../../hooks/useToday';
import { JournalEntryCard } from '../../journal/components/JournalEntryCard';
import { useAnniversaryEntriesQuery } from '../hooks/useAnniversaryEntriesQuery';

export function OnThisDayCard(): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const entries = useAnniversaryEntriesQuery(today);
  if (entries.length === 0) {
    return null;
  }
  return (
    <Card icon={Hourglass} title={t('review.onThisDay')}>
      {entries.map((entry) => (
        <Fragment key={entry.id}>
          <Text variant="label" color="textSecondary">
            {t('review.yearsAgo', { count: getCalendarYear(today) - getCalendarYear(entry.date) })}
          </Text>
          <JournalEntryCard entry={entry} />
        </Fragment>
      ))}
    </Card>
  );
}
