import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/toastStore';
import { useDependencies } from '../../../hooks/useDependencies';
import { logWarning } from '../../../logger';
import type { AuthenticationOutcome } from '../../../platform/deviceSecurity';

export function useAuthenticationMutation(
  onOutcome: (outcome: AuthenticationOutcome) => void,
): UseMutationResult<AuthenticationOutcome, Error, void> {
  const { t } = useTranslation();
  const { deviceSecurity } = useDependencies();
  return useMutation({
    mutationFn: () => deviceSecurity.authenticateUser(t('appLock.prompt')),
    onSuccess: (outcome) => {
      if (outcome === 'unavailable') {
        showToast({ message: t('appLock.passcodeRequired') });
      }
      onOutcome(outcome);
    },
    onError: (error) => logWarning('Local authentication failed', error),
  });
}
