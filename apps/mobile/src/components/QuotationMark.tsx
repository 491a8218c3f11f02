import Quote from 'lucide-react-native/icons/quote';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';

/** An opening quotation mark: the icon set's closing one, rotated. */
export function QuotationMark(): ReactElement {
  return (
    <View style={styles.mark}>
      <Icon icon={Quote} size={28} color="onAccent" isFilled />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignSelf: 'flex-start', opacity: 0.45, transform: [{ rotate: '180deg' }] },
});
