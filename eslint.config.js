import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

const importGroups = [
  ['^\\u0000'],
  ['^node:'],
  ['^react(\\u0000)?$', '^react-native(\\u0000)?$', '^@?react', '^@?redux'],
  ['^@?\\w'],
  ['^@unbolt/'],
  ['^@app/'],
  ['^\\.\\.', '^\\.'],
];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/build/',
    '.dev/',
    'App/android/',
    'App/ios/',
    'test-results/',
  ]),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    plugins: { 'import-sort': importSort, 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'import-sort/imports': ['error', { groups: importGroups }],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/triple-slash-reference': [
        'error',
        { path: 'always' },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    // These run on Hermes. Their tsconfig has no DOM and stops at ES2022, of which Hermes lacks this much.
    files: ['App/app/**', 'App/native/**', 'Data/lib/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-globals': [
        'error',
        'Atomics',
        'FinalizationRegistry',
        'SharedArrayBuffer',
        'eval',
      ],
      'no-restricted-properties': [
        'error',
        {
          object: 'Intl',
          allowProperties: [
            'Collator',
            'DateTimeFormat',
            'NumberFormat',
            'PluralRules',
          ],
        },
        { property: 'formatRange', message: 'Hermes lacks it.' },
        { property: 'formatToParts', message: 'Hermes lacks it on iOS.' },
      ],
      '@typescript-eslint/triple-slash-reference': [
        'error',
        { path: 'always', lib: 'never', types: 'never' },
      ],
    },
  },
  {
    files: ['**/*.cjs', 'App/*.config.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['test/**'],
    languageOptions: { globals: globals.jest },
    // Playwright reads a fixture's needs from its first, destructured parameter.
    rules: {
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
);
