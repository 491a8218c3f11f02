import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/FieldError';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/toastStore';
import { describeAccountError } from '../describeAccountError';
import { useRemainingSeconds } from '../hooks/useRemainingSeconds';
import { useRequestCodeMutation, useSentCodeStore } from '../hooks/useRequestCodeMutation';

interface ResendCodeButtonProps {
  email: string;
  onResent: () => void;
}

export function ResendCodeButton({ email, onResent }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation();
  const secondCount = useRemainingSeconds(useSentCodeStore((state) => state.resendAt));
  const { mutate: requestCode, isPending, error } = useRequestCodeMutation();

  function handleSuccess(): void {
    showToast({ message: t('account.code.resent') });
    onResent();
  }

  if (secondCount > 0) {
    return (
      <Text variant="secondary" color="textSecondary" align="center">
        {t('account.code.resendCountdown', { secondCount })}
      </Text>
    );
  }
  return (
    <>
      <FieldError message={error ? describeAccountError(t, error) : undefined} />
      <Button
        variant="text"
        label={t('account.code.resend')}
        isLoading={isPending}
        onPress={() => requestCode(email, { onSuccess: handleSuccess })}
      />
    </>
  );
}
