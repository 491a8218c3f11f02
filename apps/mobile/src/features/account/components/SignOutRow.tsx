import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/toastStore';
import { useSyncServices } from '../../sync/hooks/useSyncServices';
import { useUnsyncedCountsQuery } from '../../sync/hooks/useUnsyncedCountsQuery';
import { describeAccountError } from '../describeAccountError';
import { ConfirmedActionRow } from './ConfirmedActionRow';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const { accountService } = useSyncServices();
  const { unsyncedCount } = useUnsyncedCountsQuery();
  const { mutate: signOut, isPending } = useMutation({
    mutationFn: () => accountService.signOut(),
    onError: (error) => showToast({ message: describeAccountError(t, error) }),
  });
  return (
    <ConfirmedActionRow
      icon={LogOut}
      label={t('account.signOut.label')}
      title={t('account.signOut.title')}
      message={
        unsyncedCount > 0
          ? t('account.signOut.unsyncedMessage', { count: unsyncedCount })
          : t('account.signOut.message')
      }
      confirmLabel={t('account.signOut.confirm')}
      isLoading={isPending}
      onConfirm={signOut}
    />
  );
}
