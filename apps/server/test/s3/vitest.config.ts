import { defineConfig } from 'vitest/config';
import rootConfig from '../../../../vitest.config.ts';

export default defineConfig({
  test: { ...rootConfig.test, include: ['apps/server/test/s3/*.test.ts'], exclude: [] },
});
