import { zodResolver } from '@hookform/resolvers/zod';
import { habitFormSchema, type HabitFormValues, MAX_ACTIVE_HABIT_COUNT } from '@portico/core';
import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import pick from 'lodash/pick';
import { useEffect, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { type HabitWriteResult, saveHabit } from '../../../db/habitRepository';
import { useStoreMutation } from '../../../hooks/useStoreMutation';
import { useStackNavigation } from '../../../navigation/routes';
import { useRequestNotificationPermission } from '../../reminders/hooks/useRequestNotificationPermission';
import { useHabitQuery } from './useHabitQuery';

interface HabitEditor {
  control: Control<HabitFormValues>;
  submitForm: () => void;
  /** Why the last save was refused. A field's own error can be scrolled out of view. */
  formError: string | null;
  /** True while a navigation away from unsaved changes waits for the user's answer. */
  isDiscardPending: boolean;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
}

/** `newHabitValues` fill the form if `habitId` is not stored. */
export function useHabitEditor(habitId: string, newHabitValues: HabitFormValues): HabitEditor {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const requestNotificationPermission = useRequestNotificationPermission();
  const [saveResult, setSaveResult] = useState<HabitWriteResult | null>(null);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const habit = useHabitQuery(habitId);
  const storedValues = habit
    ? pick(habit, 'name', 'days', 'reminderTime', 'followUpTime')
    : undefined;
  const { control, formState, handleSubmit } = useForm({
    defaultValues: storedValues ?? newHabitValues,
    // A sync pull updates the fields that the user has not edited, so that Save does not revert it.
    values: storedValues,
    resetOptions: { keepDirtyValues: true },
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

  function getFormError(): string | null {
    if (Object.keys(formState.errors).length > 0) {
      return t('habits.errors.invalidForm');
    }
    return saveResult === 'limitReached'
      ? t('habits.errors.limitReached', { maxHabitCount: MAX_ACTIVE_HABIT_COUNT })
      : null;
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
    formError: getFormError(),
    isDiscardPending: blockedAction !== null,
    confirmDiscard,
    cancelDiscard: () => setBlockedAction(null),
  };
}
