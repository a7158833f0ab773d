import {
  linkRequestCountSchema,
  linkRequestSchema,
  type LinkRequest,
  type LinkRequestCount,
  type LinkRequestFilter,
  type RosterLink,
} from '@campus/domain';
import type { UseInfiniteQueryResult, UseMutationResult } from '@tanstack/react-query';
import { usePagedApiQuery } from '../../api/use-api-query';
import { TERM_RECORDS_RESOURCE, useStaffPrefix, useTermRecordMutation } from '../admin/staff-api';
import { LIVE_REFETCH_INTERVAL_MS } from '../sessions/staff-session-queries';

export function useLinkRequestCounts(): UseInfiniteQueryResult<LinkRequestCount[]> {
  return usePagedApiQuery({
    resource: TERM_RECORDS_RESOURCE,
    path: `${useStaffPrefix()}/link-requests/classes`,
    schema: linkRequestCountSchema,
  });
}

export function useLinkRequests(query: LinkRequestFilter): UseInfiniteQueryResult<LinkRequest[]> {
  return usePagedApiQuery({
    resource: TERM_RECORDS_RESOURCE,
    path: `${useStaffPrefix()}/link-requests`,
    query,
    schema: linkRequestSchema,
    refetchIntervalMs: LIVE_REFETCH_INTERVAL_MS,
  });
}

export function useConfirmLinks(links: RosterLink[]): UseMutationResult<void, Error, void> {
  const path = `${useStaffPrefix()}/links`;
  return useTermRecordMutation((api) => api.requestNoContent({ method: 'POST', path, body: { links } }));
}
