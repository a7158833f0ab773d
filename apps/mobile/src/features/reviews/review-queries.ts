import { checkInSchema, staffCheckInSchema, type CheckIn, type StaffCheckIn } from '@campus/domain';
import type { UseInfiniteQueryResult, UseMutationResult } from '@tanstack/react-query';
import { usePagedApiQuery } from '../../api/use-api-query';
import { useStaffPrefix, useTermRecordMutation } from '../admin/staff-api';
import { SESSIONS_RESOURCE } from '../attendance/upcoming-session-queries';
import { LIVE_REFETCH_INTERVAL_MS } from '../sessions/staff-session-queries';

export function useSessionCheckIns(sessionId: string): UseInfiniteQueryResult<StaffCheckIn[]> {
  return usePagedApiQuery({
    resource: SESSIONS_RESOURCE,
    path: `${useStaffPrefix()}/sessions/${sessionId}/checkins`,
    schema: staffCheckInSchema,
    refetchIntervalMs: LIVE_REFETCH_INTERVAL_MS,
  });
}

export function useRejectCheckIn(checkInId: string): UseMutationResult<CheckIn, Error, { reason: string }> {
  const path = `${useStaffPrefix()}/checkins/${checkInId}/reject`;
  return useTermRecordMutation((api, body) => api.requestJson({ method: 'POST', path, body }, checkInSchema));
}

export function useUndoRejection(checkInId: string): UseMutationResult<CheckIn, Error, void> {
  const path = `${useStaffPrefix()}/checkins/${checkInId}/restore`;
  return useTermRecordMutation((api) => api.requestJson({ method: 'POST', path }, checkInSchema));
}
