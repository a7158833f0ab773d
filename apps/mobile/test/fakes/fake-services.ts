import { SECOND_MS, type Clock } from '@campus/domain';
import type { DeviceServices } from '../../src/device/device-services';
import type { LocationService } from '../../src/device/location-service';
import type { CameraService } from '../../src/device/media-services';
import type { RunServices } from '../../src/device/run-services';
import type { NetworkService, SystemService } from '../../src/device/system-services';
import type { FakeHardware } from './fake-hardware';
import { createFakeNotifications } from './fake-notifications';
import { createFakeRunServices } from './fake-run-services';

interface FakeServiceOptions {
  fetch: NetworkService['fetch'];
  languageCodes: string[];
  createPhotoUri: () => Promise<string>;
}

type HardwareServices = Pick<
  DeviceServices,
  | 'clock'
  | 'system'
  | 'network'
  | 'location'
  | 'camera'
  | 'haptics'
  | 'shareSheet'
  | 'notifications'
  | keyof RunServices
>;

function createFakeSystem(hardware: FakeHardware, languageCodes: string[]): SystemService {
  return {
    createUuid: () => crypto.randomUUID(),
    getLanguageCodes: () => languageCodes,
    applyTheme: () => undefined,
    hideSplashScreen: () => undefined,
    deleteTemporaryFiles: () => Promise.resolve(),
    async openAppSettings() {
      hardware.openedSettingsCount++;
    },
    subscribeToForeground: (listener) =>
      hardware.conditions.subscribe((current, previous) => {
        if (current.foregroundCount !== previous.foregroundCount) listener();
      }),
    keepScreenAwake() {
      hardware.wakeLockCount++;
      return () => void hardware.wakeLockCount--;
    },
  };
}

function createFakeNetwork({ conditions }: FakeHardware, fetch: NetworkService['fetch']): NetworkService {
  return {
    fetch: (url, init) =>
      conditions.getState().isOnline
        ? fetch(url, init)
        : Promise.reject(new TypeError('Network request failed')),
    subscribeToConnectivity(listener) {
      listener(conditions.getState().isOnline);
      return conditions.subscribe(({ isOnline }) => listener(isOnline));
    },
  };
}

function createFakeLocation(hardware: FakeHardware, clock: Clock): LocationService {
  const { conditions } = hardware;
  return {
    getAccess: async () => conditions.getState().locationAccess,
    requestAccess: async () => conditions.getState().locationAccess,
    async openSettings() {
      hardware.openedSettingsCount++;
    },
    async watchFixes(listener) {
      let timer = setTimeout(emitFix, 0);
      function emitFix(): void {
        timer = setTimeout(emitFix, SECOND_MS);
        const { position, accuracyM, isLocationMocked } = conditions.getState();
        listener({ ...position, accuracyM, isMocked: isLocationMocked, timeMs: clock.getNowMs() });
      }
      return () => clearTimeout(timer);
    },
  };
}

function createFakeCamera(hardware: FakeHardware, createPhotoUri: () => Promise<string>): CameraService {
  const { conditions } = hardware;

  function waitForConditionChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = conditions.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  return {
    hasPermission: async () => conditions.getState().cameraStatus !== 'denied',
    async takePhoto() {
      hardware.cameraLaunchCount++;
      for (;;) {
        const { cameraStatus: status } = conditions.getState();
        if (status === 'captured') return { status, uri: await createPhotoUri() };
        if (status !== 'open') return { status };
        await waitForConditionChange();
      }
    },
  };
}

/** The fakes that need neither Node nor a browser. Tests and the preview each add their own storage and views. */
export function createHardwareServices(
  hardware: FakeHardware,
  options: FakeServiceOptions,
): HardwareServices {
  const clock: Clock = { getNowMs: () => Date.now() + hardware.conditions.getState().clockOffsetMs };
  return {
    ...createFakeRunServices(hardware, clock),
    clock,
    notifications: createFakeNotifications(hardware),
    system: createFakeSystem(hardware, options.languageCodes),
    network: createFakeNetwork(hardware, options.fetch),
    location: createFakeLocation(hardware, clock),
    camera: createFakeCamera(hardware, options.createPhotoUri),
    haptics: { playHaptic: (pattern) => void hardware.playedHaptics.push(pattern) },
    shareSheet: { shareFile: async (file) => void hardware.sharedFiles.push(file) },
  };
}
