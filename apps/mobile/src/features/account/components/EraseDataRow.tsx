import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEraseDataMutation } from '../hooks/useEraseDataMutation';
import { ConfirmedActionRow } from './ConfirmedActionRow';

export function EraseDataRow(): ReactElement {
  const { t } = useTranslation();
  const { mutate: eraseData, isPending } = useEraseDataMutation(t('account.erase.done'));
  return (
    <ConfirmedActionRow
      icon={Eraser}
      label={t('account.erase.label')}
      title={t('account.erase.title')}
      message={t('account.erase.message')}
      confirmLabel={t('account.erase.confirm')}
      isDestructive
      isLoading={isPending}
      onConfirm={eraseData}
    />
  );
}
