import { getDateAtLocation, type CalendarOverrides, type RamadanLog } from '@campus/domain';
import type { QueryState } from '../../ui/query-content';
import { useCurrentMinuteMs } from '../worship/use-current-minute';
import { useWorshipSettings } from '../worship/use-worship-settings';
import { useRamadanLog } from './ramadan-queries';

export interface RamadanState {
  log: RamadanLog;
  overrides: CalendarOverrides;
  today: string;
}

/** Combines the log with the calendar that gives its dates their meaning. */
export function useRamadanState(): QueryState<RamadanState> {
  const settings = useWorshipSettings();
  const log = useRamadanLog();
  const nowMs = useCurrentMinuteMs();
  return {
    data: settings.data &&
      log.data && {
        log: log.data,
        overrides: settings.data.overrides,
        today: getDateAtLocation(settings.data.location, nowMs),
      },
    error: settings.error ?? log.error,
    refetch: () => Promise.all([settings.refetch(), log.refetch()]),
  };
}
