import { createExcerpt } from '@portico/core';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useFormatters } from '../../../i18n/useFormatters';
import { useStackNavigation } from '../../../navigation/routes';
import { useJournalDraftsQuery } from '../hooks/useJournalDraftsQuery';

const EXCERPT_LENGTH = 80;

export function DraftList(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useStackNavigation();
  const drafts = useJournalDraftsQuery();
  if (drafts.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {drafts.map(({ id, values }) => (
        <ListRow
          key={id}
          icon={PencilLine}
          title={t('timeline.draft', { date: formatDate(values.date, 'monthDay') })}
          description={createExcerpt(values.body || values.title, [], EXCERPT_LENGTH)}
          onPress={() => navigation.navigate('JournalEditor', { entryId: id })}
        />
      ))}
    </ListGroup>
  );
}
