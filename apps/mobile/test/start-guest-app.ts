import { onTestFinished } from 'vitest';
import { createAppRuntime } from '../src/runtime/app-runtime';
import { createTestDevice } from './create-test-device';

/** Returns a guest's scope, with no server. A second call with the same device simulates a launch after a kill. */
export async function startGuestApp(device = createTestDevice()) {
  const { accounts } = createAppRuntime(device, 'https://api.campus.example');
  await accounts.continueAsGuest();
  const { scope } = accounts.store.getState();
  onTestFinished(() => scope.close());
  return scope;
}
