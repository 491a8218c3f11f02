import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { IS_SESSION_EXPIRED } from '../../../db/accountRepository';
import { LAST_SYNCED_AT } from '../../../db/syncRepository';
import { useDeviceValue } from '../../../hooks/useDeviceValue';
import { useStackNavigation } from '../../../navigation/routes';
import { useAccount } from '../../account/hooks/useAccount';
import { FirstSyncBanner } from './FirstSyncBanner';

/** Shows an unfinished first sync or an expired session. Other sync states appear in Settings. */
export function SyncNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const account = useAccount();
  const [isSessionExpired] = useDeviceValue(IS_SESSION_EXPIRED);
  const [lastSyncedAt] = useDeviceValue(LAST_SYNCED_AT);
  if (isSessionExpired) {
    return (
      <Notice
        tone="warning"
        title={t('account.expired.title')}
        message={t('account.expired.message')}
        action={{ label: t('account.signIn.title'), onPress: () => navigation.navigate('SignIn') }}
      />
    );
  }
  return account && lastSyncedAt === null ? <FirstSyncBanner /> : null;
}
