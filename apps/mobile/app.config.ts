import type { ExpoConfig } from 'expo/config';
import { USER_DATA_DIRECTORY_NAME } from './native/user-data-directory.ts';
import { withAndroidAccentColor } from './plugins/with-android-accent-color.ts';
import { withBackupExclusion } from './plugins/with-backup-exclusion.ts';
import { DARK_PALETTE, DEEP_COLORS, LIGHT_PALETTE } from './src/ui/tokens.ts';

const BRAND_COLOR = DEEP_COLORS.attendance;
const ACCENT_COLORS = { light: LIGHT_PALETTE.attendance, dark: DARK_PALETTE.attendance };
const appId = process.env.APP_ID ?? 'example.campus.app';
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

// Expo's CLI sets NODE_ENV to production for every release bundle.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must start with https:// in a release build, received ${apiUrl}`);
}

const config: ExpoConfig = {
  name: process.env.APP_NAME ?? 'Campus',
  slug: 'campus',
  scheme: 'campus',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    id: {
      ios: {
        NSCameraUsageDescription: 'Kamera hanya dipakai untuk mengambil foto presensimu.',
        NSLocationWhenInUseUsageDescription:
          'Lokasimu hanya dipakai untuk memeriksa presensi dan merekam rute lari.',
        NSPhotoLibraryUsageDescription: 'Pilih foto profil, atau lampiran untuk pengajuan izin.',
      },
    },
  },
  ios: { bundleIdentifier: appId, config: { usesNonExemptEncryption: false } },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // expo-notifications needs this for reminders at exact times, but does not declare it.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.USE_LOCATION_BUTTON',
      // Maven artifacts declare these: androidx.biometric, firebase-messaging and installreferrer.
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BRAND_COLOR },
    ],
    ['expo-localization', { supportedLocales: ['en', 'id'], supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera is used only to take your attendance photo.',
        photosPermission: 'Choose a profile photo, or an attachment for an excuse.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location is used only to verify attendance and to record your runs.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Only expo-location/next shows this prompt.
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BRAND_COLOR, enableRemoteNotifications: false },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
};

export default withBackupExclusion(withAndroidAccentColor(config, ACCENT_COLORS), USER_DATA_DIRECTORY_NAME);
