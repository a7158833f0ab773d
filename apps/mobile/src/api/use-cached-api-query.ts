import { SECOND_MS } from '@campus/domain';
import { useQuery } from '@tanstack/react-query';
import type * as v from 'valibot';
import type { LocalSetting } from '../database/local-settings';
import { useDevice } from '../device/device-context';
import { useUserScope } from '../runtime/runtime-context';
import { saveSetting, useSettingQuery } from '../runtime/use-local-setting';
import type { QueryState } from '../ui/query-content';

const STALE_TIME_MS = 5 * SECOND_MS;

interface CachedResponse<Result> {
  body: Result;
  /** On the phone's clock. */
  receivedAtMs: number;
}

interface CachedQueryOptions<Result> {
  resource: string;
  path: string;
  schema: v.GenericSchema<unknown, Result>;
  /** When false, only the stored response is read. */
  isEnabled?: boolean;
  refetchIntervalMs?: number;
}

export interface CachedQuery<Result> extends QueryState<Result> {
  receivedAtMs: number | undefined;
  /** A failed refresh is not an `error` while there is a stored response. OfflineBanner reports it. */
  hasRefreshFailed: boolean;
}

/** Shows the last response, which the local database keeps for offline use, and refreshes it in the background. */
export function useCachedApiQuery<Result>({
  resource,
  path,
  schema,
  isEnabled,
  refetchIntervalMs,
}: CachedQueryOptions<Result>): CachedQuery<Result> {
  const scope = useUserScope();
  const { clock } = useDevice();
  const setting: LocalSetting<CachedResponse<Result> | null> = {
    key: `response:${path}`,
    defaultValue: null,
  };
  const cache = useSettingQuery(setting);
  const download = useQuery({
    queryKey: [resource, path],
    async queryFn() {
      const body = await scope.api.requestJson({ path }, schema);
      await saveSetting(scope, setting, { body, receivedAtMs: clock.getNowMs() });
      return null;
    },
    enabled: isEnabled,
    refetchInterval: refetchIntervalMs,
    refetchOnMount: (query) => query.isStaleByTime(STALE_TIME_MS),
  });

  return {
    data: cache.data?.body,
    receivedAtMs: cache.data?.receivedAtMs,
    error: cache.data === null ? download.error : cache.error,
    hasRefreshFailed: download.isError,
    refetch: download.refetch,
  };
}
