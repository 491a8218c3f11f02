import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components/toastStore';
import type { LocalStore } from '../db/LocalStore';
import { logWarning } from '../logger';
import { useLocalStore } from './useLocalStore';

/** Runs a repository write. A failure is shown as a toast; dependent queries refresh by topic. */
export function useStoreMutation<Variables = void, Result = void>(
  writeData: (store: LocalStore, variables: Variables) => Result,
): UseMutationResult<Result, Error, Variables> {
  const store = useLocalStore();
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (variables: Variables) => Promise.resolve(writeData(store, variables)),
    onError: (error) => {
      logWarning('Database write failed', error);
      showToast({ message: t('common.saveFailed') });
    },
  });
}
