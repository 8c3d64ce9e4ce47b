import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import imports from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import typescript from 'typescript-eslint';

const APP = ['./index.ts', './App.tsx', './src'];
const PRODUCT = [...APP, './core/src', './server/src'];
const NOT_IN_HERMES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

// Each `target` may not import from its `from`.
const zones = [
  { target: PRODUCT, from: ['./dev', './test', './core/test', './server/test'] },
  { target: APP, from: './server' },
  { target: './server/src', from: APP },
  { target: './core', from: [...APP, './server'] },
  { target: './src/screens', from: './src/api/endpoints' },
  { target: ['./src/screens', './src/hooks'], from: './src/api/client.ts' },
  {
    target: ['./src/hooks', './src/components', './src/sync', './src/store'],
    from: './src/screens',
  },
  { target: './src/api', from: ['./src/screens', './src/hooks', './src/components'] },
];

export default defineConfig(
  { ignores: ['**/.expo/', '**/dist/', 'ios/', 'android/', 'test-results/', 'playwright-report/'] },
  js.configs.recommended,
  typescript.configs.strict,
  typescript.configs.stylistic,
  {
    plugins: { import: imports },
    settings: {
      'import/resolver': { typescript: true },
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx', '.mts'] },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', ['external', 'internal'], 'parent', ['sibling', 'index']],
        },
      ],
      'import/no-duplicates': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['index.ts', 'App.tsx', '{src,core/src,server/src}/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-console': ['error', { allow: ['warn', 'error'] }],
    },
  },
  {
    files: ['index.ts', 'App.tsx', '{src,core/src}/**'],
    ignores: ['core/src/contract/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...NOT_IN_HERMES.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks it.',
        })),
        {
          property: 'localeCompare',
          message: 'Hermes builds a collator for each call. Use naturalOrder.',
        },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['zod', '**/contract/*'],
              allowTypeImports: true,
              message:
                'The app takes only types from the contract, so zod stays out of its bundle.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.tsx', 'src/**/*.ts'],
    plugins: { react, 'react-hooks': reactHooks, 'react-native': reactNative },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      ...reactHooks.configs.recommended.rules,
      'react/prop-types': 'off',
      'react/self-closing-comp': 'error',
      'react-native/no-unused-styles': 'error',
      'react-native/no-color-literals': 'error',
      'react-native/no-single-element-style-arrays': 'error',
    },
  },
  {
    files: ['**/*.config.js', 'test/native/support/esbuildTransformer.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
