/** Keeps the Expo CLI off the network: no telemetry, DevTools download, mDNS or browser launch. */
export const EXPO_ENVIRONMENT: NodeJS.ProcessEnv = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};
