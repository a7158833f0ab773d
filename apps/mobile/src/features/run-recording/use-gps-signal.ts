import {
  getRunnerPosition,
  GPS_SIGNAL_TIMEOUT_MS,
  isSignalLost,
  MAX_RUN_ACCURACY_M,
  type ActiveRun,
  type Coordinates,
  type LocationFix,
} from '@campus/domain';
import { useEffect, useState } from 'react';
import { useDevice } from '../../device/device-context';

export type GpsStatus = 'searching' | 'weak' | 'ready' | 'tracking' | 'lost';

interface GpsSignal {
  status: GpsStatus;
  position?: Coordinates;
}

function useLatestFix(isEnabled: boolean): LocationFix | undefined {
  const { location } = useDevice();
  const [fix, setFix] = useState<LocationFix>();
  useEffect(() => {
    if (!isEnabled) return;
    // After a failure the status stays `searching`, and Start reports the cause.
    const watch = location.watchFixes(setFix).catch(() => null);
    return () => void watch.then((stopWatch) => stopWatch?.());
  }, [isEnabled, location]);
  return fix;
}

/** Reads the signal from the run while it records. Otherwise it watches the location, which also keeps the GPS active. */
export function useGpsSignal(run: ActiveRun | null, hasAccess: boolean, nowMs: number): GpsSignal {
  const isRecording = run?.status === 'recording';
  const fix = useLatestFix(hasAccess && !isRecording);
  if (isRecording) {
    return {
      status: isSignalLost(run, nowMs) ? 'lost' : 'tracking',
      position: getRunnerPosition(run) ?? fix,
    };
  }
  if (!fix || nowMs - fix.timeMs > GPS_SIGNAL_TIMEOUT_MS) return { status: 'searching', position: fix };
  return { status: fix.accuracyM <= MAX_RUN_ACCURACY_M ? 'ready' : 'weak', position: fix };
}
