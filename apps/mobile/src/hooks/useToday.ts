import { type CalendarDate, MS_PER_MINUTE, toCalendarDate } from '@portico/core';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function getToday(): CalendarDate {
  return toCalendarDate(Date.now());
}

// Checking at every minute boundary covers midnight, a changed clock and a changed time zone.
function subscribeToDateChanges(onChange: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout>;
  function scheduleCheck(): void {
    timeoutId = setTimeout(
      () => {
        scheduleCheck();
        onChange();
      },
      MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE),
    );
  }
  scheduleCheck();
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
}

/** Returns the local date, and re-renders when it changes. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToDateChanges, getToday);
}
