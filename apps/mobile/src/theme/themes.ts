export const THEME_IDS = ['light', 'dark', 'black', 'blue', 'pink'] as const;
export type ThemeId = (typeof THEME_IDS)[number];

interface Palette {
  background: string;
  surface: string;
  border: string;
  text: string;
  textSecondary: string;
  /** A fill under `onAccent` text. For text and icons on a surface use `primaryText`. */
  primary: string;
  primaryText: string;
}

const FIXED_COLORS = {
  onAccent: '#FFFFFF',
  onAccentSecondary: '#F5F2FA',
  /** A panel on a gradient. It darkens, so the text on it gains contrast. */
  accentPanel: '#00000033',
  accentOutline: '#FFFFFF66',
  accentDecoration: '#FFFFFF14',
  /** Text on an `onAccent` fill. */
  onInverse: '#2D1B69',
  highlight: '#FDE68A',
  dangerFill: '#B91C1C',
  scrim: '#00000099',
};

const LIGHT_STATUS_COLORS = {
  danger: '#B91C1C',
  dangerTint: '#FDE8E8',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  success: '#047857',
  streak: '#B93A08',
};

const DARK_STATUS_COLORS: typeof LIGHT_STATUS_COLORS = {
  danger: '#FCA5A5',
  dangerTint: '#3B1520',
  warning: '#FCD34D',
  warningTint: '#33250F',
  success: '#6EE7B7',
  streak: '#FB923C',
};

type ThemeColors = Palette &
  typeof FIXED_COLORS &
  typeof LIGHT_STATUS_COLORS & { primaryTint: string };
export type ColorName = keyof ThemeColors;

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
}

const TINT_ALPHA_HEX = '1F';

function createTheme(scheme: 'light' | 'dark', palette: Palette): Theme {
  const isDark = scheme === 'dark';
  return {
    isDark,
    colors: {
      ...palette,
      ...FIXED_COLORS,
      ...(isDark ? DARK_STATUS_COLORS : LIGHT_STATUS_COLORS),
      primaryTint: `${palette.primaryText}${TINT_ALPHA_HEX}`,
    },
  };
}

export const THEMES_BY_ID: Record<ThemeId, Theme> = {
  light: createTheme('light', {
    background: '#F0EFF8',
    surface: '#FFFFFF',
    border: '#E0E0E0',
    text: '#111111',
    textSecondary: '#6B6B6B',
    primary: '#7C3AED',
    primaryText: '#6D28D9',
  }),
  dark: createTheme('dark', {
    background: '#0F0A1E',
    surface: '#1A1030',
    border: '#2F2643',
    text: '#FFFFFF',
    textSecondary: '#A8A3B5',
    primary: '#7C3AED',
    primaryText: '#A78BFA',
  }),
  black: createTheme('dark', {
    background: '#050510',
    surface: '#14141E',
    border: '#26223A',
    text: '#FFFFFF',
    textSecondary: '#A39DD1',
    primary: '#6D28D9',
    primaryText: '#A78BFA',
  }),
  blue: createTheme('dark', {
    background: '#071520',
    surface: '#0D2035',
    border: '#203245',
    text: '#FFFFFF',
    textSecondary: '#9EA9B4',
    primary: '#0369A1',
    primaryText: '#38BDF8',
  }),
  pink: createTheme('dark', {
    background: '#160810',
    surface: '#250F1E',
    border: '#3A2433',
    text: '#FFFFFF',
    textSecondary: '#AFA2AA',
    primary: '#BE185D',
    primaryText: '#F472B6',
  }),
};
