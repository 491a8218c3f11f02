import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

import { boundaryConfigs } from './eslint.boundaries.js';
import { hermesConfigs } from './eslint.hermes.js';

export function createEslintConfig(rootDirectory) {
  return defineConfig(
    globalIgnores([
      '**/dist/',
      '**/.expo/',
      'apps/mobile/{ios,android,dev/public}/',
      'test-results/',
    ]),
    js.configs.recommended,
    {
      plugins: { 'simple-import-sort': simpleImportSort },
      rules: {
        'simple-import-sort/imports': 'error',
        eqeqeq: 'error',
        'no-unused-vars': ['error', { ignoreRestSiblings: true }],
        'no-nested-ternary': 'error',
      },
    },
    { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
    {
      files: ['**/*.{ts,tsx,mts}'],
      extends: [typescript.configs.recommendedTypeChecked],
      languageOptions: {
        parserOptions: { project: 'tsconfig.json', tsconfigRootDir: rootDirectory },
      },
      rules: {
        '@typescript-eslint/consistent-type-imports': [
          'error',
          { fixStyle: 'inline-type-imports', disallowTypeAnnotations: false },
        ],
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
        '@typescript-eslint/switch-exhaustiveness-check': [
          'error',
          { considerDefaultExhaustiveForUnions: true },
        ],
      },
    },
    { files: ['apps/mobile/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
    {
      files: ['apps/mobile/src/**/*.tsx'],
      ignores: ['**/*.test.tsx'],
      plugins: { i18next },
      rules: {
        'i18next/no-literal-string': [
          'error',
          {
            mode: 'jsx-only',
            'jsx-attributes': {
              include: [
                'label',
                'title',
                'message',
                'placeholder',
                'aria-label',
                'accessibilityLabel',
                'accessibilityHint',
              ],
            },
          },
        ],
      },
    },
    {
      // These modules use require() to load one language synchronously and on demand.
      files: ['packages/content/src/files/*.ts'],
      rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
    boundaryConfigs,
    hermesConfigs,
  );
}
