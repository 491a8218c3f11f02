import { hasUnsavedText, type JournalDraft, type JournalFormValues } from '@portico/core';
import throttle from 'lodash/throttle';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/toastStore';
import { deleteJournalDraft, saveJournalDraft } from '../../../db/journalDraftRepository';
import { useAppStateListener } from '../../../hooks/useAppStateListener';
import { useLocalStore } from '../../../hooks/useLocalStore';
import { logWarning } from '../../../logger';
import { useStackNavigation } from '../../../navigation/routes';

const AUTOSAVE_INTERVAL_MS = 500;

/**
 * Stores the draft while the user types, when the app leaves the foreground, and on Back. If that
 * write fails, Back is blocked and `onBackBlocked` is called. Returns a function that stops saving.
 */
export function useDraftAutosave(
  form: UseFormReturn<JournalFormValues>,
  getDraft: () => JournalDraft,
  onBackBlocked: () => void,
): () => void {
  const store = useLocalStore();
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  const isStoppedRef = useRef(false);

  function storeDraft(): 'stored' | 'unchanged' | 'failed' {
    const draft = getDraft();
    if (isStoppedRef.current) {
      return 'unchanged';
    }
    try {
      if (!hasUnsavedText(draft)) {
        deleteJournalDraft(store, draft.id);
        return 'unchanged';
      }
      saveJournalDraft(store, draft);
      return 'stored';
    } catch (error) {
      logWarning(`Storing draft ${draft.id} failed`, error);
      return 'failed';
    }
  }

  const handleValuesChange = useEffectEvent(storeDraft);
  useEffect(() => {
    const scheduleStore = throttle(() => handleValuesChange(), AUTOSAVE_INTERVAL_MS);
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: () => void scheduleStore(),
    });
    return () => {
      unsubscribe();
      scheduleStore.flush();
    };
  }, [form]);

  useAppStateListener((status) => {
    if (status !== 'active') {
      storeDraft();
    }
  });

  const handleBeforeRemove = useEffectEvent((event: { preventDefault: () => void }) => {
    const outcome = storeDraft();
    if (outcome === 'stored') {
      showToast({ message: t('journal.editor.draftKept') });
    } else if (outcome === 'failed') {
      event.preventDefault();
      onBackBlocked();
    }
  });
  useEffect(
    () => navigation.addListener('beforeRemove', (event) => handleBeforeRemove(event)),
    [navigation],
  );

  return () => {
    isStoppedRef.current = true;
  };
}
