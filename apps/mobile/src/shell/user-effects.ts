import { useUserRefresh } from '../features/auth/use-user-refresh';

/** Runs the features' effects that last for as long as a user or guest is active, on any screen. */
export function UserEffects(): null {
  useUserRefresh();
  return null;
}
