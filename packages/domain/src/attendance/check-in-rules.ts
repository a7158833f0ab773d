import { computeDistanceM, type Coordinates } from '../common/coordinates.ts';
import { DAY_MS, MINUTE_MS } from '../common/time.ts';
import type { Circle } from './area-schemas.ts';
import type { AttendanceErrorCode } from './attendance-errors.ts';
import type { CheckInFlag, CheckInSubmission } from './check-in-schemas.ts';

export const MAX_ACCURACY_M = 50;
const MAX_FIX_AGE_MS = 2 * MINUTE_MS;
const MAX_UPLOAD_DELAY_MS = DAY_MS;
const CLOCK_SKEW_THRESHOLD_MS = 2 * MINUTE_MS;
const LATE_UPLOAD_THRESHOLD_MS = 2 * MINUTE_MS;

export interface LocationFix extends Coordinates {
  accuracyM: number;
  isMocked: boolean;
  timeMs: number;
}

export interface TimeWindow {
  startsAt: Date | string;
  endsAt: Date | string;
}

export type WindowPhase = 'upcoming' | 'open' | 'closed';

export interface RuleViolation<Code extends AttendanceErrorCode = AttendanceErrorCode> {
  ok: false;
  code: Code;
  message: string;
  details?: Record<string, number>;
}

type LocationResult =
  { ok: true; distanceM: number } | RuleViolation<'mock_location' | 'inaccurate_location' | 'outside_area'>;
type TimingResult = { ok: true; takenAt: Date; flags: CheckInFlag[] } | RuleViolation;
type CheckInResult = { ok: true; distanceM: number; takenAt: Date; flags: CheckInFlag[] } | RuleViolation;

/** A window includes its start and excludes its end. */
export function getWindowPhase(window: TimeWindow, timeMs: number): WindowPhase {
  if (timeMs < new Date(window.startsAt).getTime()) return 'upcoming';
  return timeMs < new Date(window.endsAt).getTime() ? 'open' : 'closed';
}

export function isFixStale(fixTimeMs: number, referenceTimeMs: number): boolean {
  return Math.abs(referenceTimeMs - fixTimeMs) > MAX_FIX_AGE_MS;
}

export function validateLocation(fix: Omit<LocationFix, 'timeMs'>, area: Circle): LocationResult {
  if (fix.isMocked) return { ok: false, code: 'mock_location', message: 'isMocked must be false' };
  if (fix.accuracyM > MAX_ACCURACY_M) {
    const message = `accuracyM must be at most ${MAX_ACCURACY_M}, received ${fix.accuracyM}`;
    return { ok: false, code: 'inaccurate_location', message };
  }
  const distanceM = computeDistanceM(fix, area);
  if (distanceM > area.radiusM) {
    const message = `distanceM must be at most radiusM ${area.radiusM}, received ${distanceM}`;
    return { ok: false, code: 'outside_area', message, details: { distanceM, radiusM: area.radiusM } };
  }
  return { ok: true, distanceM };
}

function validateTiming(
  submission: CheckInSubmission,
  window: TimeWindow,
  receivedAtMs: number,
): TimingResult {
  const clockOffsetMs = receivedAtMs - Date.parse(submission.sentAt);
  const takenAtMs = Date.parse(submission.takenAt) + clockOffsetMs;
  const takenAt = new Date(takenAtMs);

  if (takenAtMs > receivedAtMs || getWindowPhase(window, takenAtMs) !== 'open') {
    const message = `takenAt must be in the past and in the session's window, received ${takenAt.toISOString()} (server time)`;
    return { ok: false, code: 'outside_window', message };
  }
  if (receivedAtMs - takenAtMs > MAX_UPLOAD_DELAY_MS) {
    const message = `takenAt must be at most 24 hours old, received ${takenAt.toISOString()} (server time)`;
    return { ok: false, code: 'upload_expired', message };
  }
  if (isFixStale(Date.parse(submission.fixAt), Date.parse(submission.takenAt))) {
    const message = `fixAt must be within 2 minutes of takenAt ${submission.takenAt}, received ${submission.fixAt}`;
    return { ok: false, code: 'stale_fix', message };
  }

  const flags: CheckInFlag[] = [];
  if (Math.abs(clockOffsetMs) > CLOCK_SKEW_THRESHOLD_MS) flags.push('clock_skew');
  if (receivedAtMs - new Date(window.endsAt).getTime() > LATE_UPLOAD_THRESHOLD_MS) flags.push('late_upload');
  return { ok: true, takenAt, flags };
}

/** Validates a live or offline check-in. The returned `takenAt` is converted to server time. */
export function validateCheckIn(
  submission: CheckInSubmission,
  session: Circle & TimeWindow,
  receivedAtMs: number,
): CheckInResult {
  const timing = validateTiming(submission, session, receivedAtMs);
  if (!timing.ok) return timing;
  const location = validateLocation(submission, session);
  return location.ok ? { ...timing, ...location } : location;
}
