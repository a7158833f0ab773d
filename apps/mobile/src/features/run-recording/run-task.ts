import type { AppRuntime } from '../../runtime/app-runtime';

export function registerRunTask(_runtime: AppRuntime): void {}
