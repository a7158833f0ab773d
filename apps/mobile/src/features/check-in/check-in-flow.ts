import { isFixStale, validateLocation, type Circle, type LocationFix } from '@campus/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceServices } from '../../device/device-services';
import type { LocationRestriction } from '../../device/location-service';
import { acquireFix } from './acquire-fix';

// Long enough to read the distance before the camera covers it.
const DISTANCE_DISPLAY_MS = 1200;

export interface CapturedPhoto {
  uri: string;
  takenAtMs: number;
}

export type LocationFailure = 'inaccurate_location' | 'outside_area' | 'mock_location';

type FlowState =
  | { step: 'requestingAccess' }
  | { step: 'locationRestricted'; restriction: LocationRestriction }
  | { step: 'locating'; startedAtMs: number; hasPhoto: boolean }
  | { step: 'locationFailed'; failure: LocationFailure; fix: LocationFix | null }
  | { step: 'insideArea'; fix: LocationFix }
  | { step: 'cameraFailed'; failure: 'cancelled' | 'denied' | 'unavailable'; fix: LocationFix }
  | { step: 'preview'; fix: LocationFix; photo: CapturedPhoto };

/** The steps of a check-in from the location permission to the photo preview. */
export interface CheckInFlow {
  store: StoreApi<FlowState>;
  /** Starts, or starts again after a failure. A photo that is still recent enough is kept. */
  locateUser(): Promise<void>;
  takePhoto(fix: LocationFix): Promise<void>;
  /** Continues if the user has granted the missing permission in Settings. */
  resumeAfterSettings(): Promise<void>;
  abort(): void;
}

interface FlowOptions {
  device: Pick<DeviceServices, 'location' | 'camera' | 'clock'>;
  area: Circle;
  recordCameraState: (isOpen: boolean) => Promise<void>;
  onLocationFailure?: (failure: LocationFailure) => void;
}

export function createCheckInFlow({
  device,
  area,
  recordCameraState,
  onLocationFailure,
}: FlowOptions): CheckInFlow {
  const { location, camera, clock } = device;
  const store = createStore<FlowState>(() => ({ step: 'requestingAccess' }));
  const setState = (state: FlowState): void => store.setState(state, true);
  let controller = new AbortController();
  let photo: CapturedPhoto | null = null;

  /** Resolves to null after showing the reason, unless the fix is inside the area. */
  async function acquireValidFix(signal: AbortSignal): Promise<LocationFix | null> {
    const access = await location.requestAccess();
    if (signal.aborted) return null;
    if (access !== 'granted') {
      setState({ step: 'locationRestricted', restriction: access });
      return null;
    }

    setState({ step: 'locating', startedAtMs: clock.getNowMs(), hasPhoto: photo !== null });
    const fix = await acquireFix(device, { area, signal });
    if (signal.aborted) return null;
    const result = fix && validateLocation(fix, area);
    if (result?.ok) return fix;
    const failure = result?.code ?? 'inaccurate_location';
    setState({ step: 'locationFailed', failure, fix });
    onLocationFailure?.(failure);
    return null;
  }

  async function locateUser(): Promise<void> {
    controller.abort();
    controller = new AbortController();
    const { signal } = controller;

    setState({ step: 'requestingAccess' });
    const fix = await acquireValidFix(signal).catch(() => {
      // The watch fails to start when the user declines the system's prompt to turn location on.
      setState({ step: 'locationRestricted', restriction: 'disabled' });
    });
    if (!fix) return;
    if (photo && !isFixStale(fix.timeMs, photo.takenAtMs)) return setState({ step: 'preview', fix, photo });

    photo = null;
    setState({ step: 'insideArea', fix });
    await new Promise<void>((resolve) => setTimeout(resolve, DISTANCE_DISPLAY_MS));
    if (!signal.aborted) await takePhoto(fix);
  }

  async function takePhoto(fix: LocationFix): Promise<void> {
    setState({ step: 'insideArea', fix });
    await recordCameraState(true);
    const result = await camera.takePhoto().catch(() => ({ status: 'unavailable' as const }));
    // Android can destroy the screen and keep the process. The recorded state then offers to continue the check-in.
    if (controller.signal.aborted) return;
    await recordCameraState(false);

    if (result.status === 'captured') photo = { uri: result.uri, takenAtMs: clock.getNowMs() };
    // A cancelled retake returns to the preview of the earlier photo.
    else if (!photo) return setState({ step: 'cameraFailed', failure: result.status, fix });

    if (isFixStale(fix.timeMs, photo.takenAtMs)) await locateUser();
    else setState({ step: 'preview', fix, photo });
  }

  async function resumeAfterSettings(): Promise<void> {
    const state = store.getState();
    const isLocationGranted =
      state.step === 'locationRestricted' && (await location.getAccess()) === 'granted';
    const isCameraGranted =
      state.step === 'cameraFailed' && state.failure === 'denied' && (await camera.hasPermission());
    if (isLocationGranted || isCameraGranted) await locateUser();
  }

  return { store, locateUser, takePhoto, resumeAfterSettings, abort: () => controller.abort() };
}
