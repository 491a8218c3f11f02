import {
  addCalendarDays,
  DAILY_ENTRY_TYPES,
  DAYS_PER_WEEK,
  getCalendarYear,
  getWeekStart,
} from '@portico/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { EqualColumns } from '../../components/EqualColumns';
import { IconButton } from '../../components/IconButton';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackScreen } from '../../components/StackScreen';
import { StatisticTile } from '../../components/StatisticTile';
import { Text } from '../../components/Text';
import { TimelineHeading } from '../../components/TimelineHeading';
import { useDependencies } from '../../hooks/useDependencies';
import { useToday } from '../../hooks/useToday';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme';
import { WeeklyHabitsCard } from '../habits/components/WeeklyHabitsCard';
import { ENTRY_TYPE_ICONS } from '../journal/entryTypeIcons';
import { ReviewEntryTile } from './components/ReviewEntryTile';
import { useReviewDaysQuery } from './hooks/useReviewDaysQuery';

export function WeeklyReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { firstWeekday } = useDependencies().deviceLocale;
  const today = useToday();
  const [weekStart, setWeekStart] = useState(() => getWeekStart(today, firstWeekday));
  const weekEnd = addCalendarDays(weekStart, DAYS_PER_WEEK - 1);
  const days = useReviewDaysQuery(weekStart).filter((day) => day.date <= today);
  return (
    <StackScreen title={t('review.title')}>
      <ScreenScrollView>
        <Card style={styles.weekSelector}>
          <IconButton
            icon={ChevronLeft}
            color="primaryText"
            label={t('review.previousWeek')}
            onPress={() => setWeekStart(addCalendarDays(weekStart, -DAYS_PER_WEEK))}
          />
          <Text variant="button" role="heading" align="center" style={styles.weekRange}>
            {t('review.weekRange', {
              firstDate: formatDate(weekStart, 'monthDay'),
              lastDate: formatDate(weekEnd, 'monthDay'),
              year: getCalendarYear(weekEnd),
            })}
          </Text>
          <IconButton
            icon={ChevronRight}
            color="primaryText"
            label={t('review.nextWeek')}
            isDisabled={weekEnd >= today}
            onPress={() => setWeekStart(addCalendarDays(weekStart, DAYS_PER_WEEK))}
          />
        </Card>
        <EqualColumns>
          {DAILY_ENTRY_TYPES.map((type) => (
            <StatisticTile
              key={type}
              icon={ENTRY_TYPE_ICONS[type]}
              label={t(`review.counts.${type}`)}
              value={`${days.filter((day) => day[type]).length}/${days.length}`}
            />
          ))}
        </EqualColumns>
        <WeeklyHabitsCard weekStart={weekStart} />
        {days.map((day) => (
          <View key={day.date}>
            <TimelineHeading date={day.date} today={today} />
            <EqualColumns>
              {DAILY_ENTRY_TYPES.map((type) => (
                <ReviewEntryTile key={type} day={day} type={type} />
              ))}
            </EqualColumns>
          </View>
        ))}
      </ScreenScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  weekSelector: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: spacing.xs },
  weekRange: { flex: 1 },
});
