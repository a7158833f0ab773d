import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Google Maps crashes Android when it mounts without an API key. Apple Maps needs no key. */
export function isMapAvailable(): boolean {
  return Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
}
