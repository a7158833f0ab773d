import { SECOND_MS, staffSessionSchema, type SessionInput, type StaffSession } from '@campus/domain';
import type { UseInfiniteQueryResult, UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { createSaveRequest } from '../../api/save-request';
import { useApiQuery, usePagedApiQuery } from '../../api/use-api-query';
import { useStaffPrefix, useTermRecordMutation } from '../admin/staff-api';
import { SESSIONS_RESOURCE } from '../attendance/upcoming-session-queries';

export const LIVE_REFETCH_INTERVAL_MS = 10 * SECOND_MS;

export function useStaffSessions(date: string): UseInfiniteQueryResult<StaffSession[]> {
  return usePagedApiQuery({
    resource: SESSIONS_RESOURCE,
    path: `${useStaffPrefix()}/sessions`,
    query: { date },
    schema: staffSessionSchema,
  });
}

export function useCourseSessions(courseId: string): UseInfiniteQueryResult<StaffSession[]> {
  return usePagedApiQuery({
    resource: SESSIONS_RESOURCE,
    path: `${useStaffPrefix()}/courses/${courseId}/sessions`,
    schema: staffSessionSchema,
  });
}

export function useStaffSession(sessionId: string): UseQueryResult<StaffSession> {
  return useApiQuery({
    resource: SESSIONS_RESOURCE,
    path: `${useStaffPrefix()}/sessions/${sessionId}`,
    schema: staffSessionSchema,
    refetchIntervalMs: LIVE_REFETCH_INTERVAL_MS,
  });
}

/** Creates a session when `sessionId` is undefined. */
export function useSaveSession(
  sessionId: string | undefined,
): UseMutationResult<StaffSession, Error, SessionInput> {
  const path = `${useStaffPrefix()}/sessions`;
  return useTermRecordMutation((api, body) =>
    api.requestJson(createSaveRequest(path, sessionId, body), staffSessionSchema),
  );
}

export function useCancelSession(sessionId: string): UseMutationResult<StaffSession, Error, void> {
  const path = `${useStaffPrefix()}/sessions/${sessionId}/cancel`;
  return useTermRecordMutation((api) => api.requestJson({ method: 'POST', path }, staffSessionSchema));
}
