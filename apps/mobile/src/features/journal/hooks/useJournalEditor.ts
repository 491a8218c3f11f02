import { zodResolver } from '@hookform/resolvers/zod';
import {
  appendDraftText,
  isDailyEntryType,
  type JournalDraft,
  type JournalEntryType,
  journalFormSchema,
  type JournalFormValues,
} from '@portico/core';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/toastStore';
import {
  commitJournalDraft,
  deleteJournalDraft,
  deleteJournalEntry,
  replaceJournalDraft,
} from '../../../db/journalDraftRepository';
import { useContent } from '../../../hooks/useContent';
import { useInstallId } from '../../../hooks/useInstallId';
import { useStoreMutation } from '../../../hooks/useStoreMutation';
import { useStackNavigation } from '../../../navigation/routes';
import { findDailyDraft, selectDailyPrompt } from '../openJournalDraft';
import { useDraftAutosave } from './useDraftAutosave';

/** `leave` is offered when the draft cannot be stored. */
export type EditorConfirmation = 'delete' | 'discard' | 'leave';

interface JournalEditor {
  form: UseFormReturn<JournalFormValues>;
  saveEntry: () => void;
  changeType: (type: JournalEntryType) => void;
  confirmation: EditorConfirmation | null;
  setConfirmation: (confirmation: EditorConfirmation | null) => void;
  acceptConfirmation: () => void;
}

export function useJournalEditor(
  initialDraft: JournalDraft,
  onDraftReplaced: (draft: JournalDraft) => void,
): JournalEditor {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const installId = useInstallId();
  const { prompts } = useContent();
  const [confirmation, setConfirmation] = useState<EditorConfirmation | null>(null);
  const form = useForm({
    defaultValues: initialDraft.values,
    resolver: zodResolver(journalFormSchema),
  });
  const stopAutosave = useDraftAutosave(form, getDraft, () => setConfirmation('leave'));

  function getDraft(): JournalDraft {
    return { ...initialDraft, values: form.getValues() };
  }

  function closeEditor({ hasConflictCopy } = { hasConflictCopy: false }): void {
    stopAutosave();
    if (hasConflictCopy) {
      showToast({ message: t('journal.editor.bothVersionsKept') });
    }
    // A second tap can arrive while the screen is closing.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const saveMutation = useStoreMutation((store) =>
    closeEditor(commitJournalDraft(store, getDraft(), installId)),
  );
  const deleteMutation = useStoreMutation((store) =>
    closeEditor(deleteJournalEntry(store, getDraft(), installId)),
  );
  const discardMutation = useStoreMutation((store) => {
    deleteJournalDraft(store, initialDraft.id);
    closeEditor();
  });

  const typeMutation = useStoreMutation((store, type: JournalEntryType) => {
    const values = { ...form.getValues(), type };
    const dailyDraft = isDailyEntryType(type)
      ? findDailyDraft(store, type, values.date)
      : undefined;
    if (dailyDraft && dailyDraft.id !== initialDraft.id) {
      const mergedDraft = appendDraftText(dailyDraft, values);
      replaceJournalDraft(store, initialDraft.id, mergedDraft);
      stopAutosave();
      showToast({ message: t('journal.editor.existingEntryOpened') });
      onDraftReplaced(mergedDraft);
      return;
    }
    form.setValue('type', type);
    if (initialDraft.values.type !== 'prompt' && values.promptSource === null) {
      form.setValue('promptText', selectDailyPrompt(prompts, values));
    }
  });

  function acceptConfirmation(): void {
    setConfirmation(null);
    if (confirmation === 'delete') {
      deleteMutation.mutate();
    } else if (confirmation === 'discard') {
      discardMutation.mutate();
    } else {
      closeEditor();
    }
  }

  return {
    form,
    saveEntry: () => void form.handleSubmit(() => saveMutation.mutate())(),
    changeType: typeMutation.mutate,
    confirmation,
    setConfirmation,
    acceptConfirmation,
  };
}
