import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

export const SEARCH_DEBOUNCE_MS = 300;

export function useDebouncedValue(value: string, delayMs: number): string {
  const [debouncedValue, setDebouncedValue] = useState(value);
  const scheduleUpdate = useMemo(() => debounce(setDebouncedValue, delayMs), [delayMs]);
  useEffect(() => {
    scheduleUpdate(value);
    return () => scheduleUpdate.cancel();
  }, [scheduleUpdate, value]);
  return debouncedValue;
}
