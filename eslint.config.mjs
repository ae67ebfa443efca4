import { defineConfig, globalIgnores } from 'eslint/config'
import expoConfig from 'eslint-config-expo/flat.js'
import { configs as typescriptConfigs } from 'typescript-eslint'

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}']
const SHIPPED_PATHS = [
  'index.ts',
  'App.tsx',
  'app.config.ts',
  'app',
  'core',
  'extension',
  'modules',
  'plugins',
  'scripts',
]
const HERMES_MESSAGE = 'Hermes does not implement this API.'

export default defineConfig(
  globalIgnores(['build', 'dist', 'ios', 'targets/safari/assets', 'dev/.data', '**/.expo', 'test-results']),
  expoConfig,
  {
    rules: {
      'no-console': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // TypeScript performs these checks without parsing every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptConfigs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: SHIPPED_PATHS, from: ['dev', 'test'], message: 'Shipped code must not import dev/ or test/.' },
            { target: 'core', from: ['app', 'extension', 'modules'], message: 'core/ has no project dependencies.' },
            { target: ['app', 'App.tsx', 'index.ts'], from: 'extension', message: 'Share code through core/.' },
            { target: 'extension', from: ['app', 'modules'], message: 'Share code through core/.' },
          ],
        },
      ],
    },
  },
  {
    files: ['core/**', 'app/**', 'modules/**', 'App.tsx', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map(property => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  {
    files: ['core/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'browser', 'chrome', 'document', 'fetch', 'navigator', 'window'],
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo', 'expo-*', 'node:*'] }],
    },
  },
  // Playwright reads a fixture's dependencies from its destructuring pattern, even an empty one.
  { files: TEST_FILES, rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  { files: ['dev/start.ts', 'scripts/**', 'test/bench/**'], rules: { 'no-console': 'off' } },
)
