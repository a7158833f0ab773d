import { join } from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { allowPreviewOrigins } from '../../../server/dev/preview-cors.ts';
import { startTestCampus } from '../../../server/test/test-campus.ts';
import { createPhoneDriver } from './phone-driver.ts';

const SCREENSHOT_DIRECTORY = join(import.meta.dirname, '../../../../screenshots');
const ANIMATION_DURATION_MS = 450;

export { expect };

export const test = baseTest.extend({
  /** The real server on a database of its own. */
  campus: async ({}, provide) => {
    const campus = await startTestCampus({
      httpOptions: { registerPlugins: (server) => allowPreviewOrigins(server, [process.env.PREVIEW_URL]) },
    });
    await provide(campus);
    await campus.stop();
  },

  phone: async ({ page, campus, locale }, provide) => {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
    await provide(createPhoneDriver(page, campus, locale));
    expect(uncaughtErrors).toEqual([]);
  },

  /** Waits until `visibleText` is shown, then saves `screenshots/<variant>/<name>.png`. */
  captureScreen: async ({ phone }, provide, { project }) => {
    await provide(async (name, visibleText) => {
      await expect(phone.getText(visibleText)).toBeVisible({ timeout: 30_000 });
      await phone.page.waitForTimeout(ANIMATION_DURATION_MS);
      await phone.page.screenshot({
        path: join(SCREENSHOT_DIRECTORY, project.name.replace('screenshots-', ''), `${name}.png`),
      });
    });
  },
});
