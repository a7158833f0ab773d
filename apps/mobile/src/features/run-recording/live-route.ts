import { appendKeptPoints, countRoutePoints, simplifyRoute, type RunSegment } from '@campus/domain';
import type { LocalDatabase } from '../../database/local-schema';
import { MAX_DRAWN_POINT_COUNT } from '../runs/route-style';
import { listKeptPoints } from './active-run-repository';

/** The line that the map draws for the active run. */
export interface LiveRoute {
  segments: RunSegment[];
  lastPointId: number;
}

export const EMPTY_LIVE_ROUTE: LiveRoute = { segments: [], lastPointId: 0 };

/** Reads only the points that `route` lacks. */
export async function extendLiveRoute(database: LocalDatabase, route = EMPTY_LIVE_ROUTE): Promise<LiveRoute> {
  const newPoints = await listKeptPoints(database, route.lastPointId);
  const lastPoint = newPoints.at(-1);
  if (!lastPoint) return route;

  const segments = appendKeptPoints(route.segments, newPoints);
  const isWithinLimit = countRoutePoints(segments) <= MAX_DRAWN_POINT_COUNT;
  // Simplifying to half the limit leaves room for the next several hundred points.
  return {
    segments: isWithinLimit ? segments : simplifyRoute(segments, MAX_DRAWN_POINT_COUNT / 2),
    lastPointId: lastPoint.id,
  };
}
