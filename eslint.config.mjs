import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import tseslint from 'typescript-eslint';

import workletCalls from './scripts/worklet-calls.js';

// A folder imports only from those after it.
const LAYERS = ['components', 'hooks', 'atoms', 'services', 'storage', 'platform', 'utils', 'lib'];
const FOLDERS = ['./app', ...LAYERS.map((layer) => `./src/${layer}`)];
const zones = FOLDERS.slice(1).map((target, index) => ({
  target,
  from: FOLDERS.slice(0, index + 1)
}));

// These pass in a browser and in jest, and crash a phone.
const NOT_IN_HERMES = [
  'formatRange',
  'Segmenter',
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'toSorted'
];

export default tseslint.config(
  { ignores: ['dist', 'build', '.expo', 'android', 'ios', 'test-results'] },
  js.configs.recommended,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: { 'simple-import-sort/imports': 'error', eqeqeq: 'error' }
  },
  {
    files: ['**/*.{js,mjs,jsx}'],
    languageOptions: {
      globals: { ...globals.node, ...globals.browser, ...globals.jest },
      parser: tseslint.parser,
      parserOptions: { ecmaFeatures: { jsx: true } }
    }
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommended],
    plugins: {
      import: importPlugin,
      'react-hooks': reactHooks,
      local: { rules: { 'worklet-calls': workletCalls } }
    },
    settings: {
      ...importPlugin.flatConfigs.typescript.settings,
      'import/resolver': { typescript: true }
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': ['error', { zones }],
      'local/worklet-calls': 'error',
      'no-restricted-imports': ['error', { name: 'zod', message: 'The app ships zod/mini.' }],
      'no-restricted-properties': [
        'error',
        ...NOT_IN_HERMES.map((property) => ({ property, message: 'Hermes lacks it.' }))
      ],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error'
    }
  }
);
