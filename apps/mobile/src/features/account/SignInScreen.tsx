import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@portico/core';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { PorticoMark } from '../../components/PorticoMark';
import { TextField } from '../../components/TextField';
import { DATA_OWNER, IS_SESSION_EXPIRED } from '../../db/accountRepository';
import { useDeviceValue } from '../../hooks/useDeviceValue';
import type { RouteProps } from '../../navigation/routes';
import { SignInLayout } from './components/SignInLayout';
import { describeAccountError } from './describeAccountError';
import { useRequestCodeMutation } from './hooks/useRequestCodeMutation';

const emailFormSchema = codeRequestSchema.pick({ email: true });

export function SignInScreen({ navigation }: RouteProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const [dataOwner] = useDeviceValue(DATA_OWNER);
  const [isSessionExpired, setIsSessionExpired] = useDeviceValue(IS_SESSION_EXPIRED);
  const { mutate: requestCode, isPending, error } = useRequestCodeMutation();
  const { control, handleSubmit } = useForm({
    defaultValues: { email: dataOwner?.email ?? '' },
    resolver: zodResolver(emailFormSchema),
  });
  const requestErrorMessage = error ? describeAccountError(t, error) : undefined;

  const submitForm = handleSubmit(({ email }) => {
    if (!isPending) {
      requestCode(email, { onSuccess: () => navigation.navigate('VerifyCode', { email }) });
    }
  });

  function continueAsGuest(): void {
    setIsSessionExpired(false);
    navigation.goBack();
  }

  return (
    <SignInLayout
      illustration={<PorticoMark size={64} />}
      heading={t('account.signIn.heading')}
      message={t('account.signIn.message')}
      footnote={t('account.signIn.footnote')}
    >
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('account.signIn.email')}
            placeholder={t('account.signIn.emailPlaceholder')}
            value={field.value}
            errorMessage={fieldState.error ? t('account.errors.emailInvalid') : requestErrorMessage}
            autoFocus
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            inputMode="email"
            enterKeyHint="send"
            onChangeText={field.onChange}
            onSubmitEditing={() => void submitForm()}
          />
        )}
      />
      <Button
        label={t('account.signIn.sendCode')}
        isLoading={isPending}
        onPress={() => void submitForm()}
      />
      {isSessionExpired && (
        <Button variant="text" label={t('account.expired.stayGuest')} onPress={continueAsGuest} />
      )}
    </SignInLayout>
  );
}
