import { CHECK_IN_PAGE_SIZE, checkInSchema, createPageSchema } from '@campus/domain';
import { keepPreviousData, useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useUserScope } from '../../runtime/runtime-context';
import type { ListQuery } from '../../ui/grouped-list';
import {
  CHECK_IN_KIND,
  findCheckIn,
  listRecentCheckIns,
  listSessionCheckIns,
  storeServerCheckIns,
  type LocalCheckIn,
} from './check-in-repository';

const HISTORY_RESOURCE = 'checkInHistory';

export function useCheckIn(id: string): UseQueryResult<LocalCheckIn | null> {
  const { database } = useUserScope();
  return useQuery({ queryKey: [CHECK_IN_KIND, 'byId', id], queryFn: () => findCheckIn(database, id) });
}

/** Whether the check-in prevents another one for its session. */
export function isActiveCheckIn(checkIn: LocalCheckIn | null | undefined): boolean {
  return checkIn?.status === 'accepted' || checkIn?.status === 'pending_upload';
}

/** Returns the session's active check-in, or else its latest failed one. */
export function useSessionCheckIn(sessionId: string): UseQueryResult<LocalCheckIn | null> {
  const { database } = useUserScope();
  return useQuery({
    queryKey: [CHECK_IN_KIND, 'bySession', sessionId],
    async queryFn() {
      const checkIns = await listSessionCheckIns(database, sessionId);
      return checkIns.find(isActiveCheckIn) ?? checkIns[0] ?? null;
    },
  });
}

/** Reads the history from the local database, and downloads each page into it as the list reaches that page. */
export function useCheckInHistory(): ListQuery<LocalCheckIn> {
  const { api, database, queryClient } = useUserScope();
  const [limit, setLimit] = useState(CHECK_IN_PAGE_SIZE);

  const stored = useQuery({
    queryKey: [CHECK_IN_KIND, 'recent', limit],
    queryFn: () => listRecentCheckIns(database, limit),
    placeholderData: keepPreviousData,
  });
  const download = useInfiniteQuery({
    queryKey: [HISTORY_RESOURCE],
    async queryFn({ pageParam }) {
      const page = await api.requestJson(
        { path: '/checkins', query: { mine: '', cursor: pageParam } },
        createPageSchema(checkInSchema),
      );
      await storeServerCheckIns(database, page.items);
      await queryClient.invalidateQueries({ queryKey: [CHECK_IN_KIND] });
      return { nextCursor: page.nextCursor };
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });

  // On a new phone, an empty database does not mean an empty history.
  const isUnknown = stored.data?.length === 0 && !download.data;
  return {
    data: isUnknown ? undefined : stored.data,
    error: isUnknown ? download.error : stored.error,
    refetch: download.refetch,
    hasNextPage: stored.data?.length === limit,
    isFetchingNextPage: download.isFetchingNextPage,
    fetchNextPage() {
      setLimit(limit + CHECK_IN_PAGE_SIZE);
      if (download.hasNextPage) void download.fetchNextPage();
    },
  };
}
