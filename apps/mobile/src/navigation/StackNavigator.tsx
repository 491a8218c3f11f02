import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { IS_ONBOARDED } from '../db/settingsRepository';
import { SignInScreen } from '../features/account/SignInScreen';
import { VerifyCodeScreen } from '../features/account/VerifyCodeScreen';
import { CitadelScreen } from '../features/citadel/CitadelScreen';
import { QuoteDetailScreen } from '../features/explore/QuoteDetailScreen';
import { SavedScreen } from '../features/explore/SavedScreen';
import { HabitEditorScreen } from '../features/habits/HabitEditorScreen';
import { HabitHistoryScreen } from '../features/habits/HabitHistoryScreen';
import { HabitListScreen } from '../features/habits/HabitListScreen';
import { JournalEditorScreen } from '../features/journal/JournalEditorScreen';
import { BookScreen } from '../features/library/BookScreen';
import { GlossaryScreen } from '../features/library/GlossaryScreen';
import { OnboardingScreen } from '../features/onboarding/OnboardingScreen';
import { EpisodeScreen } from '../features/podcast/EpisodeScreen';
import { WeeklyReviewScreen } from '../features/review/WeeklyReviewScreen';
import { AboutScreen } from '../features/settings/AboutScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { PrincipleScreen } from '../features/teachings/PrincipleScreen';
import { TeachingsScreen } from '../features/teachings/TeachingsScreen';
import { ImportScreen } from '../features/transfer/ImportScreen';
import { useDeviceValue } from '../hooks/useDeviceValue';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<StackRoutes>();

export function StackNavigator(): ReactElement {
  const [isOnboarded] = useDeviceValue(IS_ONBOARDED);
  const animation = useReducedMotion() ? 'none' : undefined;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation, cardStyle: styles.card }}>
      {isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="JournalEditor" component={JournalEditorScreen} />
          <Stack.Screen name="WeeklyReview" component={WeeklyReviewScreen} />
          <Stack.Screen name="QuoteDetail" component={QuoteDetailScreen} />
          <Stack.Screen name="Saved" component={SavedScreen} />
          <Stack.Screen name="Teachings" component={TeachingsScreen} />
          <Stack.Screen name="Principle" component={PrincipleScreen} />
          <Stack.Screen name="Book" component={BookScreen} />
          <Stack.Screen name="Glossary" component={GlossaryScreen} />
          <Stack.Screen name="Citadel" component={CitadelScreen} />
          <Stack.Screen name="Episode" component={EpisodeScreen} />
          <Stack.Screen name="Habits" component={HabitListScreen} />
          <Stack.Screen name="HabitDetail" component={HabitHistoryScreen} />
          <Stack.Screen name="HabitEditor" component={HabitEditorScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      {/* A new navigationKey closes the sign-in screens when onboarding completes. */}
      <Stack.Group navigationKey={String(isOnboarded)}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
