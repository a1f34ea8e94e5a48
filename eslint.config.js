import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', 'e2e/**'];
const APP_FILES = ['mobile/**/*.{js,ts,tsx}', 'dev/{mobile,browser}/**/*.{js,ts,tsx}'];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.dev', '**/android', '**/ios', '**/test-results']),
  js.configs.recommended,
  { files: APP_FILES, extends: [expoConfig] },
  {
    files: APP_FILES,
    // `tsc` and dependency-cruiser already resolve every import, with the workspaces' path aliases.
    rules: Object.fromEntries(
      ['no-unresolved', 'namespace', 'no-named-as-default', 'no-named-as-default-member'].map(
        (rule) => [`import/${rule}`, 'off'],
      ),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'max-lines': ['error', { max: 250, skipBlankLines: true, skipComments: true }],
    },
  },
  {
    files: ['mobile/src/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXAttribute[name.name=/^(label|title|subtitle|message|hint|placeholder|aria-label)$/] > Literal',
          message: 'Read user-facing text from the locale files with t().',
        },
      ],
    },
  },
]);
