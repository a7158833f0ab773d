import assert from 'node:assert/strict';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import configPlugins from 'expo/config-plugins';
import plist from 'plist';
import { ANDROID_PERMISSIONS, IOS_BACKGROUND_MODES, IOS_USAGE_DESCRIPTIONS } from './expected-permissions.ts';
import { APP_DIRECTORY, runAppCommand } from './expo-cli.ts';

const { AndroidConfig, IOSConfig } = configPlugins;
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

/** Gradle merges the manifest of every autolinked library into the app's. */
function listLibraryManifestPaths(): string[] {
  const sourceDirectories: string[] = [];
  for (const command of ['resolve', 'react-native-config']) {
    JSON.parse(
      runAppCommand(['expo-modules-autolinking', command, '--platform', 'android', '--json']),
      (key, value: unknown) => {
        if (key === 'sourceDir') sourceDirectories.push(String(value));
        return value;
      },
    );
  }
  return sourceDirectories.map((directory) => join(directory, MANIFEST_PATH)).filter(existsSync);
}

async function verifyAndroidManifest(): Promise<void> {
  const readManifest = AndroidConfig.Manifest.readAndroidManifestAsync;
  const appManifest = await readManifest(join(APP_DIRECTORY, 'android/app', MANIFEST_PATH));
  const libraryManifests = await Promise.all(listLibraryManifestPaths().map(readManifest));

  const entries = [appManifest, ...libraryManifests]
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map((entry) => entry.$);
  const listNames = (selectedEntries: typeof entries): Set<string> =>
    new Set(selectedEntries.map((entry) => entry['android:name'].replace('android.permission.', '')));
  const permissions = listNames(entries).difference(
    listNames(entries.filter((entry) => entry['tools:node'] === 'remove')),
  );
  assert.deepEqual([...permissions].sort(), Object.keys(ANDROID_PERMISSIONS));

  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(appManifest).$;
  assert.equal(application['android:allowBackup'], 'false');
  assert.equal(application['android:usesCleartextTraffic'], undefined);
}

function verifyInfoPlist(): void {
  const infoPlist = plist.parse(
    readFileSync(IOSConfig.Paths.getInfoPlistPath(APP_DIRECTORY), 'utf8'),
  ) as Record<string, unknown>;
  assert.deepEqual(
    Object.keys(infoPlist).filter((key) => key.includes('UsageDescription')),
    Object.keys(IOS_USAGE_DESCRIPTIONS),
  );
  assert.deepEqual(infoPlist.UIBackgroundModes, IOS_BACKGROUND_MODES);
  assert.partialDeepStrictEqual(infoPlist.NSAppTransportSecurity, { NSAllowsArbitraryLoads: false });
}

/** Generates the native projects, checks them, and removes those that did not exist before. */
export async function verifyNativeProjects(): Promise<void> {
  const generatedDirectories = ['android', 'ios']
    .map((name) => join(APP_DIRECTORY, name))
    .filter((path) => !existsSync(path));
  try {
    runAppCommand(['expo', 'prebuild', '--no-install']);
    await verifyAndroidManifest();
    verifyInfoPlist();
    console.log('AndroidManifest.xml and Info.plist request only the expected permissions.');
  } finally {
    for (const directory of generatedDirectories) rmSync(directory, { recursive: true, force: true });
  }
}
