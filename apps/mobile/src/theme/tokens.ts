import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radius = {
  badge: 8,
  input: 10,
  button: 12,
  banner: 14,
  card: 16,
  chip: 20,
  dialog: 20,
  sheet: 24,
  full: 999,
} as const;

export const iconSize = { sm: 16, md: 20, lg: 24 } as const;

export const MIN_TOUCH_TARGET = 44;

export const fontFamily = { serif: 'Literata_400Regular', serifBold: 'Literata_700Bold' } as const;

export const typography = {
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  secondary: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22 },
  button: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  input: { fontSize: 16, lineHeight: 24 },
  cardTitle: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  sheetTitle: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  screenTitle: { fontSize: 22, lineHeight: 28, fontWeight: '800' },
  statistic: { fontSize: 28, lineHeight: 34, fontWeight: '800' },
  wordmark: { fontSize: 24, lineHeight: 32, fontFamily: fontFamily.serifBold },
  quote: { fontSize: 19, lineHeight: 30, fontFamily: fontFamily.serif },
  reader: { fontSize: 18, lineHeight: 30, fontFamily: fontFamily.serif },
  excerpt: { fontSize: 16, lineHeight: 25, fontFamily: fontFamily.serif },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Top-left to bottom-right. Text on a gradient uses the `onAccent` colors. */
export const gradients = {
  quote: ['#2D1B69', '#7C3AED'],
  citadel: ['#1E1B4B', '#4F46E5'],
  morning: ['#7C2D12', '#C2410C'],
  evening: ['#0C4A6E', '#0369A1'],
  free: ['#064E3B', '#047857'],
  prompt: ['#4C0519', '#BE185D'],
} as const;

export type GradientName = keyof typeof gradients;
