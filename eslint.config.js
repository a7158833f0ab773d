import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TYPESCRIPT_FILES = ['**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'vitest.config.ts'];
const HERMES_MESSAGE = 'Node and browsers have this, but Hermes on the phone does not.';
const INTL_APIS_MISSING_IN_HERMES = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'apps/mobile/android', 'apps/mobile/ios']),
  {
    files: ['apps/{mobile,preview}/**/*.{ts,tsx}'],
    extends: [expoConfig],
    // TypeScript and dependency-cruiser check imports, many times faster.
    rules: Object.fromEntries(
      [
        'namespace',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((name) => [`import/${name}`, 'off']),
    ),
  },
  {
    files: TYPESCRIPT_FILES,
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      // Vitest and Playwright require a fixture to destructure its first parameter.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: TYPESCRIPT_FILES,
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['apps/mobile/{src,native}/**/*.{ts,tsx}', 'packages/domain/src/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto'].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        ...INTL_APIS_MISSING_IN_HERMES.map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
        ...['toHuman', 'toRelative', 'toRelativeCalendar'].map((property) => ({
          property,
          message: 'This luxon method needs an Intl API that Hermes lacks. Use useFormatters.',
        })),
      ],
    },
  },
);
