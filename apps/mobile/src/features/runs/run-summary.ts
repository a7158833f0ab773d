import {
  computeFastestSeconds,
  createRunTimeline,
  getRunSegments,
  KILOMETER_M,
  simplifyRoute,
  type Run,
  type RunSegment,
} from '@campus/domain';
import type { LocalTables } from '../../database/local-schema';
import { fitViewport, formatRoutePath } from './route-viewport';

export const THUMBNAIL_VIEW_BOX = '0 0 64 64';
const THUMBNAIL_FRAME = { x: 11, y: 11, width: 42, height: 42 };
// Enough for a dozen laps of a running track to stay oval.
const THUMBNAIL_POINT_COUNT = 150;

export type RunSummary = LocalTables['runSummaries'];

function formatThumbnailPath(segments: RunSegment[]): string {
  const outline = simplifyRoute(segments, THUMBNAIL_POINT_COUNT);
  return formatRoutePath(fitViewport(outline.flat(), THUMBNAIL_FRAME), outline);
}

export function summarizeRun(id: string, run: Run): RunSummary {
  const segments = getRunSegments(run);
  const timeline = createRunTimeline(segments);
  return {
    id,
    startedAtMs: Date.parse(run.startedAt),
    distanceM: run.distanceM,
    movingSeconds: run.movingSeconds,
    fastestOneKmSeconds: computeFastestSeconds(timeline, KILOMETER_M),
    fastestFiveKmSeconds: computeFastestSeconds(timeline, 5 * KILOMETER_M),
    thumbnailPath: formatThumbnailPath(segments),
  };
}
