import { useColorScheme } from 'react-native';

import { type Theme, THEMES_BY_ID } from './themes';

export function useSystemTheme(): Theme {
  return useColorScheme() === 'dark' ? THEMES_BY_ID.dark : THEMES_BY_ID.light;
}
