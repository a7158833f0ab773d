import { computeDistanceM } from '../common/coordinates.ts';
import { SECOND_MS } from '../common/time.ts';
import type { RunSegment } from './run-segments.ts';
import { KILOMETER_M, MIN_PACE_DISTANCE_M, type RunTotals } from './run-time.ts';

const ZERO_TOTALS: RunTotals = { distanceM: 0, movingSeconds: 0 };

/** The cumulative totals after each step of a route. The gaps between segments add nothing. */
type RunTimeline = RunTotals[];

export function createRunTimeline(segments: RunSegment[]): RunTimeline {
  const timeline: RunTimeline = [];
  let { distanceM, movingSeconds } = ZERO_TOTALS;
  for (const segment of segments) {
    for (const [index, point] of segment.entries()) {
      const previousPoint = segment[index - 1];
      if (!previousPoint) continue;
      distanceM += computeDistanceM(previousPoint, point);
      movingSeconds += (point.t - previousPoint.t) / SECOND_MS;
      timeline.push({ distanceM, movingSeconds });
    }
  }
  return timeline;
}

/** Finds the step that contains `distanceM` by binary search, and interpolates the moving time within it. */
function interpolateSeconds(timeline: RunTimeline, distanceM: number): number {
  let lowIndex = 0;
  let highIndex = timeline.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((timeline[middleIndex] ?? ZERO_TOTALS).distanceM < distanceM) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  const start = timeline[lowIndex - 1] ?? ZERO_TOTALS;
  const end = timeline[lowIndex] ?? ZERO_TOTALS;
  if (end.distanceM === start.distanceM) return start.movingSeconds;
  const fraction = (distanceM - start.distanceM) / (end.distanceM - start.distanceM);
  return start.movingSeconds + fraction * (end.movingSeconds - start.movingSeconds);
}

function measureSeconds(timeline: RunTimeline, startM: number, lengthM: number): number {
  return interpolateSeconds(timeline, startM + lengthM) - interpolateSeconds(timeline, startM);
}

/** Returns each whole kilometre, then the remainder if it is long enough to have a pace. */
export function computeSplits(timeline: RunTimeline): RunTotals[] {
  const totalM = timeline.at(-1)?.distanceM ?? 0;
  const splits: RunTotals[] = [];
  for (let startM = 0; totalM - startM >= MIN_PACE_DISTANCE_M; startM += KILOMETER_M) {
    const distanceM = Math.min(KILOMETER_M, totalM - startM);
    splits.push({ distanceM, movingSeconds: measureSeconds(timeline, startM, distanceM) });
  }
  return splits;
}

/** Returns the shortest moving time over any `lengthM` of the route, or null if the route is shorter. */
export function computeFastestSeconds(timeline: RunTimeline, lengthM: number): number | null {
  const lastStartM = (timeline.at(-1)?.distanceM ?? 0) - lengthM;
  if (lastStartM < 0) return null;
  // Speed is constant within a step, so the fastest interval starts or ends at a point.
  return timeline
    .flatMap(({ distanceM }) => [distanceM, distanceM - lengthM])
    .filter((startM) => startM > 0 && startM <= lastStartM)
    .reduce(
      (fastestSeconds, startM) => Math.min(fastestSeconds, measureSeconds(timeline, startM, lengthM)),
      measureSeconds(timeline, 0, lengthM),
    );
}
