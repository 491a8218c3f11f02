import { describe, expect, it } from 'vitest';

import { type ColorName, THEME_IDS, THEMES_BY_ID } from './themes';
import { gradients } from './tokens';

const MIN_CONTRAST_RATIO = 4.5;
const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

function readChannel(hexColor: string, channelIndex: number): number {
  return parseInt(hexColor.slice(1 + channelIndex * 2, 3 + channelIndex * 2) || 'FF', 16) / 255;
}

/** Returns the WCAG relative luminance of `layers`, composited from bottom to top. */
function computeLuminance(layers: string[]): number {
  return CHANNEL_WEIGHTS.reduce((luminance, weight, channelIndex) => {
    const value = layers.reduce((lowerValue, layer) => {
      const alpha = readChannel(layer, 3);
      return readChannel(layer, channelIndex) * alpha + lowerValue * (1 - alpha);
    }, 0);
    return (
      luminance + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function computeContrastRatio(textColor: string, backgroundLayers: string[]): number {
  const luminances = [
    computeLuminance([...backgroundLayers, textColor]),
    computeLuminance(backgroundLayers),
  ];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const PAGE_TEXT_COLORS: ColorName[] = [
  'text',
  'textSecondary',
  'primaryText',
  'danger',
  'warning',
  'success',
  'streak',
];

/** Each combination is a text color followed by its background layers. */
const COLOR_COMBINATIONS: [ColorName, ColorName[]][] = [
  ...PAGE_TEXT_COLORS.flatMap((color): [ColorName, ColorName[]][] => [
    [color, ['background']],
    [color, ['surface']],
  ]),
  ['primaryText', ['background', 'primaryTint']],
  ['primaryText', ['surface', 'primaryTint']],
  ['text', ['surface', 'primaryTint']],
  ['danger', ['dangerTint']],
  ['text', ['dangerTint']],
  ['warning', ['warningTint']],
  ['text', ['warningTint']],
  ['onAccent', ['primary']],
  ['onAccent', ['dangerFill']],
  ['onInverse', ['onAccent']],
  ['onInverse', ['highlight']],
];

describe.each(THEME_IDS)('theme %s', (themeId) => {
  const { colors } = THEMES_BY_ID[themeId];

  it.each(COLOR_COMBINATIONS)('has 4.5:1 contrast for %s on %j', (textColor, layers) => {
    expect(
      computeContrastRatio(
        colors[textColor],
        layers.map((layer) => colors[layer]),
      ),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});

describe('gradients', () => {
  it.each(Object.values(gradients).flat())(
    'has 4.5:1 contrast for secondary text on %s',
    (stopColor) => {
      expect(
        computeContrastRatio(THEMES_BY_ID.light.colors.onAccentSecondary, [stopColor]),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );
});
