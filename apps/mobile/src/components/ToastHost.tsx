import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { createThemedStyles, radius, spacing } from '../theme';
import { Text } from './Text';
import { hideToast, useToastStore } from './toastStore';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;
const TAB_BAR_AND_BUTTON_CLEARANCE = 144;

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const toast = useToastStore((state) => state.toast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timeoutId = setTimeout(
      hideToast,
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (!toast) {
    return null;
  }
  const { message, action } = toast;
  const bottom = Math.max(
    keyboardHeight + spacing.lg,
    insets.bottom + TAB_BAR_AND_BUTTON_CLEARANCE,
  );

  function handleActionPress(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <View style={[styles.toast, { bottom, pointerEvents: action ? 'auto' : 'none' }]}>
      <Text role="alert" color="background" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          role="button"
          label={action.label}
          onPress={handleActionPress}
          style={styles.action}
        >
          <Text variant="button" color="background">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.banner,
    backgroundColor: colors.text,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { justifyContent: 'center' },
}));
