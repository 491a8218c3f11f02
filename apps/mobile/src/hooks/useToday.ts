import { type CalendarDate, toCalendarDate } from '@portico/core';

import { useClockValue } from './useClockValue';

export function useToday(): CalendarDate {
  return useClockValue(toCalendarDate);
}
