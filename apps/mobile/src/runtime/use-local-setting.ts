import { queryOptions, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { readSetting, writeSetting, type LocalSetting } from '../database/local-settings';
import { useUserScope } from './runtime-context';
import type { UserScope } from './user-scope';

function getSettingQuery<Value>(
  { database }: UserScope,
  setting: LocalSetting<Value>,
): UseQueryOptions<Value, Error, Value, string[]> {
  return queryOptions({
    queryKey: ['setting', setting.key],
    queryFn: () => readSetting(database, setting),
    staleTime: Infinity,
  });
}

export function useSettingQuery<Value>(setting: LocalSetting<Value>): UseQueryResult<Value> {
  return useQuery(getSettingQuery(useUserScope(), setting));
}

/** Updates the setting's readers at once, then stores it. */
export async function saveSetting<Value>(
  scope: UserScope,
  setting: LocalSetting<Value>,
  value: Value,
): Promise<void> {
  const { queryKey } = getSettingQuery(scope, setting);
  void scope.queryClient.cancelQueries({ queryKey });
  scope.queryClient.setQueryData<Value>(queryKey, value);
  await writeSetting(scope.database, setting, value);
}

/** Returns the default until the stored value is read. */
export function useLocalSetting<Value>(setting: LocalSetting<Value>): [Value, (value: Value) => void] {
  const scope = useUserScope();
  const { data = setting.defaultValue } = useSettingQuery(setting);
  return [data, (value) => void saveSetting(scope, setting, value)];
}
