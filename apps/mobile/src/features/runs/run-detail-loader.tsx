import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { QueryScreen } from '../../ui/query-screen';
import type { RunDetail } from './run-detail';
import { useRunDetail } from './run-queries';

/** Loads the run that the route's `runId` names. */
export function RunDetailLoader({ children }: { children: (detail: RunDetail) => ReactNode }): ReactNode {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  const query = useRunDetail(runId);
  // A run that was just deleted stays visible during its screen's closing transition.
  const [lastDetail, setLastDetail] = useState(query.data);
  if (query.data && query.data !== lastDetail) setLastDetail(query.data);

  return (
    <QueryScreen query={query}>
      {() => (lastDetail?.id === runId ? children(lastDetail) : <NotFoundScreen />)}
    </QueryScreen>
  );
}
