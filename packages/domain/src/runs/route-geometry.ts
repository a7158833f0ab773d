import simplify from 'simplify-js';
import type { Coordinates } from '../common/coordinates.ts';
import type { RunSegment } from './run-segments.ts';

const METERS_PER_DEGREE = 111_320;
const MIN_TOLERANCE_M = 1;
const MAX_TOLERANCE_M = 1024;

/** Returns the metres east (`x`) and south (`y`) of `origin`, in an equirectangular projection. */
export function projectCoordinates(origin: Coordinates, { lat, lng }: Coordinates): { x: number; y: number } {
  return {
    x: (lng - origin.lng) * METERS_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180),
    y: (origin.lat - lat) * METERS_PER_DEGREE,
  };
}

export function countRoutePoints(segments: RunSegment[]): number {
  return segments.reduce((pointCount, segment) => pointCount + segment.length, 0);
}

function simplifySegment(segment: RunSegment, toleranceM: number): RunSegment {
  const [origin] = segment;
  if (!origin) return segment;
  const vertices = segment.map((point) => ({ ...projectCoordinates(origin, point), point }));
  // simplify-js returns a subset of the objects that it receives, which its types do not express.
  return (simplify(vertices, toleranceM, true) as typeof vertices).map(({ point }) => point);
}

/** Doubles the tolerance until at most `maxPointCount` points remain. Each segment always keeps both its ends. */
export function simplifyRoute(segments: RunSegment[], maxPointCount: number): RunSegment[] {
  let simplifiedSegments = segments;
  for (let toleranceM = MIN_TOLERANCE_M; toleranceM <= MAX_TOLERANCE_M; toleranceM *= 2) {
    if (countRoutePoints(simplifiedSegments) <= maxPointCount) break;
    simplifiedSegments = simplifiedSegments.map((segment) => simplifySegment(segment, toleranceM));
  }
  return simplifiedSegments;
}
