import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import type { AppRuntime } from './runtime/app-runtime';
import { AppProviders } from './shell/app-providers';

const routes = require.context('./app', true, /\.tsx$/);

export function AppRoot({ runtime }: { runtime: AppRuntime }): ReactNode {
  return (
    <AppProviders runtime={runtime}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
