import { addCalendarMonths, type CalendarDate, listMonthWeeks, listWeekdays } from '@portico/core';
import upperFirst from 'lodash/upperFirst';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDependencies } from '../hooks/useDependencies';
import { useToday } from '../hooks/useToday';
import { useFormatters } from '../i18n/useFormatters';
import { CalendarDay, type CalendarDayState } from './CalendarDay';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MONTH_STEPS = {
  previousYear: { icon: ChevronsLeft, monthCount: -12 },
  previousMonth: { icon: ChevronLeft, monthCount: -1 },
  nextMonth: { icon: ChevronRight, monthCount: 1 },
  nextYear: { icon: ChevronsRight, monthCount: 12 },
};

interface MonthCalendarProps {
  /** The first date of the displayed month. */
  monthStart: CalendarDate;
  onMonthChange: (monthStart: CalendarDate) => void;
  getDayState: (date: CalendarDate) => CalendarDayState;
}

/** A month grid that cannot be moved past the current month. */
export function MonthCalendar({
  monthStart,
  onMonthChange,
  getDayState,
}: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormatters();
  const { firstWeekday } = useDependencies().deviceLocale;
  const today = useToday();

  function renderStepButton(stepName: keyof typeof MONTH_STEPS): ReactElement {
    const { icon, monthCount } = MONTH_STEPS[stepName];
    const targetMonthStart = addCalendarMonths(monthStart, monthCount);
    return (
      <IconButton
        icon={icon}
        label={t(`common.calendar.${stepName}`)}
        color="primaryText"
        isDisabled={monthCount > 0 && targetMonthStart > today}
        onPress={() => onMonthChange(targetMonthStart)}
      />
    );
  }

  return (
    <View>
      <View style={styles.row}>
        {renderStepButton('previousYear')}
        {renderStepButton('previousMonth')}
        <Text
          variant="button"
          role="heading"
          align="center"
          maxFontSizeMultiplier={1.2}
          style={styles.cell}
        >
          {upperFirst(formatDate(monthStart, 'monthYear'))}
        </Text>
        {renderStepButton('nextMonth')}
        {renderStepButton('nextYear')}
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {listWeekdays(firstWeekday).map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.cell}
          >
            {formatWeekday(weekday, 'narrow')}
          </Text>
        ))}
      </View>
      {listMonthWeeks(monthStart, firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {week.map((date, dayIndex) => (
            <View key={dayIndex} style={styles.cell}>
              {date !== null && (
                <CalendarDay date={date} isToday={date === today} {...getDayState(date)} />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { minHeight: 28 },
  cell: { flex: 1 },
});
