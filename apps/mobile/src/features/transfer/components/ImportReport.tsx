import { type ImportContent, MAX_ACTIVE_HABIT_COUNT, MAX_HABIT_NAME_LENGTH } from '@portico/core';
import omit from 'lodash/omit';
import sum from 'lodash/sum';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EqualColumns } from '../../../components/EqualColumns';
import { StatisticTile } from '../../../components/StatisticTile';
import type { ImportCounts } from '../../../db/importRepository';
import { CountList } from './CountList';

const TILE_TYPES = ['journalEntry', 'habit', 'checkIn'] as const;
const TILE_ICONS = { journalEntry: NotebookPen, habit: Repeat, checkIn: CircleCheck };

interface ImportReportProps {
  content: ImportContent;
  counts: ImportCounts;
}

/** What an import writes and what it omits. The preview and the summary both show it. */
export function ImportReport({ content, counts }: ImportReportProps): ReactElement {
  const { t } = useTranslation();
  const { writtenCounts } = counts;
  const tileTypes = TILE_TYPES.filter((type) => writtenCounts[type]);
  const { savedQuote: savedQuoteCount, ...progressCounts } = omit(writtenCounts, TILE_TYPES);
  const detailRows = [
    { title: t('transfer.details.savedQuotes'), count: savedQuoteCount },
    { title: t('transfer.details.progress'), count: sum(Object.values(progressCounts)) },
    {
      title: t('transfer.details.conflictCopies.title'),
      description: t('transfer.details.conflictCopies.reason'),
      count: counts.conflictCopyCount,
    },
    {
      title: t('transfer.details.pausedHabits.title'),
      description: t('transfer.details.pausedHabits.reason', { maxCount: MAX_ACTIVE_HABIT_COUNT }),
      count: counts.pausedByLimitCount,
    },
  ];
  const skippedRows = [
    {
      title: t('transfer.details.unchanged.title'),
      description:
        content.source === 'backup'
          ? t('transfer.details.unchanged.restoreReason')
          : t('transfer.details.unchanged.importReason'),
      count: counts.unchangedCount,
    },
    ...content.skippedItems.map(({ reason, count }) => ({
      title: t(`transfer.skipped.${reason}.title`),
      description: t(`transfer.skipped.${reason}.reason`, { maxNameLength: MAX_HABIT_NAME_LENGTH }),
      count,
    })),
  ];
  return (
    <>
      {tileTypes.length > 0 && (
        <EqualColumns>
          {tileTypes.map((type) => (
            <StatisticTile
              key={type}
              icon={TILE_ICONS[type]}
              value={t('transfer.counts.number', { value: writtenCounts[type] })}
              label={t(`transfer.counts.${type}`, { count: writtenCounts[type] })}
            />
          ))}
        </EqualColumns>
      )}
      <CountList rows={detailRows} />
      <CountList title={t('transfer.skipped.title')} rows={skippedRows} />
    </>
  );
}
