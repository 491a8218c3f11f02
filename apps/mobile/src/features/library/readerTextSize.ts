import type { TextStyle } from 'react-native';

import { defineDeviceValue } from '../../db/deviceValueRepository';

export const TEXT_SIZES = ['small', 'standard', 'large', 'extraLarge', 'largest'] as const;
type TextSize = (typeof TEXT_SIZES)[number];

/** The system's font scale applies on top of these sizes. */
export const TEXT_STYLES_BY_SIZE: Record<TextSize, TextStyle> = {
  small: { fontSize: 16, lineHeight: 27 },
  standard: { fontSize: 18, lineHeight: 30 },
  large: { fontSize: 20, lineHeight: 33 },
  extraLarge: { fontSize: 23, lineHeight: 37 },
  largest: { fontSize: 26, lineHeight: 41 },
};

export const READER_TEXT_SIZE = defineDeviceValue<TextSize>('readerTextSize', 'standard');
