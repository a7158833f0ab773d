import { test as baseTest } from 'vitest';
import { startTestCampus } from './test-campus.ts';

/** Gives each test that names `campus` a server and database of its own. */
export const test = baseTest.extend({
  campus: async ({}, provide) => {
    const campus = await startTestCampus();
    await provide(campus);
    await campus.stop();
  },
});
