import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { showToast } from '../../../components/toastStore';
import { useAppTheme } from '../../../theme';
import { useAccount } from '../../account/hooks/useAccount';
import { useSyncServices } from './useSyncServices';
import { toFailureState } from './useSyncState';

/** Returns the pull-to-refresh control of a list, or undefined for a guest. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> | undefined {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { scheduler } = useSyncServices();
  const account = useAccount();
  // The native indicator stops unless `refreshing` is set synchronously, which a mutation is not.
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    scheduler
      .syncNow()
      .catch((error: Error) => showToast({ message: t(`sync.states.${toFailureState(error)}`) }))
      .finally(() => setIsRefreshing(false));
  }

  if (!account) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.primaryText}
      colors={[colors.primaryText]}
      progressBackgroundColor={colors.surface}
      onRefresh={handleRefresh}
    />
  );
}
