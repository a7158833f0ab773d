import { planReminders, type ReminderInputs } from '@campus/domain';
import { router } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device-context';
import { useRuntime, useUserScope } from '../../runtime/runtime-context';
import { useSettingQuery } from '../../runtime/use-local-setting';
import { showToast } from '../../ui/toast';
import { useCampusTime, useStoredSessions } from '../attendance/upcoming-session-queries';
import { useWorshipSettings } from '../worship/use-worship-settings';
import { createNotification, listNotificationChannels } from './reminder-notifications';
import { REMINDER_PREFERENCES, useCheckedInSessionIds, useNotificationAccess } from './reminder-queries';

/** Returns undefined until the inputs are read, and a new object only when one of them changes. */
function useReminderInputs(): ReminderInputs | undefined {
  const { data: settings } = useWorshipSettings();
  const { data: preferences } = useSettingQuery(REMINDER_PREFERENCES);
  const sessions = useStoredSessions().data?.items;
  const { data: checkedInSessionIds } = useCheckedInSessionIds(sessions);
  const { clockOffsetMs } = useCampusTime();
  return useMemo(() => {
    if (!settings || !preferences || !checkedInSessionIds) return undefined;
    return { ...settings, ...preferences, sessions: sessions ?? [], checkedInSessionIds, clockOffsetMs };
  }, [settings, preferences, sessions, checkedInSessionIds, clockOffsetMs]);
}

/** Keeps the system's pending notifications equal to the plan, and opens the route of a tapped one. */
export function useReminderScheduling(): void {
  const { t } = useTranslation(['reminders', 'prayer']);
  const { notifications, clock, system } = useDevice();
  const { accounts } = useRuntime();
  const scope = useUserScope();
  const inputs = useReminderInputs();
  const { data: access } = useNotificationAccess();

  useEffect(() => {
    function scheduleReminders(): void {
      // An effect that is pending at sign-out runs after the notifications were cleared.
      if (!inputs || !access || accounts.store.getState().scope !== scope) return;
      const reminders = access === 'denied' ? [] : planReminders(inputs, clock.getNowMs());
      notifications
        .replaceSchedule(
          reminders.map((reminder) => createNotification(reminder, t)),
          listNotificationChannels(t),
        )
        .catch(() => showToast('error', t('schedulingFailed')));
    }

    scheduleReminders();
    return system.subscribeToForeground(scheduleReminders);
  }, [inputs, access, t, notifications, clock, system, accounts, scope]);

  useEffect(() => scope.subscribeToClose(() => notifications.clearNotifications()), [scope, notifications]);
  useEffect(() => notifications.subscribeToTaps((url) => router.navigate(url)), [notifications]);
}
