import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';

import { defineDeviceValue } from '../db/deviceValueRepository';
import { useDeviceValue } from '../hooks/useDeviceValue';
import { ThemeContext } from './ThemeContext';
import { type ThemeId, THEMES_BY_ID } from './themes';
import { useSystemTheme } from './useSystemTheme';

export const THEME_PREFERENCE = defineDeviceValue<ThemeId | 'system'>('themePreference', 'system');

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const systemTheme = useSystemTheme();
  const [preference] = useDeviceValue(THEME_PREFERENCE);
  const theme = preference === 'system' ? systemTheme : THEMES_BY_ID[preference];
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
