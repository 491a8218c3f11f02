import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/toastStore';
import { logWarning } from '../../../logger';
import { useDataEraser } from './useDataEraser';

/** Erases the device's data, which returns the app to onboarding. */
export function useEraseDataMutation(successMessage: string): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const eraser = useDataEraser();
  return useMutation({
    mutationFn: () => eraser.eraseData(),
    onSuccess: () => showToast({ message: successMessage }),
    onError: (error) => {
      logWarning('Erasing the local data failed', error);
      showToast({ message: t('account.erase.failed') });
    },
  });
}
