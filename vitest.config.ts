import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps,packages,scripts}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'apps/server/test/s3/**'],
    globalSetup: 'apps/server/test/global-setup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
