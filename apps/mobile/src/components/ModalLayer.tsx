import { type ReactElement, type ReactNode, useContext } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createThemedStyles } from '../theme';
import { ModalsSuspendedContext } from './ModalsSuspendedContext';
import { useModalRegistration } from './openModalStore';

interface ModalLayerProps {
  isVisible: boolean;
  alignment: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
}

/** The scrim under dialogs and sheets. A tap on it, or Android's back button, calls `onClose`. */
export function ModalLayer({
  isVisible,
  alignment,
  onClose,
  children,
}: ModalLayerProps): ReactElement {
  const styles = useStyles();
  const isSuspended = useContext(ModalsSuspendedContext);
  useModalRegistration(isVisible);
  const animationType = useReducedMotion() ? 'none' : 'fade';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isVisible && !isSuspended}
      animationType={animationType}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { justifyContent: alignment }]} onAccessibilityEscape={onClose}>
        <Pressable
          accessible={false}
          focusable={false}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        {children}
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
