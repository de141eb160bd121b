import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/test/**', 'e2e/**', '*.config.ts'];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'test-results/', 'scratch/']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      // Playwright and Vitest require a destructured first parameter in a fixture.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'bench/peer/**'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: ['tsconfig.json', 'apps/mobile/tsconfig.json'] } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['e2e/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'page',
          property: 'clock',
          message: 'Use the `context` fixture, which is not reused.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**', '*/phone/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['apps/mobile/src/**', '*/phone/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'apps/mobile/src/api/app-client.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: '@coldchain/contract',
          importNames: ['createApiClient'],
          message: 'Use `createAppClient`, which rejects a partial download.',
        },
      ],
    },
  },
);
