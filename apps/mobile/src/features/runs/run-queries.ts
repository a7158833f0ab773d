import { getLocalDate, MINUTE_MS, RUN_KIND } from '@campus/domain';
import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useNowMs } from '../../device/use-now';
import { useUserScope } from '../../runtime/runtime-context';
import type { ListQuery } from '../../ui/grouped-list';
import { findRunDetail, type RunDetail } from './run-detail';
import { listRuns, RUN_PAGE_SIZE, type RunCursor, type RunListItem } from './run-repository';
import { listWeeklyTotals, type WeekTotals } from './weekly-totals';

export function useRunHistory(): ListQuery<RunListItem> {
  const { database, sync } = useUserScope();
  const { data, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [RUN_KIND, 'history'],
    queryFn: ({ pageParam }) => listRuns(database, pageParam),
    initialPageParam: null as RunCursor | null,
    getNextPageParam: (page) => page[RUN_PAGE_SIZE - 1],
    select: ({ pages }) => pages.flat(),
  });
  return {
    data,
    error,
    hasNextPage,
    isFetchingNextPage,
    fetchNextPage,
    refetch: () => Promise.all([refetch(), sync.synchronize()]),
  };
}

export function useWeeklyTotals(): UseQueryResult<WeekTotals[]> {
  const { database } = useUserScope();
  const today = getLocalDate(useNowMs(MINUTE_MS));
  return useQuery({ queryKey: [RUN_KIND, 'weeks', today], queryFn: () => listWeeklyTotals(database, today) });
}

export function useRunDetail(id: string): UseQueryResult<RunDetail | null> {
  const { database } = useUserScope();
  return useQuery({ queryKey: [RUN_KIND, 'detail', id], queryFn: () => findRunDetail(database, id) });
}
