import { type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createThemedStyles } from '../theme';
import { CoverableView } from './CoverableView';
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
  useModalRegistration(isVisible);
  const animationType = useReducedMotion() ? 'none' : 'fade';
  return (
    <Modal
      testID="modal-layer"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isVisible}
      animationType={animationType}
      onRequestClose={onClose}
    >
      {/* A native modal is above the app's own cover. Hiding it under a share sheet fails on iOS. */}
      <CoverableView>
        <View style={[styles.scrim, { justifyContent: alignment }]} onAccessibilityEscape={onClose}>
          <Pressable
            accessible={false}
            focusable={false}
            style={StyleSheet.absoluteFill}
            onPress={onClose}
          />
          {children}
        </View>
      </CoverableView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
