import { rosterEntrySchema, type RosterEntry, type RosterEntryInput } from '@campus/domain';
import type { UseInfiniteQueryResult, UseMutationResult } from '@tanstack/react-query';
import { createSaveRequest } from '../../api/save-request';
import { usePagedApiQuery } from '../../api/use-api-query';
import { TERM_RECORDS_RESOURCE, useTermRecordDeletion, useTermRecordMutation } from '../admin/staff-api';

const ROSTER_PATH = '/admin/roster';

export function useRoster(search: string): UseInfiniteQueryResult<RosterEntry[]> {
  return usePagedApiQuery({
    resource: TERM_RECORDS_RESOURCE,
    path: ROSTER_PATH,
    query: { search },
    schema: rosterEntrySchema,
  });
}

export function useSaveRosterEntry(
  entryId: string | undefined,
): UseMutationResult<RosterEntry, Error, RosterEntryInput> {
  return useTermRecordMutation((api, body) =>
    api.requestJson(createSaveRequest(ROSTER_PATH, entryId, body), rosterEntrySchema),
  );
}

export function useDeleteRosterEntry(entryId: string): UseMutationResult<void, Error, void> {
  return useTermRecordDeletion(`${ROSTER_PATH}/${entryId}`);
}

export function useUnlinkRosterEntry(entryId: string): UseMutationResult<void, Error, void> {
  return useTermRecordDeletion(`${ROSTER_PATH}/${entryId}/link`);
}
