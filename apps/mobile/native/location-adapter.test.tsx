import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { createLocationAdapter } from './location-adapter';

jest.mock('expo-location', () => ({
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  enableNetworkProviderAsync: jest.fn(),
}));

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

function configurePhone({ platform = 'android', permission = { granted: true }, isLocationOn = true }) {
  jest.replaceProperty(Platform, 'OS', platform);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.hasServicesEnabledAsync.mockResolvedValue(isLocationOn);
}

test.each([
  [{ granted: true, android: { accuracy: 'fine' } }, 'granted'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ granted: false, ios: { accuracy: 'reduced' } }, 'denied'],
])('reports the permission %j as %s', async (permission, expectedAccess) => {
  configurePhone({ permission });

  expect(await createLocationAdapter().requestAccess()).toBe(expectedAccess);
});

test('reports granted when the user accepts Android’s prompt to turn location on', async () => {
  configurePhone({ platform: 'android', isLocationOn: false });
  Location.enableNetworkProviderAsync.mockImplementation(async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
  });

  expect(await createLocationAdapter().requestAccess()).toBe('granted');
});

test('reports disabled when the user declines Android’s prompt to turn location on', async () => {
  configurePhone({ platform: 'android', isLocationOn: false });
  Location.enableNetworkProviderAsync.mockRejectedValue(new Error('unsatisfied device settings'));

  expect(await createLocationAdapter().requestAccess()).toBe('disabled');
});

test('reports disabled, not denied, while location is off on iOS', async () => {
  configurePhone({ platform: 'ios', permission: { granted: false }, isLocationOn: false });

  expect(await createLocationAdapter().requestAccess()).toBe('disabled');
});
