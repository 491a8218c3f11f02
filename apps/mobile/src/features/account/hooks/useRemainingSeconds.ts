import { useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 250;

function subscribeToClock(onChange: () => void): () => void {
  const intervalId = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Reads the clock instead of counting intervals, which stop while the user is in the mail app. */
export function useRemainingSeconds(endTime: number): number {
  return useSyncExternalStore(subscribeToClock, () =>
    Math.max(0, Math.ceil((endTime - Date.now()) / 1000)),
  );
}
