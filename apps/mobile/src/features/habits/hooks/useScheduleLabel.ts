import { areWeekdaysEqual, type Habit, listWeekdays } from '@portico/core';
import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../../hooks/useDependencies';
import { useFormatters } from '../../../i18n/useFormatters';
import { DAYS_BY_PRESET_ID, SCHEDULE_PRESET_IDS } from '../schedulePresets';

/** Returns the days and the reminder time, such as "Mon, Wed, Fri · 08:00". */
export function useScheduleLabel({ days, reminderTime }: Habit): string {
  const { t } = useTranslation();
  const { formatTime, formatWeekday } = useFormatters();
  const { firstWeekday } = useDependencies().deviceLocale;
  const presetId = SCHEDULE_PRESET_IDS.find((id) => areWeekdaysEqual(DAYS_BY_PRESET_ID[id], days));
  const dayNames = listWeekdays(firstWeekday)
    .filter((weekday) => days.includes(weekday))
    .map((weekday) => formatWeekday(weekday, days.length === 1 ? 'wide' : 'short'));
  const daysLabel = presetId ? t(`habits.schedule.${presetId}`) : upperFirst(dayNames.join(', '));
  return reminderTime === null ? daysLabel : `${daysLabel} · ${formatTime(reminderTime)}`;
}
