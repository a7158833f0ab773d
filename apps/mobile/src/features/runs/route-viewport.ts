import { projectCoordinates, type Coordinates } from '@campus/domain';

// Keeps a route of a few metres from being magnified until its noise fills the view.
const MIN_SPAN_M = 120;

export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Draws `center` in the middle of `frame`. */
export interface Viewport {
  frame: Rectangle;
  center: Coordinates;
  pixelsPerMeter: number;
}

/** Returns the viewport in which `points` just fit `frame`. */
export function fitViewport(points: Coordinates[], frame: Rectangle): Viewport {
  const latitudes = points.map(({ lat }) => lat);
  const longitudes = points.map(({ lng }) => lng);
  const southEast = { lat: Math.min(...latitudes), lng: Math.max(...longitudes) };
  const center = {
    lat: (southEast.lat + Math.max(...latitudes)) / 2,
    lng: (southEast.lng + Math.min(...longitudes)) / 2,
  };
  const halfSpanM = projectCoordinates(center, southEast);
  const pixelsPerMeter = Math.min(
    frame.width / Math.max(2 * halfSpanM.x, MIN_SPAN_M),
    frame.height / Math.max(2 * halfSpanM.y, MIN_SPAN_M),
  );
  return { frame, center, pixelsPerMeter };
}

export function projectToViewport(
  { frame, center, pixelsPerMeter }: Viewport,
  point: Coordinates,
): { x: number; y: number } {
  const offsetM = projectCoordinates(center, point);
  return {
    x: frame.x + frame.width / 2 + offsetM.x * pixelsPerMeter,
    y: frame.y + frame.height / 2 + offsetM.y * pixelsPerMeter,
  };
}

/** Returns SVG path data with one subpath for each segment. */
export function formatRoutePath(viewport: Viewport, segments: Coordinates[][]): string {
  function formatPoint(point: Coordinates, index: number): string {
    const { x, y } = projectToViewport(viewport, point);
    return `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`;
  }
  return segments.flatMap((segment) => segment.map(formatPoint)).join('');
}
