import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TYPESCRIPT_FILES = ['**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'vitest.config.ts'];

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
);
