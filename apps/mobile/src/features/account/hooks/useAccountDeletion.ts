import { onlineManager, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionEndedError } from '../../../api/ApiSession';
import { showToast } from '../../../components/toastStore';
import { useSyncServices } from '../../sync/hooks/useSyncServices';
import { describeAccountError } from '../describeAccountError';

interface AccountDeletion {
  deleteAccount: () => void;
  isDeleting: boolean;
  errorMessage: string | null;
}

export function useAccountDeletion(): AccountDeletion {
  const { t } = useTranslation();
  const { accountService, scheduler } = useSyncServices();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { mutate, isPending } = useMutation({
    mutationFn: () => accountService.deleteAccount(),
    onError: (error) => {
      if (error instanceof SessionEndedError) {
        showToast({ message: t('account.errors.sessionEnded') });
        return;
      }
      setErrorMessage(describeAccountError(t, error));
      // The sync determines whether a request without a response deleted the account.
      scheduler.restartSync();
    },
  });

  function deleteAccount(): void {
    if (onlineManager.isOnline()) {
      setErrorMessage(null);
      mutate();
    } else {
      setErrorMessage(t('account.delete.offline'));
    }
  }

  return { deleteAccount, isDeleting: isPending, errorMessage };
}
