import type { Run, RunPoint } from './run-records.ts';

/** Consecutive points of a route. Neither distance nor a line connects one segment to the next. */
export type RunSegment = RunPoint[];

/** A point that passed the route filter. */
export interface KeptPoint {
  point: RunPoint;
  isSegmentStart: boolean;
}

type FlatRoute = Pick<Run, 'points' | 'segmentStartIndices'>;

export function appendKeptPoints(segments: RunSegment[], keptPoints: KeptPoint[]): RunSegment[] {
  const extendedSegments = segments.map((segment) => [...segment]);
  for (const { point, isSegmentStart } of keptPoints) {
    // A segment that ends with a single point has no length, and the point can be a distant outlier.
    if (isSegmentStart && extendedSegments.at(-1)?.length === 1) extendedSegments.pop();
    if (isSegmentStart) extendedSegments.push([]);
    extendedSegments.at(-1)?.push(point);
  }
  return extendedSegments;
}

export function flattenSegments(segments: RunSegment[]): FlatRoute {
  const segmentStartIndices: number[] = [];
  let pointCount = 0;
  for (const segment of segments) {
    segmentStartIndices.push(pointCount);
    pointCount += segment.length;
  }
  return { points: segments.flat(), segmentStartIndices };
}

export function getRunSegments({ points, segmentStartIndices }: FlatRoute): RunSegment[] {
  return segmentStartIndices
    .map((start, index) => points.slice(start, segmentStartIndices[index + 1]))
    .filter((segment) => segment.length > 0);
}
