import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { SegmentedControl } from '../src/components/SegmentedControl';
import { usePaywallStore } from '../src/features/subscription/paywallStore';
import { spacing } from '../src/theme';
import { FAKE_BILLING_MODES, type FakeBilling, type FakeBillingMode } from './FakeBilling';

const MODE_OPTIONS = FAKE_BILLING_MODES.map((mode) => ({ value: mode, label: mode }));

/** Selects how `billing` responds. Shown above the paywall while that is open. */
export function BillingControl({ billing }: { billing: FakeBilling }): ReactElement | null {
  const isPaywallOpen = usePaywallStore((state) => state.isOpen);
  const [mode, setMode] = useState(billing.getMode());

  function handleModeChange(nextMode: FakeBillingMode): void {
    billing.setMode(nextMode);
    setMode(nextMode);
  }

  if (!isPaywallOpen) {
    return null;
  }
  return (
    <View testID="billing-control" style={styles.control}>
      <SegmentedControl options={MODE_OPTIONS} value={mode} onChange={handleModeChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    position: 'absolute',
    top: initialWindowMetrics?.insets.top ?? 0,
    left: spacing.lg,
    right: spacing.lg,
  },
});
