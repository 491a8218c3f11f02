import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { Keyboard } from 'react-native';

import { IS_ONBOARDED } from '../../../db/settingsRepository';
import { useDeviceValue } from '../../../hooks/useDeviceValue';
import { useStackNavigation } from '../../../navigation/routes';
import { APP_LOCK_PREFERENCE } from '../../appLock/appLockPreference';
import { useSyncServices } from '../../sync/hooks/useSyncServices';
import type { VerifiedSignIn } from '../AccountService';
import { useDataEraser } from './useDataEraser';
import { clearSentCode } from './useRequestCodeMutation';

const SIGN_IN_SCREEN_COUNT = 2;

/** What to do with local records that belong to an earlier account. */
export type ConflictResolution = 'upload' | 'erase' | 'cancel';

interface ConflictDecision {
  signIn: VerifiedSignIn;
  resolution: ConflictResolution;
}

interface CodeVerification {
  /** Takes the code. Completes the sign-in unless its result has a `conflict`. */
  verifyMutation: UseMutationResult<VerifiedSignIn, Error, string>;
  conflictMutation: UseMutationResult<void, Error, ConflictDecision>;
}

export function useCodeVerification(email: string): CodeVerification {
  const navigation = useStackNavigation();
  const { accountService } = useSyncServices();
  const eraser = useDataEraser();
  const [isOnboarded] = useDeviceValue(IS_ONBOARDED);

  async function completeSignIn(signIn: VerifiedSignIn): Promise<void> {
    await accountService.completeSignIn(signIn);
    // The navigator closes the sign-in screens itself when onboarding completes.
    if (isOnboarded && navigation.isFocused()) {
      navigation.pop(SIGN_IN_SCREEN_COUNT);
    }
  }

  async function verifyCode(code: string): Promise<VerifiedSignIn> {
    const signIn = await accountService.verifyCode({ email, code });
    clearSentCode();
    Keyboard.dismiss();
    if (!navigation.isFocused()) {
      void accountService.cancelSignIn(signIn);
    } else if (!signIn.conflict) {
      await completeSignIn(signIn);
    }
    return signIn;
  }

  async function resolveConflict({ signIn, resolution }: ConflictDecision): Promise<void> {
    if (resolution === 'cancel') {
      void accountService.cancelSignIn(signIn);
      navigation.goBack();
      return;
    }
    if (resolution === 'erase') {
      await eraser.eraseData([IS_ONBOARDED.key, APP_LOCK_PREFERENCE.key]);
    }
    await completeSignIn(signIn);
  }

  return {
    verifyMutation: useMutation({ mutationFn: verifyCode }),
    conflictMutation: useMutation({ mutationFn: resolveConflict }),
  };
}
