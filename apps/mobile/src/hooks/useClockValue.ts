import { MS_PER_MINUTE } from '@portico/core';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

// Checking at every minute boundary covers midnight, a changed clock and a changed time zone.
function subscribeToClock(onChange: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout>;
  function scheduleCheck(): void {
    const delayMs = MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE);
    timeoutId = setTimeout(() => {
      scheduleCheck();
      onChange();
    }, delayMs);
  }
  scheduleCheck();
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
}

/** Returns `deriveValue(now)`, and re-renders when it changes: at most a minute late. */
export function useClockValue<Value extends string>(deriveValue: (now: number) => Value): Value {
  return useSyncExternalStore(subscribeToClock, () => deriveValue(Date.now()));
}
