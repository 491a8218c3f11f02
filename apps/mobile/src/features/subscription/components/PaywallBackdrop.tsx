import { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../../theme';

/** Hidden from screen readers, which have the Close button: the library's label is not localized. */
export function PaywallBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        style={{ backgroundColor: colors.scrim }}
      />
    </View>
  );
}
