import { MAX_RUN_MOVING_SECONDS, MAX_RUN_POINT_COUNT, RUN_KIND, type RunUpload } from '@campus/domain';
import { ApiError } from '../../api-error.ts';
import type { ServerContext } from '../../server-context.ts';
import * as syncService from '../sync/sync-service.ts';

function requireWithinLimit(name: string, value: number, limit: number): void {
  if (value > limit)
    throw new ApiError('run_too_long', `${name} must be at most ${limit}, received ${value}`);
}

export async function saveRun(
  context: ServerContext,
  userId: string,
  { id, status, ...run }: RunUpload,
): Promise<void> {
  requireWithinLimit('movingSeconds', run.movingSeconds, MAX_RUN_MOVING_SECONDS);
  requireWithinLimit('points.length', run.points.length, MAX_RUN_POINT_COUNT);
  // A run is never edited. With a constant version and replicaId, a repeated upload changes nothing.
  await syncService.saveRecords(context, userId, [
    { kind: RUN_KIND, id, version: 0, replicaId: id, data: run },
  ]);
}
