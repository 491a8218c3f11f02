import { getHabitStartDate, type Habit } from '@portico/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GradientCard } from '../../../components/GradientCard';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/useFormatters';
import { useScheduleLabel } from '../hooks/useScheduleLabel';

export function HabitHeadingCard({ habit }: { habit: Habit }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const scheduleLabel = useScheduleLabel(habit);
  return (
    <GradientCard gradient="quote" hasCornerCircles>
      <Text variant="screenTitle" color="onAccent" role="heading">
        {habit.name}
      </Text>
      <Text variant="label" color="onAccent">
        {scheduleLabel}
      </Text>
      <Text variant="secondary" color="onAccentSecondary">
        {t('habits.detail.startDate', {
          date: formatDate(getHabitStartDate(habit.schedules), 'long'),
        })}
      </Text>
    </GradientCard>
  );
}
