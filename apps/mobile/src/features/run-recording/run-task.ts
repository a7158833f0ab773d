import type { AppRuntime } from '../../runtime/app-runtime';
import type { UserScope } from '../../runtime/user-scope';
import { createRunRecorder, type RunRecorder } from './run-recorder';

const recordersByScope = new WeakMap<UserScope, RunRecorder>();

/** Returns the recorder that the background task and the screens of `scope` share. */
export function getRunRecorder(runtime: AppRuntime, scope: UserScope): RunRecorder {
  const recorder = recordersByScope.get(scope) ?? createRunRecorder(runtime, scope);
  recordersByScope.set(scope, recorder);
  return recorder;
}

export function registerRunTask(runtime: AppRuntime): void {
  const { backgroundTracking } = runtime.device;
  backgroundTracking.defineTask(async (fixes) => {
    await runtime.ensureStarted();
    const { scope } = runtime.accounts.store.getState();
    if (scope) await getRunRecorder(runtime, scope).recordFixes(fixes);
    else await backgroundTracking.stopTracking();
  });
}
