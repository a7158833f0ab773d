import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';
import { RouteMap } from './route-map';
import { RunDetailLoader } from './run-detail-loader';
import { useRunFormatters } from './use-run-formatters';

export function RunMapScreen(): ReactNode {
  const { formatRunName, formatTotals } = useRunFormatters();
  return (
    <RunDetailLoader>
      {({ run, drawnSegments }) => (
        <Screen
          isScrollable={false}
          title={formatRunName(Date.parse(run.startedAt))}
          subtitle={formatTotals(run)}
        >
          <RouteMap segments={drawnSegments} isInteractive />
        </Screen>
      )}
    </RunDetailLoader>
  );
}
