import { areaSchema, type Area } from '@campus/domain';
import type { UseInfiniteQueryResult, UseMutationResult } from '@tanstack/react-query';
import { useApiMutation, usePagedApiQuery } from '../../api/use-api-query';
import { useStaffPrefix } from '../admin/staff-api';
import { SESSIONS_RESOURCE } from '../attendance/upcoming-session-queries';

const AREAS_RESOURCE = 'areas';

export function useAreas(): UseInfiniteQueryResult<Area[]> {
  return usePagedApiQuery({
    resource: AREAS_RESOURCE,
    path: `${useStaffPrefix()}/areas`,
    schema: areaSchema,
  });
}

/** Creates an area when `areaId` is undefined. */
export function useSaveArea(areaId: string | undefined): UseMutationResult<Area, Error, Omit<Area, 'id'>> {
  return useApiMutation([AREAS_RESOURCE, SESSIONS_RESOURCE], (api, body) =>
    api.requestJson(
      areaId
        ? { method: 'PATCH', path: `/admin/areas/${areaId}`, body }
        : { method: 'POST', path: '/admin/areas', body },
      areaSchema,
    ),
  );
}
