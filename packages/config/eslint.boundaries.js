const TEST_FILES = ['**/*.test.{ts,tsx}'];

const devImports = {
  regex: '(^|/)(dev|test)/',
  message: 'Production source must not import dev/ or test/.',
};
const nodeImports = { regex: '^node:', message: 'Node modules are unavailable on Hermes.' };
const frameworkImports = {
  regex: '^(react|expo|@expo|@react-)',
  message: 'Shared packages must not import React or Expo.',
};
const barrelImports = {
  regex: '^(lodash|date-fns|date-fns/locale|lucide-react-native|@expo-google-fonts/literata)$',
  allowTypeImports: true,
  message: 'Import by subpath: Metro bundles the whole barrel.',
};
const sqlImports = { regex: '^drizzle-orm', message: 'SQL belongs in src/db/.' };
const nativeCapabilityImports = {
  regex:
    '^(expo-(crypto|document-picker|file-system|haptics|local-authentication|localization|notifications|screen-capture|secure-store|sharing|sqlite|video)|react-native-view-shot|@react-native-community/(netinfo|datetimepicker))',
  message: 'Access native capabilities through an adapter in src/platform/.',
};

const adapterImports = {
  regex: '/platform/',
  allowTypeImports: true,
  message: 'Take adapters from useDependencies(). Only an entry point constructs them.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

const hermesPatterns = [devImports, nodeImports, barrelImports];

// A later entry replaces the patterns of an earlier entry for the files that both match.
export const boundaryConfigs = [
  restrictImports(['packages/{core,content}/src/**/*.ts'], [...hermesPatterns, frameworkImports]),
  restrictImports(['apps/api/src/**/*.ts'], [devImports]),
  restrictImports(['apps/mobile/index.ts'], hermesPatterns),
  restrictImports(
    ['apps/mobile/src/**/*.{ts,tsx}'],
    [...hermesPatterns, sqlImports, nativeCapabilityImports, adapterImports],
  ),
  restrictImports(['apps/mobile/src/db/**/*.ts'], [...hermesPatterns, nativeCapabilityImports]),
  restrictImports(['apps/mobile/src/platform/**/*.{ts,tsx}'], hermesPatterns),
];
