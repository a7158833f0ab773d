import type { AttendanceSession, ReminderKind, ReminderPreferences } from '@campus/domain';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { readSetting, type LocalSetting } from '../../database/local-settings';
import { useDevice } from '../../device/device-context';
import type { NotificationAccess, NotificationRestriction } from '../../device/notification-service';
import { useUserScope } from '../../runtime/runtime-context';
import { saveSetting } from '../../runtime/use-local-setting';
import { isActiveCheckIn } from '../attendance/check-in-queries';
import { CHECK_IN_KIND, listSessionCheckIns } from '../attendance/check-in-repository';

const ACCESS_QUERY_KEY = ['notificationAccess'];

export const REMINDER_PREFERENCES: LocalSetting<ReminderPreferences> = {
  key: 'reminderPreferences',
  defaultValue: { enabledKinds: [], sahurLeadMinutes: 60 },
};

/** Refetched, like every stale query, when the app returns from Settings. */
export function useNotificationAccess(): UseQueryResult<NotificationAccess> {
  const { notifications } = useDevice();
  return useQuery({ queryKey: ACCESS_QUERY_KEY, queryFn: () => notifications.getAccess() });
}

export function useCheckedInSessionIds(sessions: AttendanceSession[] = []): UseQueryResult<string[]> {
  const { database } = useUserScope();
  const sessionIds = sessions.map(({ id }) => id);
  return useQuery({
    queryKey: [CHECK_IN_KIND, 'checkedInSessionIds', sessionIds],
    async queryFn() {
      const checkIns = await Promise.all(sessionIds.map((id) => listSessionCheckIns(database, id)));
      return checkIns
        .flat()
        .filter(isActiveCheckIn)
        .map(({ sessionId }) => sessionId);
    },
  });
}

/**
 * Enabling requests the permission, and has no effect if that is denied.
 * `onRestricted` reports each denial, and inexact delivery when the first reminder is enabled.
 */
export function useSetReminderEnabled(
  kind: ReminderKind,
  onRestricted: (restriction: NotificationRestriction) => void,
): UseMutationResult<void, Error, boolean> {
  const scope = useUserScope();
  const { notifications } = useDevice();
  return useMutation({
    // Mutations with one scope id run in series, so that none overwrites another's change.
    scope: { id: REMINDER_PREFERENCES.key },
    async mutationFn(isEnabled) {
      const preferences = await readSetting(scope.database, REMINDER_PREFERENCES);
      const enabledKinds = preferences.enabledKinds.filter((enabledKind) => enabledKind !== kind);
      if (isEnabled) {
        const access = await notifications.requestAccess();
        scope.queryClient.setQueryData(ACCESS_QUERY_KEY, access);
        if (access === 'denied') return onRestricted(access);
        if (access === 'inexact' && enabledKinds.length === 0) onRestricted(access);
        enabledKinds.push(kind);
      }
      await saveSetting(scope, REMINDER_PREFERENCES, { ...preferences, enabledKinds });
    },
  });
}
