import {
  type CalendarDate,
  getMonthStart,
  type Habit,
  type HabitDayStatus,
  isHabitDayEditable,
} from '@portico/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CalendarDayState } from '../../../components/CalendarDay';
import { Card } from '../../../components/Card';
import { MonthCalendar } from '../../../components/MonthCalendar';
import { Text } from '../../../components/Text';
import { useToday } from '../../../hooks/useToday';
import { spacing } from '../../../theme';
import { useCheckInToggle } from '../hooks/useCheckInToggle';
import { useHabitMonthQuery } from '../hooks/useHabitMonthQuery';

const APPEARANCES_BY_STATUS: Partial<Record<HabitDayStatus, CalendarDayState['appearance']>> = {
  done: 'filled',
  missed: 'missed',
  due: 'tinted',
};

export function CheckInCalendar({ habit }: { habit: Habit }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [monthStart, setMonthStart] = useState(() => getMonthStart(today));
  const days = useHabitMonthQuery(habit, monthStart, today);
  const toggleCheckIn = useCheckInToggle(habit.id);

  function getDayState(date: CalendarDate): CalendarDayState {
    const day = days.find((candidate) => candidate.date === date);
    if (!day) {
      return { appearance: 'plain' };
    }
    return {
      appearance: APPEARANCES_BY_STATUS[day.status] ?? 'plain',
      description: t(`habits.status.${day.status}`),
      onPress: isHabitDayEditable(habit, day, today) ? () => toggleCheckIn(day) : undefined,
    };
  }

  return (
    <Card style={styles.card}>
      <MonthCalendar
        monthStart={monthStart}
        onMonthChange={setMonthStart}
        getDayState={getDayState}
      />
      <Text variant="secondary" color="textSecondary" align="center" style={styles.note}>
        {t('habits.checkIn.window')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.sm },
  note: { padding: spacing.sm },
});
