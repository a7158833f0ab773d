import { SECOND_MS } from '@campus/domain';
import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import type {
  NotificationAccess,
  NotificationChannel,
  NotificationService,
  ScheduledNotification,
} from '../src/device/notification-service';

// iOS truncates a trigger to whole seconds, and rejects it unless it is then still in the future.
const MIN_TRIGGER_DELAY_MS = 2 * SECOND_MS;

async function resolveAccess({
  status,
}: Notifications.NotificationPermissionsStatus): Promise<NotificationAccess> {
  // On Android 13 and later, only `status`, not `granted`, accounts for notifications being disabled for the app.
  if (status !== 'granted') return 'denied';
  return (await Notifications.getExactAlarmPermissionsAsync()).granted ? 'granted' : 'inexact';
}

/** For a channel that exists, Android updates the name and keeps the user's settings. */
async function saveChannels(channels: NotificationChannel[]): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const { id, name } of channels) {
    await Notifications.setNotificationChannelAsync(id, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
  }
}

/** Replaces a pending notification that has the same `id`. */
async function scheduleNotification({
  id,
  channelId,
  timeMs,
  title,
  body,
  url,
  isAlarm,
}: ScheduledNotification): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { url } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: Math.max(timeMs, Date.now() + MIN_TRIGGER_DELAY_MS),
      channelId,
      delivery: isAlarm ? 'alarmClock' : 'bestEffort',
    },
  });
}

/** Cancels only obsolete notifications, so that the others survive if the app is suspended during the call. */
async function replaceSchedule(
  notifications: ScheduledNotification[],
  channels: NotificationChannel[],
): Promise<void> {
  await saveChannels(channels);
  const currentIds = new Set(notifications.map(({ id }) => id));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!currentIds.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  // Unchanged notifications are scheduled again, because a force stop on Android drops alarms that are still listed.
  for (const notification of notifications) await scheduleNotification(notification);
}

async function clearNotifications(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

export function createNotificationAdapter(): NotificationService {
  const runExclusively = pLimit(1);
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getAccess: async () => resolveAccess(await Notifications.getPermissionsAsync()),
    requestAccess: async () =>
      resolveAccess(
        await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
      ),
    async openExactAlarmSettings() {
      await Notifications.requestExactAlarmPermissionsAsync();
    },
    replaceSchedule: (notifications, channels) => runExclusively(replaceSchedule, notifications, channels),
    clearNotifications: () => runExclusively(clearNotifications),
    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const url = response?.notification.request.content.data?.url;
        if (typeof url !== 'string') return;
        Notifications.clearLastNotificationResponse();
        listener(url);
      }

      // The tap that launched the app is emitted before any listener exists.
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
