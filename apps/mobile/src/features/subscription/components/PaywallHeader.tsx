import { useBottomSheet } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { createThemedStyles, radius, spacing } from '../../../theme';

/** The sheet's drag handle. Closes the sheet on its button and on Android's back button. */
export function PaywallHeader(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { close: closeSheet } = useBottomSheet();

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, [closeSheet]);

  return (
    <>
      <View style={styles.handle} />
      <View style={styles.heading}>
        <Text variant="sheetTitle" role="heading" maxFontSizeMultiplier={1.4} style={styles.title}>
          {t('subscription.title')}
        </Text>
        <IconButton icon={X} label={t('common.close')} color="textSecondary" onPress={closeSheet} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
}));
