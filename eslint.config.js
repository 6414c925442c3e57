import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** A layer of the app may import only from the layers after it. */
const APP_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'stores', 'services', 'utils'];
const TESTS = ['**/__tests__/**', '**/test/**', '**/*.test.ts', 'e2e/**'];

const devImports = {
  regex: '(^@pencilled|\\.\\.)/dev(/|$)',
  message: 'The release works with dev/ deleted.',
};

const layerRules = APP_LAYERS.slice(1).map((layer, index) => {
  const layersAbove = {
    regex: `^(@|\\.\\.(/\\.\\.)*)/(${APP_LAYERS.slice(0, index + 1).join('|')})/`,
    message: `Imports run one way: ${APP_LAYERS.join(' → ')}.`,
  };
  return {
    files: [`app/${layer}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns: [devImports, layersAbove] }] },
  };
});

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '*/android', '*/ios', 'test-results']),
  {
    files: ['app/**', 'dev/app/**'],
    extends: [expo],
    // TypeScript checks imports already, and these rules parse every dependency again.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['app/**/*.{ts,tsx}', 'core/src/**', 'server/src/**'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [devImports] }] },
  },
  {
    // Tests are not type-checked, so lint looks for their unknown names.
    files: TESTS.map((tests) => [tests, '**/*.{ts,tsx}']),
    languageOptions: { globals: { ...globals.node, ...globals.browser, ...globals.jest } },
    rules: { 'no-undef': 'error' },
  },
  ...layerRules,
]);
