import { SECOND_MS } from '../common/time.ts';
import {
  filterRunPoints,
  flushRouteFilter,
  INITIAL_ROUTE_FILTER,
  type FilterResult,
  type RouteFilter,
} from './route-filter.ts';
import type { Run, RunPoint } from './run-records.ts';
import { appendKeptPoints, flattenSegments, type KeptPoint } from './run-segments.ts';

export const GPS_SIGNAL_TIMEOUT_MS = 15 * SECOND_MS;
const SHORT_RUN_SECONDS = 30;
const SHORT_RUN_DISTANCE_M = 10;

/** A run between Start and Finish, without its points. */
export interface ActiveRun {
  id: string;
  /** `interrupted` is a pause that the user did not request. */
  status: 'recording' | 'paused' | 'interrupted';
  startedAtMs: number;
  /** The time of the last Start or Resume. */
  resumedAtMs: number;
  /** The last time at which the run is known to have been recording. */
  recordedUntilMs: number;
  /** The moving time up to the last pause. */
  completedMovingMs: number;
  distanceM: number;
  filter: RouteFilter;
}

export interface ActiveRunUpdate {
  run: ActiveRun;
  keptPoints: KeptPoint[];
}

function applyFilterResult(
  run: ActiveRun,
  { filter, keptPoints, addedDistanceM }: FilterResult,
): ActiveRunUpdate {
  return { run: { ...run, filter, distanceM: run.distanceM + addedDistanceM }, keptPoints };
}

function getMovingMs({ status, completedMovingMs, resumedAtMs }: ActiveRun, nowMs: number): number {
  return completedMovingMs + (status === 'recording' ? Math.max(nowMs - resumedAtMs, 0) : 0);
}

export function getMovingSeconds(run: ActiveRun, nowMs = run.recordedUntilMs): number {
  return Math.floor(getMovingMs(run, Math.max(nowMs, run.recordedUntilMs)) / SECOND_MS);
}

export function createActiveRun(id: string, nowMs: number): ActiveRun {
  return {
    id,
    status: 'recording',
    startedAtMs: nowMs,
    resumedAtMs: nowMs,
    recordedUntilMs: nowMs,
    completedMovingMs: 0,
    distanceM: 0,
    filter: INITIAL_ROUTE_FILTER,
  };
}

/** Discards points from before Start or Resume, because the system first reports a cached position. */
export function extendActiveRun(run: ActiveRun, points: RunPoint[], nowMs: number): ActiveRunUpdate {
  const currentPoints = points.filter(({ t }) => t >= run.resumedAtMs);
  return applyFilterResult({ ...run, recordedUntilMs: nowMs }, filterRunPoints(run.filter, currentPoints));
}

export function pauseActiveRun(run: ActiveRun, nowMs: number): ActiveRunUpdate {
  return applyFilterResult(
    { ...run, status: 'paused', recordedUntilMs: nowMs, completedMovingMs: getMovingMs(run, nowMs) },
    flushRouteFilter(run.filter),
  );
}

/** Pauses the run retroactively at `recordedUntilMs`. */
export function interruptActiveRun(run: ActiveRun): ActiveRunUpdate {
  const update = pauseActiveRun(run, run.recordedUntilMs);
  return { ...update, run: { ...update.run, status: 'interrupted' } };
}

export function resumeActiveRun(run: ActiveRun, nowMs: number): ActiveRun {
  return { ...run, status: 'recording', resumedAtMs: nowMs, recordedUntilMs: nowMs };
}

/** `run` must be paused or interrupted. */
export function finishActiveRun(run: ActiveRun, keptPoints: KeptPoint[]): Run {
  return {
    startedAt: new Date(run.startedAtMs).toISOString(),
    // The phone's clock can be set back during a run.
    endedAt: new Date(Math.max(run.recordedUntilMs, run.startedAtMs)).toISOString(),
    movingSeconds: getMovingSeconds(run),
    distanceM: run.distanceM,
    ...flattenSegments(appendKeptPoints([], keptPoints).filter((segment) => segment.length > 1)),
  };
}

export function getRunnerPosition(run: ActiveRun): RunPoint | undefined {
  return run.filter.recentPoints.at(-1);
}

export function isSignalLost(run: ActiveRun, nowMs: number): boolean {
  return nowMs - (getRunnerPosition(run)?.t ?? run.resumedAtMs) > GPS_SIGNAL_TIMEOUT_MS;
}

export function isShortRun(run: ActiveRun): boolean {
  return getMovingSeconds(run) < SHORT_RUN_SECONDS || run.distanceM < SHORT_RUN_DISTANCE_M;
}
