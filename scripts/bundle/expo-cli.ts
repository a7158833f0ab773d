import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { EXPO_ENVIRONMENT } from '../expo-environment.ts';

export const APP_DIRECTORY = join(import.meta.dirname, '../../apps/mobile');

/** Runs a package's command in the app's directory and returns its output. */
export function runAppCommand(commandArguments: string[], apiUrl = 'https://api.campus.example'): string {
  return execFileSync('npx', commandArguments, {
    cwd: APP_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
