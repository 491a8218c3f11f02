import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_700Bold } from '@expo-google-fonts/literata/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { RetryBoundary } from './components/RetryBoundary';
import { LocalStoreProvider } from './db/LocalStoreProvider';
import { DependenciesContext } from './hooks/useDependencies';
import { createI18n } from './i18n/createI18n';
import { LanguageProvider } from './i18n/LanguageProvider';
import { NavigationRoot } from './navigation/NavigationRoot';
import type { AppDependencies } from './platform/dependencies';
import { fontFamily, ThemeContext } from './theme';
import { ThemeProvider } from './theme/ThemeProvider';
import { useSystemTheme } from './theme/useSystemTheme';

void SplashScreen.preventAutoHideAsync();

const FONTS = { [fontFamily.serif]: Literata_400Regular, [fontFamily.serifBold]: Literata_700Bold };

export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement | null {
  // The device's language and theme apply until the database, which holds the user's, is open.
  const [deviceI18n] = useState(() => createI18n(dependencies.deviceLocale.language));
  const systemTheme = useSystemTheme();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DependenciesContext value={dependencies}>
            <I18nextProvider i18n={deviceI18n}>
              <ThemeContext value={systemTheme}>
                <LocalStoreProvider>
                  <LanguageProvider>
                    <ThemeProvider>
                      <RetryBoundary>
                        <NavigationRoot />
                      </RetryBoundary>
                    </ThemeProvider>
                  </LanguageProvider>
                </LocalStoreProvider>
              </ThemeContext>
            </I18nextProvider>
          </DependenciesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
