import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, AppState, Linking } from 'react-native';
import type { SystemService } from '../src/device/system-services';
import { deleteTemporaryFiles } from './temporary-files';

export function createSystemAdapter(): SystemService {
  return {
    createUuid: randomUUID,
    getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
    applyTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'auto' : theme),
    hideSplashScreen: () => SplashScreen.hide(),
    deleteTemporaryFiles,
    openAppSettings: () => Linking.openSettings(),
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
    keepScreenAwake() {
      // Android rejects both calls while it has no activity, in which case no screen needs to stay on.
      const ignoreMissingActivity = (): void => undefined;
      const tag = randomUUID();
      activateKeepAwakeAsync(tag).catch(ignoreMissingActivity);
      return () => void deactivateKeepAwake(tag).catch(ignoreMissingActivity);
    },
  };
}
