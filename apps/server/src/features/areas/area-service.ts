import type { Area, AreaChanges, AreaInput, Page } from '@campus/domain';
import { ApiError, requireFound } from '../../api-error.ts';
import type { Database } from '../../database/schema.ts';
import type { ServerContext } from '../../server-context.ts';
import * as sessionRepository from '../sessions/session-repository.ts';
import * as areaRepository from './area-repository.ts';

export async function listAreas({ database }: ServerContext): Promise<Page<Area>> {
  return { items: await areaRepository.listAreas(database), nextCursor: null };
}

export function createArea({ database }: ServerContext, input: AreaInput): Promise<Area> {
  return areaRepository.insertArea(database, input);
}

/** A session that has started keeps its circle, because offline check-ins for it may still be waiting. */
export function updateArea(
  { database, clock }: ServerContext,
  id: string,
  changes: AreaChanges,
): Promise<Area> {
  return database.transaction().execute(async (transaction) => {
    const area = requireFound(await areaRepository.updateArea(transaction, id, changes), 'area', id);
    await sessionRepository.copyCircleToFutureSessions(transaction, area, new Date(clock.getNowMs()));
    return area;
  });
}

export async function lockActiveArea(transaction: Database, id: string): Promise<Area> {
  const area = requireFound(await areaRepository.lockArea(transaction, id), 'area', id);
  if (!area.active) throw new ApiError('area_inactive', `area ${id} is deactivated`);
  return area;
}
