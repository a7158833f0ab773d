import { SECOND_MS } from '@campus/domain';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { PermissionsAndroid, Platform } from 'react-native';
import type { BackgroundTracking } from '../src/device/run-services';
import { LIGHT_PALETTE } from '../src/ui/tokens';
import { toLocationFix } from './location-adapter';

const TASK_NAME = 'run-tracking';
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

/** After a refusal, Android still runs the service, but hides its notification. */
async function requestNotificationPermission(): Promise<void> {
  if (Platform.OS === 'android' && Platform.Version >= NOTIFICATION_PERMISSION_API_LEVEL) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  }
}

export function createBackgroundTrackingAdapter(): BackgroundTracking {
  return {
    defineTask(task) {
      // iOS reports a failure to find the position as an event without data, and continues.
      TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, ({ data }) =>
        task(data?.locations?.map(toLocationFix) ?? []),
      );
    },
    async startTracking({ title, body }) {
      await requestNotificationPermission();
      await Location.startLocationUpdatesAsync(TASK_NAME, {
        accuracy: Location.Accuracy.Highest,
        // Android applies timeInterval AND distanceInterval, and iOS ignores timeInterval, so the route filter samples.
        timeInterval: SECOND_MS,
        distanceInterval: 0,
        activityType: Location.ActivityType.Fitness,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: title,
          notificationBody: body,
          notificationColor: LIGHT_PALETTE.run,
          killServiceOnDestroy: false,
        },
      });
    },
    async stopTracking() {
      // stopLocationUpdatesAsync rejects for a task that is not registered.
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
    },
  };
}
