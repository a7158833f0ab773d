import { computeRunDistanceM, flattenSegments, offsetCoordinates } from '../src/index.ts';

const ORIGIN = { lat: -6.8915, lng: 107.6107 };

/** Monday 11 January 2027, 08:10 in Jakarta. */
export const START_MS = Date.parse('2027-01-11T08:10:00+07:00');

/** A point `positionM` along a straight line, `seconds` after START_MS. */
export function buildPoint(positionM, seconds, overrides = {}) {
  return { ...offsetCoordinates(ORIGIN, positionM), t: START_MS + seconds * 1000, acc: 5, ...overrides };
}

/** Points from `fromM` to `toM` along the line, by default 6 m every 2 s. */
export function buildLine(fromM, toM, { startSeconds = 0, stepM = 6, stepSeconds = 2 } = {}) {
  return Array.from({ length: Math.round((toM - fromM) / stepM) + 1 }, (_, index) =>
    buildPoint(fromM + index * stepM, startSeconds + index * stepSeconds),
  );
}

export function buildRun({
  segments = [buildLine(0, 60)],
  startedAt = new Date(START_MS).toISOString(),
  movingSeconds = 20,
  ...overrides
} = {}) {
  return {
    startedAt,
    endedAt: new Date(Date.parse(startedAt) + movingSeconds * 1000).toISOString(),
    movingSeconds,
    distanceM: computeRunDistanceM(segments),
    ...flattenSegments(segments),
    ...overrides,
  };
}
