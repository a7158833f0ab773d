import type { Clock } from '@campus/domain';
import type { ComponentType } from 'react';
import type { LocationService } from './location-service';
import type { CameraService, FilePicker, ShareSheet } from './media-services';
import type { NotificationService } from './notification-service';
import type { RunServices } from './run-services';
import type { FileStore, SecureStore, SqliteService } from './storage-services';
import type { NetworkService, SystemService } from './system-services';
import type { DateTimePickerProps, DialogService, HapticsService, PointPickerMapProps } from './ui-services';

/** Everything that the app needs from the phone. An entry point hands in native adapters or fakes. */
export interface DeviceServices extends RunServices {
  clock: Clock;
  system: SystemService;
  network: NetworkService;
  secureStore: SecureStore;
  sqlite: SqliteService;
  /** Files that stay until the app deletes them. */
  documentFiles: FileStore;
  /** Files that the system may delete when storage is low. */
  cacheFiles: FileStore;
  location: LocationService;
  camera: CameraService;
  filePicker: FilePicker;
  shareSheet: ShareSheet;
  notifications: NotificationService;
  haptics: HapticsService;
  dialogs: DialogService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Null when the build has no maps key. */
  PointPickerMap: ComponentType<PointPickerMapProps> | null;
}
