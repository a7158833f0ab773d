import type { DeviceServices } from '@campus/mobile/src/device/device-services';
import type { FakeHardware } from '@campus/mobile/test/fakes/fake-hardware';
import { createHardwareServices } from '@campus/mobile/test/fakes/fake-services';
import { createBrowserFileStore, downloadFile, pickBrowserFile } from './browser-files';
import { BROWSER_RUN_SERVICES } from './browser-run-services';
import { createBrowserSqlite } from './browser-sqlite';
import { createCameraPhotoUri } from './camera-photo';
import { BrowserDateTimePicker } from './date-time-picker';
import { BROWSER_DIALOGS } from './dialog-host';
import { BrowserPointPickerMap } from './point-picker-map';

export function createBrowserServices(hardware: FakeHardware): DeviceServices {
  return {
    ...createHardwareServices(hardware, {
      fetch: (url, init) => fetch(url, init),
      languageCodes: navigator.languages.map((tag) => new Intl.Locale(tag).language),
      createPhotoUri: createCameraPhotoUri,
    }),
    ...BROWSER_RUN_SERVICES,
    secureStore: {
      getItem: async (key) => localStorage.getItem(`secure.${key}`),
      setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
    },
    sqlite: createBrowserSqlite(),
    documentFiles: createBrowserFileStore('documents'),
    cacheFiles: createBrowserFileStore('cache'),
    filePicker: { pickPhoto: () => pickBrowserFile('image/*'), pickDocument: () => pickBrowserFile('') },
    shareSheet: { shareFile: downloadFile },
    dialogs: BROWSER_DIALOGS,
    DateTimePicker: BrowserDateTimePicker,
    PointPickerMap: BrowserPointPickerMap,
  };
}
