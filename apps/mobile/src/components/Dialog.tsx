import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../theme';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';

interface DialogProps {
  isVisible: boolean;
  illustration: ReactNode;
  title: string;
  message: string;
  onClose: () => void;
  /** The actions. */
  children: ReactNode;
}

export function Dialog({
  isVisible,
  illustration,
  title,
  message,
  onClose,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  return (
    <ModalLayer isVisible={isVisible} alignment="center" onClose={onClose}>
      <View style={styles.dialog}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={styles.illustration}>{illustration}</View>
          <Text variant="sheetTitle" role="heading" align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center" style={styles.message}>
            {message}
          </Text>
          {children}
        </ScrollView>
      </View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 380,
    maxHeight: '85%',
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.xl },
  illustration: { alignItems: 'center' },
  message: { marginBottom: spacing.sm },
}));
