import { isFixStale, SECOND_MS, validateLocation, type Circle, type LocationFix } from '@campus/domain';
import type { DeviceServices } from '../../device/device-services';

export const LOCATION_TIMEOUT_MS = 20 * SECOND_MS;

interface FixRequest {
  area: Circle;
  signal: AbortSignal;
}

function isConclusive(fix: LocationFix, area: Circle, startedAtMs: number): boolean {
  const result = validateLocation(fix, area);
  if (result.ok) return true;
  // A cached fix may predate the user's arrival, or the moment at which they turned off a mock location app.
  return result.code !== 'inaccurate_location' && fix.timeMs >= startedAtMs;
}

/** Resolves to the first conclusive fix or, after 20 s or an abort, to the latest fresh fix if there was one. */
export function acquireFix(
  { location, clock }: Pick<DeviceServices, 'location' | 'clock'>,
  { area, signal }: FixRequest,
): Promise<LocationFix | null> {
  const startedAtMs = clock.getNowMs();
  let latestFix: LocationFix | null = null;

  return new Promise((resolve, reject) => {
    const timer = setTimeout(finishWatch, LOCATION_TIMEOUT_MS);
    signal.addEventListener('abort', finishWatch);
    const watch = location.watchFixes((fix) => {
      if (isFixStale(fix.timeMs, clock.getNowMs())) return;
      latestFix = fix;
      if (isConclusive(fix, area, startedAtMs)) finishWatch();
    });
    watch.catch(finishWatch);

    function finishWatch(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWatch);
      const fix = latestFix;
      watch.then((stopWatch) => {
        stopWatch();
        resolve(fix);
      }, reject);
    }
  });
}
