import {
  MAX_SCORED_ENTRIES_PER_DAY,
  POINT_SOURCES,
  POINTS_PER_RECORD,
  type ScoredRecordCounts,
} from '@portico/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { ACTIVITY_ICONS } from '../activityIcons';
import { PointsRow } from './PointsRow';

export function PointSources({ recordCounts }: { recordCounts: ScoredRecordCounts }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('citadel.sourcesTitle')}>
      {POINT_SOURCES.map((source) => (
        <PointsRow
          key={source}
          icon={ACTIVITY_ICONS[source]}
          title={t(`citadel.sources.${source}`)}
          description={t(
            source === 'journalEntry' ? 'citadel.limitedSourceRate' : 'citadel.sourceRate',
            {
              quantity: recordCounts[source],
              points: POINTS_PER_RECORD[source],
              limit: MAX_SCORED_ENTRIES_PER_DAY,
            },
          )}
          points={recordCounts[source] * POINTS_PER_RECORD[source]}
        />
      ))}
    </ListGroup>
  );
}
