import type { ActiveRun, RunSegment } from '@campus/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime, useUserScope } from '../../runtime/runtime-context';
import { ACTIVE_RUN_KEY, findActiveRun, hasActiveRun } from './active-run-repository';
import { EMPTY_LIVE_ROUTE, extendLiveRoute, type LiveRoute } from './live-route';
import type { RunRecorder } from './run-recorder';
import { getRunRecorder } from './run-task';

export function useRunRecorder(): RunRecorder {
  return getRunRecorder(useRuntime(), useUserScope());
}

export function useActiveRun(): UseQueryResult<ActiveRun | null> {
  const { database } = useUserScope();
  return useQuery({ queryKey: [ACTIVE_RUN_KEY, 'state'], queryFn: () => findActiveRun(database) });
}

/** Unlike useActiveRun, it does not render its component again for each fix. */
export function useHasActiveRun(): boolean {
  const { database } = useUserScope();
  return (
    useQuery({ queryKey: [ACTIVE_RUN_KEY, 'exists'], queryFn: () => hasActiveRun(database) }).data ?? false
  );
}

export function useLiveRoute(runId: string | undefined): RunSegment[] {
  const { database } = useUserScope();
  const { data = EMPTY_LIVE_ROUTE } = useQuery({
    queryKey: [ACTIVE_RUN_KEY, 'route', runId],
    queryFn: ({ client, queryKey }) => extendLiveRoute(database, client.getQueryData<LiveRoute>(queryKey)),
    enabled: runId !== undefined,
    structuralSharing: false,
  });
  return data.segments;
}
