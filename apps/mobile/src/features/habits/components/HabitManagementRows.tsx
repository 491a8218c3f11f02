import type { Habit } from '@portico/core';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { deleteHabit } from '../../../db/habitRepository';
import { useStoreMutation } from '../../../hooks/useStoreMutation';
import { useStackNavigation } from '../../../navigation/routes';
import { useHabitPause } from '../hooks/useHabitPause';

export function HabitManagementRows({ habit }: { habit: Habit }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [isDeletePending, setIsDeletePending] = useState(false);
  const setIsPaused = useHabitPause(habit.id);
  const deleteMutation = useStoreMutation((store) => {
    deleteHabit(store, habit.id);
    // A second tap can arrive while the screen is closing.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  function confirmDelete(): void {
    setIsDeletePending(false);
    deleteMutation.mutate();
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={habit.archived ? Play : Pause}
          title={t(habit.archived ? 'habits.detail.resume' : 'habits.detail.pause')}
          description={habit.archived ? undefined : t('habits.detail.pauseDescription')}
          onPress={() => setIsPaused(!habit.archived)}
        />
        <ListRow
          isDanger
          icon={Trash}
          title={t('habits.detail.delete')}
          onPress={() => setIsDeletePending(true)}
        />
      </ListGroup>
      <ConfirmDialog
        isVisible={isDeletePending}
        isDestructive
        icon={Trash}
        title={t('habits.delete.title', { name: habit.name })}
        message={t('habits.delete.message')}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDelete}
        onCancel={() => setIsDeletePending(false)}
      />
    </>
  );
}
