import { useEffect } from 'react';

import { backfillMissedCheckIns } from '../../../db/checkInBackfillRepository';
import { useLocalStore } from '../../../hooks/useLocalStore';
import { useToday } from '../../../hooks/useToday';
import { logWarning } from '../../../logger';

// A pull or an import commits many pages, and a habit can arrive before its check-ins.
const CHANGE_DEBOUNCE_MS = 1000;

/** Writes `missed` check-ins at launch, when the date changes, and after a habit or check-in changes. */
export function useMissedCheckInBackfill(): void {
  const store = useLocalStore();
  const today = useToday();

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function scheduleBatch(delayMs: number): void {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(runBatch, delayMs);
    }

    function runBatch(): void {
      try {
        if (!backfillMissedCheckIns(store, today).isComplete) {
          scheduleBatch(0);
        }
      } catch (error) {
        logWarning(`Backfilling missed check-ins before ${today} failed`, error);
      }
    }

    scheduleBatch(0);
    const unsubscribe = store.subscribeToChanges(['habit', 'checkIn'], () =>
      scheduleBatch(CHANGE_DEBOUNCE_MS),
    );
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [store, today]);
}
