import { SECOND_MS, type Clock, type LocationFix } from '@campus/domain';
import type { RunServices, TrackingNotification, TrackingTask } from '../../src/device/run-services';
import campusLoopTrack from './campus-loop-track.json' with { type: 'json' };
import type { FakeHardware } from './fake-hardware';

export interface RunConditions {
  /** The seconds of the GPS file that are replayed each second. The clock advances with them, and 0 reports no fixes. */
  replaySpeed: number;
  /** When false, the runner stands still at the end of the GPS file. */
  isReplayLooping: boolean;
  isTrackingRefused: boolean;
}

export const DEFAULT_RUN_CONDITIONS: RunConditions = {
  replaySpeed: 1,
  isReplayLooping: false,
  isTrackingRefused: false,
};

export interface RunHardware {
  /** The app's background task. A test calls it to deliver fixes. */
  executeTrackingTask: TrackingTask | null;
  /** Null unless tracking is started. */
  trackingNotification: TrackingNotification | null;
  replayedPointCount: number;
}

export function createRunHardware(): RunHardware {
  return { executeTrackingTask: null, trackingNotification: null, replayedPointCount: 0 };
}

function readNextFixes(hardware: FakeHardware, clock: Clock): LocationFix[] {
  const { replaySpeed, isReplayLooping, accuracyM, clockOffsetMs } = hardware.conditions.getState();
  const trackLength = campusLoopTrack.points.length;
  if (isReplayLooping) hardware.replayedPointCount %= trackLength;
  const startIndex = Math.min(hardware.replayedPointCount, trackLength - 1);
  const points = campusLoopTrack.points.slice(startIndex, startIndex + replaySpeed);
  hardware.replayedPointCount = startIndex + points.length;

  const firstFixTimeMs = clock.getNowMs();
  if (points.length > 1) {
    hardware.conditions.setState({ clockOffsetMs: clockOffsetMs + (points.length - 1) * SECOND_MS });
  }
  return points.map(({ lat, lng, acc }, index) => ({
    lat,
    lng,
    accuracyM: Math.max(acc, accuracyM),
    isMocked: false,
    timeMs: firstFixTimeMs + index * SECOND_MS,
  }));
}

export function createFakeRunServices(hardware: FakeHardware, clock: Clock): RunServices {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleFixes(): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      scheduleFixes();
      const fixes = readNextFixes(hardware, clock);
      if (fixes.length > 0) void hardware.executeTrackingTask?.(fixes);
    }, SECOND_MS);
  }

  return {
    backgroundTracking: {
      defineTask(task) {
        hardware.executeTrackingTask = task;
      },
      async startTracking(notification) {
        if (hardware.conditions.getState().isTrackingRefused) {
          throw new Error('location service cannot start while isTrackingRefused is true');
        }
        hardware.trackingNotification = notification;
        hardware.replayedPointCount %= campusLoopTrack.points.length;
        scheduleFixes();
      },
      async stopTracking() {
        hardware.trackingNotification = null;
        clearTimeout(timer);
      },
    },
    TiledRouteMap: null,
  };
}
