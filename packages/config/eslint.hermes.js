const message = 'Hermes does not implement this API.';

// Tests run on Node, which has all of these APIs, so only the linter can detect their use.
export const hermesConfigs = [
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}', 'packages/{core,content}/src/**/*.ts'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Buffer', 'document', 'window', 'localStorage'].map((name) => ({
          name,
          message,
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message },
        { object: 'Object', property: 'groupBy', message },
        { object: 'Map', property: 'groupBy', message },
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map(
          (property) => ({ object: 'Intl', property, message }),
        ),
      ],
    },
  },
];
