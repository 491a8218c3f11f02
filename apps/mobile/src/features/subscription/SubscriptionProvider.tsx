import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { showToast } from '../../components/toastStore';
import { PaywallSheet } from './components/PaywallSheet';
import { useEntitlementMonitor } from './hooks/useEntitlementMonitor';
import { PremiumStatusContext } from './hooks/usePremiumStatus';
import { closePaywall, usePaywallStore } from './paywallStore';

/** Provides the premium status, and renders the paywall above `children`. */
export function SubscriptionProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const status = useEntitlementMonitor();
  const { isOpen, onGranted } = usePaywallStore();

  // Runs after the gates have rendered as unlocked, so `onGranted` never opens a locked screen.
  useEffect(() => {
    if (isOpen && status === 'active') {
      closePaywall();
      showToast({ message: t('subscription.unlocked') });
      onGranted?.();
    }
  }, [isOpen, onGranted, status, t]);

  return (
    <PremiumStatusContext value={status}>
      <View aria-hidden={isOpen} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isOpen && <PaywallSheet />}
    </PremiumStatusContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
