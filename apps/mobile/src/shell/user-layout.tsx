import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { UserScopeContext, useRuntime } from '../runtime/runtime-context';
import { renderWithRouteAccent } from './route-accent';
import { UserEffects } from './user-effects';

export function UserLayout(): ReactNode {
  const scope = useStore(useRuntime().accounts.store, (state) => state.scope);
  if (!scope) return null;
  return (
    <UserScopeContext key={scope.replicaId} value={scope}>
      <QueryClientProvider client={scope.queryClient}>
        <Stack screenOptions={{ headerShown: false }} screenLayout={renderWithRouteAccent} />
        <UserEffects />
      </QueryClientProvider>
    </UserScopeContext>
  );
}
