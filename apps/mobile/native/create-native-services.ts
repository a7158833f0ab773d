import { Directory, Paths } from 'expo-file-system';
import type { DeviceServices } from '../src/device/device-services';
import { createCameraAdapter } from './camera-adapter';
import { createRunServices } from './create-run-services';
import { NativeDateTimePicker } from './date-time-picker';
import { createDialogAdapter } from './dialog-adapter';
import { createFilePickerAdapter } from './file-picker-adapter';
import { createFileStoreAdapter } from './file-store-adapter';
import { createHapticsAdapter } from './haptics-adapter';
import { createLocationAdapter } from './location-adapter';
import { isMapAvailable } from './map-availability';
import { createNetworkAdapter } from './network-adapter';
import { createNotificationAdapter } from './notification-adapter';
import { NativePointPickerMap } from './point-picker-map';
import { createSecureStoreAdapter } from './secure-store-adapter';
import { createShareSheetAdapter } from './share-sheet-adapter';
import { createSqliteAdapter } from './sqlite-adapter';
import { createSystemAdapter } from './system-adapter';
import { USER_DATA_DIRECTORY_NAME } from './user-data-directory';

export function createNativeServices(): DeviceServices {
  return {
    ...createRunServices(),
    clock: { getNowMs: Date.now },
    system: createSystemAdapter(),
    network: createNetworkAdapter(),
    secureStore: createSecureStoreAdapter(),
    sqlite: createSqliteAdapter(),
    documentFiles: createFileStoreAdapter(new Directory(Paths.document, USER_DATA_DIRECTORY_NAME)),
    cacheFiles: createFileStoreAdapter(Paths.cache),
    location: createLocationAdapter(),
    camera: createCameraAdapter(),
    filePicker: createFilePickerAdapter(),
    shareSheet: createShareSheetAdapter(),
    notifications: createNotificationAdapter(),
    haptics: createHapticsAdapter(),
    dialogs: createDialogAdapter(),
    DateTimePicker: NativeDateTimePicker,
    PointPickerMap: isMapAvailable() ? NativePointPickerMap : null,
  };
}
