import { useMemo } from 'react';

import { useDependencies } from '../hooks/useDependencies';
import { createFormatters, type Formatters } from './formatters';
import { useLanguage } from './useLanguage';

export function useFormatters(): Formatters {
  const language = useLanguage();
  const { uses24HourClock } = useDependencies().deviceLocale;
  return useMemo(() => createFormatters(language, uses24HourClock), [language, uses24HourClock]);
}
