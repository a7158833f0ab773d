import { offsetCoordinates, type Coordinates } from '@campus/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocationAccess } from '../../src/device/location-service';
import type { CameraResult, SharedFile } from '../../src/device/media-services';
import type { DeviceFile } from '../../src/device/storage-services';
import type { HapticPattern } from '../../src/device/ui-services';
import {
  createNotificationHardware,
  DEFAULT_NOTIFICATION_CONDITIONS,
  type NotificationConditions,
  type NotificationHardware,
} from './fake-notifications';
import {
  createRunHardware,
  DEFAULT_RUN_CONDITIONS,
  type RunConditions,
  type RunHardware,
} from './fake-run-services';

/** The centre of the demo campus's and the test factories' Engineering Hall. */
export const CAMPUS_CENTER: Coordinates = { lat: -6.8915, lng: 107.6107 };

/** The simulated phone's surroundings and settings. A test or the preview's control panel changes them. */
export interface FakeConditions extends RunConditions, NotificationConditions {
  isOnline: boolean;
  /** The fake clock's time minus the real time. */
  clockOffsetMs: number;
  position: Coordinates;
  accuracyM: number;
  isLocationMocked: boolean;
  locationAccess: LocationAccess;
  /** With `open`, the camera stays open until the value changes. */
  cameraStatus: CameraResult['status'] | 'open';
  /** Incrementing it simulates a return to the foreground. */
  foregroundCount: number;
}

const DEFAULT_CONDITIONS: FakeConditions = {
  ...DEFAULT_RUN_CONDITIONS,
  ...DEFAULT_NOTIFICATION_CONDITIONS,
  isOnline: true,
  clockOffsetMs: 0,
  position: offsetCoordinates(CAMPUS_CENTER, 40, 45),
  accuracyM: 10,
  isLocationMocked: false,
  locationAccess: 'granted',
  cameraStatus: 'captured',
  foregroundCount: 0,
};

/** What the fakes read, and what they record for a test to assert on. */
export interface FakeHardware extends RunHardware, NotificationHardware {
  conditions: StoreApi<FakeConditions>;
  /** The result of the next `pickDocument` call. */
  nextDocument: DeviceFile | null;
  playedHaptics: HapticPattern[];
  sharedFiles: SharedFile[];
  cameraLaunchCount: number;
  openedSettingsCount: number;
  wakeLockCount: number;
}

export function createFakeHardware(conditions: Partial<FakeConditions> = {}): FakeHardware {
  return {
    ...createRunHardware(),
    ...createNotificationHardware(),
    conditions: createStore(() => ({ ...DEFAULT_CONDITIONS, ...conditions })),
    nextDocument: null,
    playedHaptics: [],
    sharedFiles: [],
    cameraLaunchCount: 0,
    openedSettingsCount: 0,
    wakeLockCount: 0,
  };
}
