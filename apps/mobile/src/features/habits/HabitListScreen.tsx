import { FlashList } from '@shopify/flash-list';
import partition from 'lodash/partition';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyMessage } from '../../components/EmptyMessage';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingActionButton,
} from '../../components/FloatingActionButton';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import type { HabitSummary } from '../../db/habitProgressRepository';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { RouteProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { NotificationPermissionNotice } from '../reminders/components/NotificationPermissionNotice';
import { useSyncRefreshControl } from '../sync/hooks/useSyncRefreshControl';
import { HabitListItem } from './components/HabitListItem';
import { StarterHabitList } from './components/StarterHabitList';
import { useHabitSummariesQuery } from './hooks/useHabitSummariesQuery';

export function HabitListScreen({ navigation }: RouteProps<'Habits'>): ReactElement {
  const { t } = useTranslation();
  const refreshControl = useSyncRefreshControl();
  const paddingBottom = FLOATING_BUTTON_CLEARANCE + useBottomInset();
  const summaries = useHabitSummariesQuery();
  const [pausedSummaries, activeSummaries] = partition(summaries, ({ habit }) => habit.archived);
  const newHabitAction = {
    label: t('habits.newHabit'),
    onPress: () => navigation.navigate('HabitEditor', {}),
  };

  function renderHabit({ item: summary }: { item: HabitSummary }): ReactElement {
    return (
      <View style={styles.item}>
        {summary === pausedSummaries[0] && (
          <Text variant="overline" color="textSecondary" role="heading" style={styles.heading}>
            {t('habits.pausedHeading')}
          </Text>
        )}
        <HabitListItem summary={summary} />
      </View>
    );
  }

  return (
    <StackScreen title={t('habits.title')}>
      <FlashList
        data={[...activeSummaries, ...pausedSummaries]}
        renderItem={renderHabit}
        keyExtractor={({ habit }) => habit.id}
        ListHeaderComponent={<NotificationPermissionNotice />}
        ListEmptyComponent={
          <View>
            <EmptyMessage
              icon={CalendarCheck}
              title={t('habits.empty.title')}
              message={t('habits.empty.message')}
              action={newHabitAction}
            />
            <StarterHabitList />
          </View>
        }
        // Anchoring would scroll the list to follow a habit that moves to the paused section.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      />
      {summaries.length > 0 && <FloatingActionButton {...newHabitAction} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.sm, paddingTop: spacing.md },
  heading: { marginTop: spacing.sm, marginHorizontal: spacing.xs },
});
