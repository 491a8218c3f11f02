import { countHabitDays, isHabitDayTracked } from '@portico/core';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EqualColumns } from '../../../components/EqualColumns';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useStackNavigation } from '../../../navigation/routes';
import { useHabitSummariesQuery } from '../hooks/useHabitSummariesQuery';
import { TodayHabitRow } from './TodayHabitRow';

export function TodayHabitsCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const summaries = useHabitSummariesQuery();
  const hasHabits = summaries.length > 0;
  const todaySummaries = summaries.filter(
    ({ habit, currentDay }) => !habit.archived && isHabitDayTracked(currentDay),
  );
  const { doneCount, totalCount } = countHabitDays(
    todaySummaries.map(({ currentDay }) => currentDay),
  );
  return (
    <Card
      title={t('habits.title')}
      icon={CalendarCheck}
      accessory={
        totalCount > 0 && (
          <Text variant="label" color={doneCount === totalCount ? 'success' : 'textSecondary'}>
            {t('habits.progress', { doneCount, totalCount })}
          </Text>
        )
      }
    >
      {totalCount > 0 ? (
        <>
          <ProgressBar label={t('habits.today.progress')} fraction={doneCount / totalCount} />
          <View>
            {todaySummaries.map((summary) => (
              <TodayHabitRow key={summary.habit.id} summary={summary} />
            ))}
          </View>
        </>
      ) : (
        <Text color="textSecondary">
          {t(hasHabits ? 'habits.today.nothingScheduled' : 'habits.today.empty')}
        </Text>
      )}
      <EqualColumns>
        {!hasHabits && (
          <Button
            label={t('habits.today.add')}
            onPress={() => navigation.navigate('HabitEditor', {})}
          />
        )}
        <Button
          variant="outline"
          label={t('habits.allHabits')}
          onPress={() => navigation.navigate('Habits')}
        />
      </EqualColumns>
    </Card>
  );
}
