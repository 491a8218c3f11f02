import { SIGN_IN_CODE_RESEND_INTERVAL_MS } from '@portico/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { create } from 'zustand';

import { useLanguage } from '../../../i18n/useLanguage';
import { useSyncServices } from '../../sync/hooks/useSyncServices';

interface SentCode {
  email: string | null;
  /** The earliest time at which the server sends another code to `email`. */
  resendAt: number;
}

/** The last code that was sent and has not been used. It outlasts the code screen. */
export const useSentCodeStore = create<SentCode>(() => ({ email: null, resendAt: 0 }));

export function clearSentCode(): void {
  useSentCodeStore.setState({ email: null });
}

/** Takes a normalized email. Succeeds without a request while the previous code is still new. */
export function useRequestCodeMutation(): UseMutationResult<void, Error, string> {
  const { accountService } = useSyncServices();
  const language = useLanguage();
  return useMutation({
    mutationFn: async (email) => {
      const sentCode = useSentCodeStore.getState();
      if (sentCode.email === email && Date.now() < sentCode.resendAt) {
        return;
      }
      await accountService.requestCode({ email, language });
      useSentCodeStore.setState({ email, resendAt: Date.now() + SIGN_IN_CODE_RESEND_INTERVAL_MS });
    },
  });
}
