import { computeDistanceM } from '../common/coordinates.ts';
import { SECOND_MS } from '../common/time.ts';
import type { RunPoint } from './run-records.ts';
import type { KeptPoint, RunSegment } from './run-segments.ts';

export const MAX_RUN_ACCURACY_M = 30;
const MIN_STEP_M = 3;
const MAX_SPEED_M_PER_S = 12;
const SAMPLE_INTERVAL_MS = 2 * SECOND_MS;
const SAMPLE_DISTANCE_M = 5;
const MAX_SPEED_REJECTION_COUNT = 3;
const STANDSTILL_WINDOW_MS = 10 * SECOND_MS;
const STANDSTILL_RADIUS_M = 7;

/** The filter's state within one segment. It is JSON, and its size does not depend on the run's length. */
export interface RouteFilter {
  lastKeptPoint: RunPoint | null;
  /** The points with a valid accuracy and speed that span the last STANDSTILL_WINDOW_MS, oldest first. */
  recentPoints: RunPoint[];
  speedRejectionCount: number;
}

export const INITIAL_ROUTE_FILTER: RouteFilter = {
  lastKeptPoint: null,
  recentPoints: [],
  speedRejectionCount: 0,
};

export interface FilterResult {
  filter: RouteFilter;
  keptPoints: KeptPoint[];
  addedDistanceM: number;
}

function skipPoint(filter: RouteFilter): FilterResult {
  return { filter, keptPoints: [], addedDistanceM: 0 };
}

function keepPoint(filter: RouteFilter, point: RunPoint, stepM: number): FilterResult {
  return { filter, keptPoints: [{ point, isSegmentStart: false }], addedDistanceM: stepM };
}

function startSegment(point: RunPoint): FilterResult {
  return {
    filter: { lastKeptPoint: point, recentPoints: [point], speedRejectionCount: 0 },
    keptPoints: [{ point, isSegmentStart: true }],
    addedDistanceM: 0,
  };
}

function computeSpeedMPerS(from: RunPoint, to: RunPoint): number {
  return computeDistanceM(from, to) / ((to.t - from.t) / SECOND_MS);
}

function advanceWindow(recentPoints: RunPoint[], point: RunPoint): RunPoint[] {
  const expiredCount = recentPoints.filter(({ t }) => point.t - t >= STANDSTILL_WINDOW_MS).length;
  // The newest expired point stays, as the position at the window's start.
  return [...recentPoints.slice(Math.max(expiredCount - 1, 0)), point];
}

function filterPoint(filter: RouteFilter, point: RunPoint): FilterResult {
  const { lastKeptPoint } = filter;
  const previousPoint = filter.recentPoints.at(-1);
  if (point.acc > MAX_RUN_ACCURACY_M) return skipPoint(filter);
  if (!lastKeptPoint || !previousPoint) return startSegment(point);
  if (point.t <= previousPoint.t) return skipPoint(filter);

  if (computeSpeedMPerS(previousPoint, point) > MAX_SPEED_M_PER_S) {
    const speedRejectionCount = filter.speedRejectionCount + 1;
    // Consecutive rejections mean that previousPoint was the outlier.
    if (speedRejectionCount === MAX_SPEED_REJECTION_COUNT) return startSegment(point);
    return skipPoint({ ...filter, speedRejectionCount });
  }

  const recentPoints = advanceWindow(filter.recentPoints, point);
  const stepM = computeDistanceM(lastKeptPoint, point);
  const isSampleDue = point.t - lastKeptPoint.t >= SAMPLE_INTERVAL_MS || stepM >= SAMPLE_DISTANCE_M;
  const isMoving = computeDistanceM(recentPoints[0] ?? point, point) >= STANDSTILL_RADIUS_M;
  return isSampleDue && isMoving && stepM >= MIN_STEP_M
    ? keepPoint({ lastKeptPoint: point, recentPoints, speedRejectionCount: 0 }, point, stepM)
    : skipPoint({ lastKeptPoint, recentPoints, speedRejectionCount: 0 });
}

/** Filters the next `points` of a segment, which can be in any order. */
export function filterRunPoints(filter: RouteFilter, points: RunPoint[]): FilterResult {
  const total: FilterResult = { filter, keptPoints: [], addedDistanceM: 0 };
  for (const point of [...points].sort((first, second) => first.t - second.t)) {
    const result = filterPoint(total.filter, point);
    total.filter = result.filter;
    total.keptPoints.push(...result.keptPoints);
    total.addedDistanceM += result.addedDistanceM;
  }
  return total;
}

/** Ends the segment, and keeps the last point if only sampling or the standstill rule had skipped it. */
export function flushRouteFilter({ lastKeptPoint, recentPoints }: RouteFilter): FilterResult {
  const lastPoint = recentPoints.at(-1);
  if (!lastKeptPoint || !lastPoint) return skipPoint(INITIAL_ROUTE_FILTER);
  const stepM = computeDistanceM(lastKeptPoint, lastPoint);
  return stepM >= MIN_STEP_M
    ? keepPoint(INITIAL_ROUTE_FILTER, lastPoint, stepM)
    : skipPoint(INITIAL_ROUTE_FILTER);
}

/** Measures segments of unfiltered points with the filter of the live tracker. */
export function computeRunDistanceM(segments: RunSegment[]): number {
  return segments.reduce((distanceM, segment) => {
    const { filter, addedDistanceM } = filterRunPoints(INITIAL_ROUTE_FILTER, segment);
    return distanceM + addedDistanceM + flushRouteFilter(filter).addedDistanceM;
  }, 0);
}
