import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyMessage } from '../../components/EmptyMessage';
import { Notice } from '../../components/Notice';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackScreen } from '../../components/StackScreen';
import type { RouteProps } from '../../navigation/routes';
import { CheckInCalendar } from './components/CheckInCalendar';
import { CheckInRow } from './components/CheckInRow';
import { HabitHeadingCard } from './components/HabitHeadingCard';
import { HabitManagementRows } from './components/HabitManagementRows';
import { StatisticsRow } from './components/StatisticsRow';
import { useHabitSummariesQuery } from './hooks/useHabitSummariesQuery';

export function HabitHistoryScreen({ navigation, route }: RouteProps<'HabitDetail'>): ReactElement {
  const { habitId } = route.params;
  const { t } = useTranslation();
  const summary = useHabitSummariesQuery().find(({ habit }) => habit.id === habitId);
  if (!summary) {
    return (
      <StackScreen title={t('habits.detail.title')}>
        <ScreenScrollView>
          <EmptyMessage
            icon={CalendarX}
            title={t('habits.deleted.title')}
            message={t('habits.deleted.message')}
            action={{ label: t('habits.allHabits'), onPress: () => navigation.popTo('Habits') }}
          />
        </ScreenScrollView>
      </StackScreen>
    );
  }
  const { habit } = summary;
  return (
    <StackScreen
      title={t('habits.detail.title')}
      actions={
        <Button
          isPill
          label={t('habits.detail.edit')}
          onPress={() => navigation.navigate('HabitEditor', { habitId })}
        />
      }
    >
      <ScreenScrollView>
        <HabitHeadingCard habit={habit} />
        <StatisticsRow habit={habit} />
        {habit.archived ? (
          <Notice
            tone="info"
            icon={Pause}
            title={t('habits.detail.pausedTitle')}
            message={t('habits.detail.pausedMessage')}
          />
        ) : (
          <Card>
            <CheckInRow summary={summary} />
          </Card>
        )}
        <CheckInCalendar habit={habit} />
        <HabitManagementRows habit={habit} />
      </ScreenScrollView>
    </StackScreen>
  );
}
