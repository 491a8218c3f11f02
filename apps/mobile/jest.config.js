const ES_MODULE_PACKAGES = [
  '@expo',
  '@formatjs',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'lucide-react-native',
  'react-native',
  'standard-navigation',
  'uuid',
];

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    rootDir: __dirname,
    testEnvironment: '<rootDir>/test/setup/environment.js',
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: ['/node_modules/', '/test/native/', '\\.node\\.test\\.ts$'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/nativeMocks.ts',
      '<rootDir>/test/setup/lifecycle.ts',
    ],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // Jest has no native XMLHttpRequest, so axios uses Node's HTTP client.
      '^axios$': require.resolve('axios'),
      // Metro resolves this entry to its source, whose gesture callbacks Babel turns into worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
