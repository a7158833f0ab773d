import type { UseMutationResult } from '@tanstack/react-query';
import type { ApiClient } from '../../api/api-client';
import { useApiMutation } from '../../api/use-api-query';
import { useUser } from '../../runtime/runtime-context';
import { SESSIONS_RESOURCE } from '../attendance/upcoming-session-queries';

/** Terms, roster, courses, links, excuses and outcomes depend on one another, so they are refetched together. */
export const TERM_RECORDS_RESOURCE = 'termRecords';

/** The server mounts the staff routes once for each role. */
export function useStaffPrefix(): '/admin' | '/lecturer' {
  return useUser()?.isAdmin ? '/admin' : '/lecturer';
}

/** A mutation that can change term records, and thereby sessions. */
export function useTermRecordMutation<Result, Input = void>(
  sendRequest: (api: ApiClient, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  return useApiMutation([TERM_RECORDS_RESOURCE, SESSIONS_RESOURCE], sendRequest);
}

export function useTermRecordDeletion(path: string): UseMutationResult<void, Error, void> {
  return useTermRecordMutation((api) => api.requestNoContent({ method: 'DELETE', path }));
}
