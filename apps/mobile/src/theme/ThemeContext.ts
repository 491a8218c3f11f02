import memoize from 'lodash/memoize';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type Theme, THEMES_BY_ID } from './themes';

export const ThemeContext = createContext<Theme>(THEMES_BY_ID.light);

export function useAppTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet for the active theme. Each sheet is built once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoize((theme: Theme): Styles => StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyles(useAppTheme());
  };
}
