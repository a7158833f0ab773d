import type { Language } from '@campus/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceServices } from '../device/device-services';
import type { ThemePreference } from '../device/system-services';
import { readSecureValue, writeSecureValue, type SecureValue } from './secure-values';

/** Settings of the phone rather than of an account: they also apply to the sign-in screen. */
export interface Preferences {
  language: Language | 'system';
  theme: ThemePreference;
}

const PREFERENCES: SecureValue<Preferences> = {
  key: 'preferences',
  defaultValue: { language: 'system', theme: 'system' },
};

export interface PreferenceManager {
  store: StoreApi<Preferences>;
  restorePreferences(): Promise<void>;
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

export function createPreferenceManager({ secureStore, system }: DeviceServices): PreferenceManager {
  const store = createStore(() => PREFERENCES.defaultValue);
  store.subscribe(({ theme }) => system.applyTheme(theme));

  return {
    store,
    async restorePreferences() {
      store.setState(await readSecureValue(secureStore, PREFERENCES));
    },
    updatePreferences(changes) {
      store.setState(changes);
      return writeSecureValue(secureStore, PREFERENCES, store.getState());
    },
  };
}
