const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');

const PRODUCT_FILES = ['{app,components,constants,domain,functions/src,lib,locales}/**/*.{ts,tsx}'];

/** Each entry forbids `target` to import from `from`. */
const IMPORT_ZONES = [
  {
    target: ['app', 'components', 'constants', 'domain', 'functions', 'lib', 'locales'],
    from: ['dev', 'test', 'bench'],
  },
  {
    target: ['app', 'components'],
    from: ['lib/firestore', 'lib/firebase', 'lib/storage', 'functions'],
  },
  { target: 'components', from: 'app' },
  { target: 'lib', from: ['app', 'components', 'functions'] },
  { target: ['lib/firestore', 'lib/firebase', 'lib/storage'], from: 'lib/stores' },
  { target: ['domain', 'functions'], from: ['app', 'components', 'constants', 'lib', 'locales'] },
  { target: 'domain', from: 'functions' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'functions/lib', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // The compiler checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: [...PRODUCT_FILES, '{dev,bench}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'firebase*', 'node:*'] }],
    },
  },
  {
    files: ['{app,components}/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              '(aria-)?label',
              '.*Label',
              '(sub)?title',
              'description',
              'message',
              'hint',
              'placeholder',
            ],
          },
          callees: { exclude: ['.*'] },
        },
      ],
    },
  },
]);
