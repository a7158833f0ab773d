export const KILOMETER_M = 1000;
export const MIN_PACE_DISTANCE_M = 50;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats m:ss, or h:mm:ss from one hour. */
export function formatRunTime(durationSeconds: number): string {
  const totalSeconds = Math.round(durationSeconds);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** A distance and the moving time in which it was covered. */
export interface RunTotals {
  distanceM: number;
  movingSeconds: number;
}

export function computePaceSecondsPerKm({ distanceM, movingSeconds }: RunTotals): number {
  return movingSeconds / (distanceM / KILOMETER_M);
}

/** Formats the time per kilometre, or "–" below 50 m. */
export function formatPace(totals: RunTotals): string {
  return totals.distanceM < MIN_PACE_DISTANCE_M ? '–' : formatRunTime(computePaceSecondsPerKm(totals));
}
