import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { useAccount } from '../hooks/useAccount';
import { EraseDataRow } from './EraseDataRow';
import { SignedInActions } from './SignedInActions';

export function AccountActions(): ReactElement {
  const { t } = useTranslation();
  if (useAccount()) {
    return <SignedInActions />;
  }
  return (
    <ListGroup title={t('account.title')}>
      <EraseDataRow />
    </ListGroup>
  );
}
