import { type CalendarDate, getMonthStart } from '@portico/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDayState } from '../../../components/CalendarDay';
import { MonthCalendar } from '../../../components/MonthCalendar';
import { useEntryCountsQuery } from '../hooks/useEntryCountsQuery';

interface JournalCalendarProps {
  initialDate: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
}

export function JournalCalendar({ initialDate, onSelectDate }: JournalCalendarProps): ReactElement {
  const { t } = useTranslation();
  const [monthStart, setMonthStart] = useState(getMonthStart(initialDate));
  const entryCounts = useEntryCountsQuery(monthStart);

  function getDayState(date: CalendarDate): CalendarDayState {
    const count = entryCounts[date];
    return count
      ? {
          appearance: 'filled',
          description: t('timeline.entryCount', { count }),
          onPress: () => onSelectDate(date),
        }
      : { appearance: 'plain' };
  }

  return (
    <MonthCalendar
      monthStart={monthStart}
      onMonthChange={setMonthStart}
      getDayState={getDayState}
    />
  );
}
