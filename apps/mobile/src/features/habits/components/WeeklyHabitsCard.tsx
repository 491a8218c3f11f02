import { type CalendarDate, isHabitDayTracked } from '@portico/core';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { useHabitWeeksQuery } from '../hooks/useHabitWeeksQuery';
import { WeeklyHabitRow } from './WeeklyHabitRow';

/** Renders nothing for a week in which no habit was scheduled or done. */
export function WeeklyHabitsCard({ weekStart }: { weekStart: CalendarDate }): ReactElement | null {
  const { t } = useTranslation();
  const weeks = useHabitWeeksQuery(weekStart).filter(({ days }) => days.some(isHabitDayTracked));
  if (weeks.length === 0) {
    return null;
  }
  return (
    <Card title={t('habits.title')} icon={CalendarCheck}>
      {weeks.map((week) => (
        <WeeklyHabitRow key={week.habit.id} {...week} />
      ))}
    </Card>
  );
}
