import { countUnsyncedRecords, type UnsyncedCounts } from '../../../db/syncQueueRepository';
import { useStoreQuery } from '../../../hooks/useStoreQuery';

export function useUnsyncedCountsQuery(): UnsyncedCounts & { unsyncedCount: number } {
  const counts = useStoreQuery({
    queryKey: ['unsyncedCounts'],
    topics: ['syncQueue'],
    readData: countUnsyncedRecords,
  });
  return { ...counts, unsyncedCount: counts.pendingCount + counts.rejectedCount };
}
