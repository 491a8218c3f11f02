import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PorticoMark } from '../../../components/PorticoMark';
import { createThemedStyles, spacing } from '../../../theme';

/** Separates the text of a book from its introduction and its ending. */
export function Ornament(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.ornament}>
      <View style={styles.line} />
      <PorticoMark size={20} />
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ornament: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  line: { width: 48, height: 1, backgroundColor: colors.primaryText },
}));
