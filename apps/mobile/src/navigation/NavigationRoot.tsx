import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { ToastHost } from '../components/ToastHost';
import { AppLockGate } from '../features/appLock/AppLockGate';
import { LevelUpNotice } from '../features/citadel/LevelUpNotice';
import { useMissedCheckInBackfill } from '../features/habits/hooks/useMissedCheckInBackfill';
import { PodcastProvider } from '../features/podcast/PodcastProvider';
import { ReminderProvider } from '../features/reminders/ReminderProvider';
import { SubscriptionProvider } from '../features/subscription/SubscriptionProvider';
import { SyncProvider } from '../features/sync/SyncProvider';
import { useTemporaryFileCleanup } from '../features/transfer/hooks/useTemporaryFileCleanup';
import { useAppTheme } from '../theme';
import { StackNavigator } from './StackNavigator';

/** The navigators, inside the feature services that outlive any one screen. */
export function NavigationRoot(): ReactElement {
  const { isDark, colors } = useAppTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...colors, card: colors.surface, notification: colors.danger },
    }),
    [colors, isDark],
  );
  useMissedCheckInBackfill();
  useTemporaryFileCleanup();

  return (
    <NavigationContainer theme={navigationTheme}>
      <AppLockGate>
        <SubscriptionProvider>
          <PodcastProvider>
            <ReminderProvider>
              <SyncProvider>
                <StackNavigator />
                <LevelUpNotice />
              </SyncProvider>
            </ReminderProvider>
          </PodcastProvider>
        </SubscriptionProvider>
        <ToastHost />
      </AppLockGate>
    </NavigationContainer>
  );
}
