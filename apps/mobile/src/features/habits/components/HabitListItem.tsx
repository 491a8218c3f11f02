import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flame from 'lucide-react-native/icons/flame';
import Play from 'lucide-react-native/icons/play';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { HabitSummary } from '../../../db/habitProgressRepository';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useStackNavigation } from '../../../navigation/routes';
import { spacing } from '../../../theme';
import { useHabitPause } from '../hooks/useHabitPause';
import { useScheduleLabel } from '../hooks/useScheduleLabel';
import { CheckInRow } from './CheckInRow';

export const HabitListItem = memo(function HabitListItem({
  summary,
}: {
  summary: HabitSummary;
}): ReactElement {
  const { habit, streak } = summary;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isCompact = useIsCompactLayout();
  const scheduleLabel = useScheduleLabel(habit);
  const setIsPaused = useHabitPause(habit.id);
  const streakColor = streak > 0 && !habit.archived ? 'streak' : 'textSecondary';
  return (
    <Card>
      <Touchable
        role="button"
        label={`${habit.name}, ${scheduleLabel}, ${t('habits.streak', { count: streak })}`}
        onPress={() => navigation.navigate('HabitDetail', { habitId: habit.id })}
        style={!isCompact && styles.row}
      >
        <View style={styles.labels}>
          <Text variant="cardTitle">{habit.name}</Text>
          <Text variant="secondary" color="textSecondary">
            {scheduleLabel}
          </Text>
        </View>
        <View style={isCompact ? styles.compactStreak : styles.streak}>
          <View style={styles.row}>
            <Icon icon={Flame} color={streakColor} />
            <Text variant="statistic" color={streakColor}>
              {streak}
            </Text>
          </View>
          <Text variant="caption" color="textSecondary">
            {t('habits.streakUnit', { count: streak })}
          </Text>
        </View>
        {!isCompact && <Icon icon={ChevronRight} color="textSecondary" size={18} />}
      </Touchable>
      {habit.archived ? (
        <Button
          variant="outline"
          icon={Play}
          label={t('habits.detail.resume')}
          onPress={() => setIsPaused(false)}
        />
      ) : (
        <CheckInRow summary={summary} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  labels: { flexGrow: 1, flexShrink: 1, gap: 2 },
  streak: { alignItems: 'flex-end' },
  compactStreak: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
