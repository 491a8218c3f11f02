import { getWeekday, type HabitDay, isHabitDayEditable } from '@portico/core';
import upperFirst from 'lodash/upperFirst';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { HabitSummary } from '../../../db/habitProgressRepository';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useFormatters } from '../../../i18n/useFormatters';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { useCheckInToggle } from '../hooks/useCheckInToggle';
import { DayStatusMark } from './DayStatusMark';

/** One checkbox per date of the check-in window. */
export function CheckInRow({ summary }: { summary: HabitSummary }): ReactElement {
  const { habit, previousDays, currentDay } = summary;
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormatters();
  const isCompact = useIsCompactLayout();
  const toggleCheckIn = useCheckInToggle(habit.id);

  function getCheckboxProps(day: HabitDay, dateLabel: string): ComponentProps<typeof Touchable> {
    return {
      role: 'checkbox',
      label: `${habit.name}, ${dateLabel}, ${t(`habits.status.${day.status}`)}`,
      'aria-checked': day.status === 'done',
      disabled: !isHabitDayEditable(habit, day, currentDay.date),
      onPress: () => toggleCheckIn(day),
    };
  }

  function renderPreviousDay(day: HabitDay): ReactElement {
    return (
      <Touchable
        key={day.date}
        {...getCheckboxProps(day, formatDate(day.date, 'weekdayMonthDay'))}
        style={[styles.previousDay, isCompact && styles.grow]}
      >
        <Text variant="caption" color="textSecondary">
          {upperFirst(formatWeekday(getWeekday(day.date), 'short'))}
        </Text>
        <DayStatusMark status={day.status} />
      </Touchable>
    );
  }

  function renderCurrentDay(): ReactElement {
    const { status } = currentDay;
    if (status !== 'due' && status !== 'done') {
      return (
        <View style={[styles.currentDay, styles.inactive]}>
          <Text variant="button" color="textSecondary">
            {t(`habits.status.${status}`)}
          </Text>
        </View>
      );
    }
    const color = status === 'done' ? 'primaryText' : 'onAccent';
    return (
      <Touchable
        {...getCheckboxProps(currentDay, t('common.today'))}
        style={[styles.currentDay, styles[status]]}
      >
        <Icon icon={status === 'done' ? CircleCheck : Circle} color={color} size={18} />
        <Text variant="button" color={color} align="center" style={styles.shrink}>
          {t(`habits.checkIn.${status}`)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={isCompact ? styles.stack : styles.row}>
      <View style={styles.row}>{previousDays.map(renderPreviousDay)}</View>
      {renderCurrentDay()}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stack: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  previousDay: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 52,
    padding: spacing.xs,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
  },
  currentDay: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 52,
    padding: spacing.sm,
    borderRadius: radius.button,
  },
  due: { backgroundColor: colors.primary },
  done: { backgroundColor: colors.primaryTint },
  inactive: { backgroundColor: colors.background },
}));
