import PencilOff from 'lucide-react-native/icons/pencil-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { useDependencies } from '../../hooks/useDependencies';
import type { RouteProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { DaysField } from './components/DaysField';
import { NameField } from './components/NameField';
import { ReminderFields } from './components/ReminderFields';
import { useHabitEditor } from './hooks/useHabitEditor';
import { getNewHabitValues } from './starterHabits';

export function HabitEditorScreen({ route }: RouteProps<'HabitEditor'>): ReactElement {
  const { t } = useTranslation();
  const { createId } = useDependencies();
  // One id for the life of the screen, so that a second tap on Save creates no second habit.
  const [habitId] = useState(() => route.params.habitId ?? createId());
  const editor = useHabitEditor(habitId, getNewHabitValues(t, route.params.starterId));
  const isNewHabit = route.params.habitId === undefined;
  return (
    <StackScreen
      title={t(isNewHabit ? 'habits.newHabit' : 'habits.editor.editTitle')}
      actions={<Button isPill label={t('common.save')} onPress={editor.submitForm} />}
    >
      {editor.formError !== null && (
        <View style={styles.notice}>
          <Notice tone="danger" title={editor.formError} />
        </View>
      )}
      <ScreenScrollView keyboardDismissMode="on-drag">
        <NameField control={editor.control} />
        <DaysField control={editor.control} />
        {!isNewHabit && (
          <Text variant="secondary" color="textSecondary">
            {t('habits.editor.historyNote')}
          </Text>
        )}
        <ReminderFields control={editor.control} />
      </ScreenScrollView>
      <ConfirmDialog
        isVisible={editor.isDiscardPending}
        isDestructive
        icon={PencilOff}
        title={t('habits.discard.title')}
        message={t('habits.discard.message')}
        confirmLabel={t('common.discard')}
        onConfirm={editor.confirmDiscard}
        onCancel={editor.cancelDiscard}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
