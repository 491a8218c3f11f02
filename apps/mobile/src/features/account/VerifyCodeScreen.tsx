import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MS, signInCodeSchema } from '@portico/core';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { IconBadge } from '../../components/IconBadge';
import { TextField } from '../../components/TextField';
import type { RouteProps } from '../../navigation/routes';
import { spacing, typography } from '../../theme';
import { OwnerConflictDialog } from './components/OwnerConflictDialog';
import { ResendCodeButton } from './components/ResendCodeButton';
import { SignInLayout } from './components/SignInLayout';
import { describeAccountError } from './describeAccountError';
import { useCodeVerification } from './hooks/useCodeVerification';

const CODE_LIFETIME_MINUTES = SIGN_IN_CODE_LIFETIME_MS / 60_000;

function isCompleteCode(code: string): boolean {
  return signInCodeSchema.safeParse(code).success;
}

export function VerifyCodeScreen({ route }: RouteProps<'VerifyCode'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const { verifyMutation, conflictMutation } = useCodeVerification(email);
  const { data: signIn, error, isPending } = verifyMutation;

  // The input has no maxLength, which would truncate pasted text before its digits are extracted.
  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    if (isPending || digits === code) {
      return;
    }
    setCode(digits);
    if (isCompleteCode(digits)) {
      verifyMutation.mutate(digits);
    } else {
      verifyMutation.reset();
    }
  }

  return (
    <>
      <SignInLayout
        illustration={<IconBadge icon={MailCheck} />}
        heading={t('account.code.heading')}
        message={t('account.code.message', { email, minuteCount: CODE_LIFETIME_MINUTES })}
        footnote={t('account.code.footnote')}
      >
        <TextField
          label={t('account.code.label')}
          value={code}
          errorMessage={error ? describeAccountError(t, error) : undefined}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          maxFontSizeMultiplier={1.3}
          style={styles.codeInput}
          onChangeText={handleChangeText}
        />
        <Button
          label={t('account.code.verify')}
          isDisabled={!isCompleteCode(code)}
          isLoading={isPending}
          onPress={() => verifyMutation.mutate(code)}
        />
        <ResendCodeButton email={email} onResent={() => handleChangeText('')} />
      </SignInLayout>
      {signIn?.conflict && !conflictMutation.isSuccess && (
        <OwnerConflictDialog
          conflict={signIn.conflict}
          isResolving={conflictMutation.isPending}
          error={conflictMutation.error}
          onResolve={(resolution) => conflictMutation.mutate({ signIn, resolution })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  codeInput: {
    fontSize: typography.statistic.fontSize,
    fontWeight: typography.statistic.fontWeight,
    letterSpacing: spacing.md,
    textAlign: 'center',
  },
});
