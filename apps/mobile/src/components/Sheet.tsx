import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radius, spacing } from '../theme';
import { ModalLayer } from './ModalLayer';
import { SheetHeader } from './SheetHeader';

interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({ isVisible, title, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer isVisible={isVisible} alignment="flex-end" onClose={onClose}>
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <SheetHeader title={title} onClose={onClose} />
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    maxHeight: '88%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
}));
