import { zodResolver } from '@hookform/resolvers/zod';
import { habitFormSchema, type HabitFormValues } from '@portico/core';
import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { type HabitWriteResult, saveHabit } from '../../../db/habitRepository';
import { useStoreMutation } from '../../../hooks/useStoreMutation';
import { useStackNavigation } from '../../../navigation/routes';
import { useRequestNotificationPermission } from '../../reminders/hooks/useRequestNotificationPermission';

interface HabitEditor {
  control: Control<HabitFormValues>;
  submitForm: () => void;
  isLimitReached: boolean;
  /** True while a navigation away from unsaved changes waits for the user's answer. */
  isDiscardPending: boolean;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
}

export function useHabitEditor(
  habitId: string,
  { name, days, reminderTime, followUpTime }: HabitFormValues,
): HabitEditor {
  const navigation = useStackNavigation();
  const requestNotificationPermission = useRequestNotificationPermission();
  const [saveResult, setSaveResult] = useState<HabitWriteResult | null>(null);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { name, days, reminderTime, followUpTime },
    resolver: zodResolver(habitFormSchema),
  });
  const isSaved = saveResult === 'saved';

  usePreventRemove(formState.isDirty && !isSaved, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  // The screen closes after the render in which usePreventRemove stops blocking it.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  const saveMutation = useStoreMutation((store, values: HabitFormValues) => {
    const result = saveHabit(store, habitId, values);
    setSaveResult(result);
    if (result === 'saved' && (values.reminderTime !== null || values.followUpTime !== null)) {
      void requestNotificationPermission();
    }
  });

  function submitForm(): void {
    // The keyboard would cover the errors of the lower fields.
    Keyboard.dismiss();
    void handleSubmit((values) => saveMutation.mutate(values))();
  }

  function confirmDiscard(): void {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return {
    control,
    submitForm,
    isLimitReached: saveResult === 'limitReached',
    isDiscardPending: blockedAction !== null,
    confirmDiscard,
    cancelDiscard: () => setBlockedAction(null),
  };
}
