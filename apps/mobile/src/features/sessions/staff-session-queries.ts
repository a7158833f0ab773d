import { SECOND_MS, staffSessionSchema, type SessionInput, type StaffSession } from '@campus/domain';
import type { UseInfiniteQueryResult, UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useApiMutation, useApiQuery, usePagedApiQuery } from '../../api/use-api-query';
import { SESSIONS_RESOURCE } from '../attendance/upcoming-session-queries';

export const LIVE_REFETCH_INTERVAL_MS = 10 * SECOND_MS;

export function useStaffSessions(date: string): UseInfiniteQueryResult<StaffSession[]> {
  return usePagedApiQuery({
    resource: SESSIONS_RESOURCE,
    path: '/admin/sessions',
    query: { date },
    schema: staffSessionSchema,
  });
}

export function useStaffSession(sessionId: string): UseQueryResult<StaffSession> {
  return useApiQuery({
    resource: SESSIONS_RESOURCE,
    path: `/admin/sessions/${sessionId}`,
    schema: staffSessionSchema,
    refetchIntervalMs: LIVE_REFETCH_INTERVAL_MS,
  });
}

/** Creates a session when `sessionId` is undefined. */
export function useSaveSession(
  sessionId: string | undefined,
): UseMutationResult<StaffSession, Error, SessionInput> {
  const path = '/admin/sessions';
  return useApiMutation([SESSIONS_RESOURCE], (api, body) =>
    api.requestJson(
      sessionId ? { method: 'PUT', path: `${path}/${sessionId}`, body } : { method: 'POST', path, body },
      staffSessionSchema,
    ),
  );
}

export function useCancelSession(sessionId: string): UseMutationResult<StaffSession, Error, void> {
  const path = `/admin/sessions/${sessionId}/cancel`;
  return useApiMutation([SESSIONS_RESOURCE], (api) =>
    api.requestJson({ method: 'POST', path }, staffSessionSchema),
  );
}
