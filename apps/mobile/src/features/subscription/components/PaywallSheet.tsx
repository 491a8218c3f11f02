import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '../../../components/Notice';
import { createThemedStyles, MIN_TOUCH_TARGET, radius, spacing } from '../../../theme';
import { usePremiumStatus } from '../hooks/usePremiumStatus';
import { closePaywall } from '../paywallStore';
import { PaywallBackdrop } from './PaywallBackdrop';
import { PaywallHeader } from './PaywallHeader';
import { PremiumBenefits } from './PremiumBenefits';
import { PurchaseForm } from './PurchaseForm';

export function PaywallSheet(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isUnverified = usePremiumStatus() === 'unverified';
  return (
    <View testID="paywall" style={StyleSheet.absoluteFill} onAccessibilityEscape={closePaywall}>
      <BottomSheet
        // By default the sheet is one accessibility element, which hides its controls on iOS.
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        enablePanDownToClose
        topInset={insets.top + MIN_TOUCH_TARGET}
        backdropComponent={PaywallBackdrop}
        backgroundComponent={null}
        handleComponent={PaywallHeader}
        onClose={closePaywall}
        style={styles.sheet}
      >
        <BottomSheetScrollView>
          <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
            {isUnverified && (
              <Notice
                tone="info"
                title={t('subscription.unverified.title')}
                message={t('subscription.unverified.message')}
              />
            )}
            <PremiumBenefits />
            <PurchaseForm />
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
