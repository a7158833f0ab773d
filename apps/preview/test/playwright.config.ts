import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

// The headless shell comes first because it opens a page several times faster.
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

function findChromium() {
  const directories = process.env.PATH.split(delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) => directories.map((directory) => join(directory, name)));
  return process.env.CHROMIUM_PATH ?? candidates.find((path) => existsSync(path));
}

function createScreenshotProject(colorScheme, language, width, height) {
  return {
    name: `screenshots-${colorScheme}-${language}-${width}`,
    testDir: 'screenshots',
    testMatch: '*.screenshots.ts',
    use: { colorScheme, locale: language, viewport: { width, height }, deviceScaleFactor: 2 },
  };
}

const executablePath = findChromium();

export default defineConfig({
  globalSetup: './support/global-setup.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    channel: executablePath ? undefined : 'chrome',
    launchOptions: {
      executablePath,
      args: ['--disable-gpu', '--disable-quic', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
    },
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en',
    timezoneId: 'Asia/Jakarta',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    // Every pair of theme, language and size occurs in one of these four.
    createScreenshotProject('light', 'en', 390, 844),
    createScreenshotProject('dark', 'id', 390, 844),
    createScreenshotProject('light', 'id', 360, 640),
    createScreenshotProject('dark', 'en', 360, 640),
  ],
});
