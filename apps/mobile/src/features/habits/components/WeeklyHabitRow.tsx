import { countHabitDays, getWeekday, isHabitDayTracked } from '@portico/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import type { HabitWeek } from '../../../db/habitProgressRepository';
import { useFormatters } from '../../../i18n/useFormatters';
import { createThemedStyles, spacing } from '../../../theme';
import { DayStatusMark } from './DayStatusMark';

export function WeeklyHabitRow({ habit, days }: HabitWeek): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const progressLabel = t('habits.progress', countHabitDays(days));
  const dayLabels = days
    .filter(isHabitDayTracked)
    .map(
      ({ date, status }) =>
        `${formatWeekday(getWeekday(date), 'wide')}: ${t(`habits.status.${status}`)}`,
    );
  return (
    <View
      accessible
      aria-label={[habit.name, progressLabel, ...dayLabels].join(', ')}
      style={styles.habit}
    >
      <View style={styles.heading}>
        <Text variant="label">{habit.name}</Text>
        <Text variant="secondary" color="textSecondary">
          {progressLabel}
        </Text>
      </View>
      <View style={styles.days}>
        {days.map(({ date, status }) => (
          <View key={date} style={styles.day}>
            <Text variant="caption" color="textSecondary">
              {formatWeekday(getWeekday(date), 'narrow')}
            </Text>
            <DayStatusMark status={status} />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  habit: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  days: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: 2 },
}));
