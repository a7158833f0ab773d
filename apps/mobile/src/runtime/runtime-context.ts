import type { User } from '@campus/domain';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { AppRuntime } from './app-runtime';
import type { Preferences } from './preferences';
import type { UserScope } from './user-scope';

export const RuntimeContext = createContext<AppRuntime | null>(null);
export const UserScopeContext = createContext<UserScope | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

/** Available to every route under `(app)`. */
export function useUserScope(): UserScope {
  const scope = use(UserScopeContext);
  if (!scope) throw new Error('useUserScope requires a UserScopeContext provider');
  return scope;
}

/** Returns null for a guest. */
export function useUser(): User | null {
  return useStore(useRuntime().accounts.store, (state) => state.user);
}

export function usePreferences(): Preferences {
  return useStore(useRuntime().preferences.store);
}

export function useIsOnline(): boolean {
  return useStore(useRuntime().connectivity, (state) => state.isOnline);
}
