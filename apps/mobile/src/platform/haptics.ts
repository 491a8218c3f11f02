import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import { logWarning } from '../logger';

export interface Haptics {
  playSuccess: () => void;
  playSelection: () => void;
}

function logHapticsError(error: unknown): void {
  logWarning('Haptic feedback failed', error);
}

export function createExpoHaptics(): Haptics {
  return {
    playSuccess: () =>
      void notificationAsync(NotificationFeedbackType.Success).catch(logHapticsError),
    playSelection: () => void selectionAsync().catch(logHapticsError),
  };
}
