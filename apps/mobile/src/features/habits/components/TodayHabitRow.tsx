import Flame from 'lucide-react-native/icons/flame';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckMark } from '../../../components/CheckMark';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { HabitSummary } from '../../../db/habitProgressRepository';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { iconSize, spacing } from '../../../theme';
import { useCheckInToggle } from '../hooks/useCheckInToggle';

export const TodayHabitRow = memo(function TodayHabitRow({
  summary,
}: {
  summary: HabitSummary;
}): ReactElement {
  const { habit, streak, currentDay } = summary;
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const toggleCheckIn = useCheckInToggle(habit.id);
  const isDone = currentDay.status === 'done';
  const streakColor = isDone ? 'streak' : 'textSecondary';
  return (
    <Touchable
      role="checkbox"
      label={habit.name}
      accessibilityHint={t('habits.streak', { count: streak })}
      aria-checked={isDone}
      onPress={() => toggleCheckIn(currentDay)}
      style={styles.row}
    >
      <CheckMark isChecked={isDone} isRound />
      <View style={[styles.labels, !isCompact && styles.inlineLabels]}>
        <Text variant="input" color={isDone ? 'textSecondary' : 'text'} style={styles.name}>
          {habit.name}
        </Text>
        {streak > 0 && (
          <View style={styles.streak}>
            <Icon icon={Flame} color={streakColor} size={iconSize.sm} />
            <Text variant="button" color={streakColor}>
              {streak}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  labels: { flex: 1 },
  inlineLabels: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  name: { flexShrink: 1 },
  streak: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
