/** Each Android permission, with the feature that needs it. Gradle adds those of Maven artifacts later. */
export const ANDROID_PERMISSIONS = {
  ACCESS_COARSE_LOCATION: 'must accompany ACCESS_FINE_LOCATION',
  ACCESS_FINE_LOCATION: 'check-ins and runs',
  ACCESS_NETWORK_STATE: 'uploading on reconnect',
  CAMERA: 'the attendance photo',
  FOREGROUND_SERVICE: 'recording a run with the screen locked',
  FOREGROUND_SERVICE_LOCATION: 'recording a run with the screen locked',
  INTERNET: 'the API',
  POST_NOTIFICATIONS: 'reminders and the run notification',
  RECEIVE_BOOT_COMPLETED: 'restoring reminders after a restart',
  SCHEDULE_EXACT_ALARM: 'reminders at exact prayer times',
  VIBRATE: 'the tasbih',
};

/** Each usage description in Info.plist, with the feature that needs it. */
export const IOS_USAGE_DESCRIPTIONS = {
  NSCameraUsageDescription: 'the attendance photo',
  NSLocalNetworkUsageDescription: 'finding Metro; expo-dev-launcher removes it from release builds',
  NSLocationWhenInUseUsageDescription: 'check-ins and runs',
  NSPhotoLibraryUsageDescription: 'the profile photo and excuse attachments',
};

/** expo-task-manager's config plugin always adds `fetch`. */
export const IOS_BACKGROUND_MODES = ['fetch', 'location'];
