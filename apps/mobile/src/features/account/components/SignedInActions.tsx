import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { Notice } from '../../../components/Notice';
import { useAccountDeletion } from '../hooks/useAccountDeletion';
import { ConfirmedActionRow } from './ConfirmedActionRow';
import { SignOutRow } from './SignOutRow';

export function SignedInActions(): ReactElement {
  const { t } = useTranslation();
  const { deleteAccount, isDeleting, errorMessage } = useAccountDeletion();
  return (
    <>
      {errorMessage !== null && (
        <Notice
          tone="danger"
          title={t('account.delete.failed')}
          message={errorMessage}
          action={{ label: t('common.retry'), onPress: deleteAccount }}
        />
      )}
      <ListGroup title={t('account.title')}>
        {!isDeleting && <SignOutRow />}
        <ConfirmedActionRow
          icon={Trash}
          label={t('account.delete.label')}
          title={t('account.delete.title')}
          message={t('account.delete.message')}
          confirmLabel={t('common.delete')}
          isDestructive
          isLoading={isDeleting}
          onConfirm={deleteAccount}
        />
      </ListGroup>
    </>
  );
}
