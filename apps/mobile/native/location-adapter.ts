import { SECOND_MS, type LocationFix } from '@campus/domain';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import type { LocationAccess, LocationService } from '../src/device/location-service';

// Fails every accuracy rule.
const UNKNOWN_ACCURACY_M = 10_000;

export function toLocationFix({ coords, timestamp, mocked }: Location.LocationObject): LocationFix {
  // Android reports 0 for a fix without an accuracy, and iOS a negative value for an invalid fix.
  const accuracyM = coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : UNKNOWN_ACCURACY_M;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM,
    isMocked: mocked ?? false,
    timeMs: Math.round(timestamp),
  };
}

async function toLocationAccess(permission: Location.LocationPermissionResponse): Promise<LocationAccess> {
  // iOS reports the permission as denied while location is off for the whole phone, so that is checked first.
  if (!(await Location.hasServicesEnabledAsync())) return 'disabled';
  if (permission.android?.accuracy === 'coarse') return 'approximate';
  if (!permission.granted) return 'denied';
  return permission.ios?.accuracy === 'reduced' ? 'approximate' : 'granted';
}

async function requestAccess(): Promise<LocationAccess> {
  const permission = await Location.requestForegroundPermissionsAsync();
  if (Platform.OS === 'android' && permission.granted && !(await Location.hasServicesEnabledAsync())) {
    // Shows the system's prompt to turn location on. It rejects if the user declines, and access stays `disabled`.
    await Location.enableNetworkProviderAsync().catch(() => undefined);
  }
  return toLocationAccess(permission);
}

export function createLocationAdapter(): LocationService {
  return {
    getAccess: async () => toLocationAccess(await Location.getForegroundPermissionsAsync()),
    requestAccess,
    openSettings: (restriction) =>
      restriction === 'disabled' && Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
    async watchFixes(listener) {
      // Android applies timeInterval AND distanceInterval, so distanceInterval is 0.
      const options = { accuracy: Location.Accuracy.Highest, timeInterval: SECOND_MS, distanceInterval: 0 };
      const subscription = await Location.watchPositionAsync(options, (location) =>
        listener(toLocationFix(location)),
      );
      return () => subscription.remove();
    },
  };
}
