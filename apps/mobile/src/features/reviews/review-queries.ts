import { checkInSchema, staffCheckInSchema, type CheckIn, type StaffCheckIn } from '@campus/domain';
import type { UseInfiniteQueryResult, UseMutationResult } from '@tanstack/react-query';
import { useApiMutation, usePagedApiQuery } from '../../api/use-api-query';
import { HISTORY_RESOURCE } from '../attendance/check-in-queries';
import { SESSIONS_RESOURCE } from '../attendance/upcoming-session-queries';
import { LIVE_REFETCH_INTERVAL_MS } from '../sessions/staff-session-queries';

export function useSessionCheckIns(sessionId: string): UseInfiniteQueryResult<StaffCheckIn[]> {
  return usePagedApiQuery({
    resource: SESSIONS_RESOURCE,
    path: `/admin/sessions/${sessionId}/checkins`,
    schema: staffCheckInSchema,
    refetchIntervalMs: LIVE_REFETCH_INTERVAL_MS,
  });
}

export function useRejectCheckIn(checkInId: string): UseMutationResult<CheckIn, Error, { reason: string }> {
  const path = `/admin/checkins/${checkInId}/reject`;
  return useApiMutation([SESSIONS_RESOURCE, HISTORY_RESOURCE], (api, body) =>
    api.requestJson({ method: 'POST', path, body }, checkInSchema),
  );
}
