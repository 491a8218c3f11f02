import type { JournalDraft } from '@portico/core';

import { listJournalDrafts } from '../../../db/journalDraftRepository';
import { useStoreQuery } from '../../../hooks/useStoreQuery';

export function useJournalDraftsQuery(): JournalDraft[] {
  return useStoreQuery({
    queryKey: ['journalDrafts'],
    topics: ['journalDraft'],
    readData: listJournalDrafts,
  });
}
