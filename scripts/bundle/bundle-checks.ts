import assert from 'node:assert/strict';
import { globSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { APP_DIRECTORY, runAppCommand } from './expo-cli.ts';

const STAND_IN_PATTERN =
  /apps\/(preview|server|mobile\/test)\/|\.test\.tsx?$|node_modules\/(sql\.js|react-native-web)\//;

export function verifyHttpsRequirement(): void {
  const exportWithHttp = (): string =>
    runAppCommand(['expo', 'export', '--platform', 'android'], 'http://api.campus.example');
  assert.throws(exportWithHttp, /EXPO_PUBLIC_API_URL must start with https/);
  console.log('A release build refuses an http API address.');
}

export function verifyBundle(platform: 'android' | 'ios'): void {
  const outputDirectory = join(APP_DIRECTORY, 'dist', platform);
  runAppCommand(['expo', 'export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory]);

  const [bundlePath] = globSync(join(outputDirectory, '**/*.hbc'));
  assert.ok(bundlePath, `${outputDirectory} must contain a Hermes bundle`);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  const adapterPaths = globSync('native/**/*.{ts,tsx}', { cwd: APP_DIRECTORY, exclude: ['**/*.test.*'] });

  const missingAdapterPaths = adapterPaths.filter(
    (path) => !sources.some((source) => source.endsWith(`apps/mobile/${path}`)),
  );
  assert.deepEqual(
    missingAdapterPaths,
    [],
    `${platform} bundle lacks the adapters ${missingAdapterPaths.join(', ')}`,
  );
  const standInPaths = sources.filter((source) => STAND_IN_PATTERN.test(source));
  assert.deepEqual(standInPaths, [], `${platform} bundle contains the stand-ins ${standInPaths.join(', ')}`);

  const sizeMb = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(
    `The ${platform} bundle (${sizeMb} MB) has all ${adapterPaths.length} native adapter files and no fake.`,
  );
}
