import { useUserRefresh } from '../features/auth/current-user-queries';
import { useReminderScheduling } from '../features/reminders/use-reminder-scheduling';
import { useRunLifecycle } from '../features/run-recording/use-run-lifecycle';

/** Runs the features' effects that last for as long as a user or guest is active, on any screen. */
export function UserEffects(): null {
  useUserRefresh();
  useRunLifecycle();
  useReminderScheduling();
  return null;
}
