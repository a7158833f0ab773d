import { getLocalDate, MINUTE_MS, type Dhikr, type DhikrTargets, type TasbihState } from '@campus/domain';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useDevice } from '../../device/device-context';
import type { Unsubscribe } from '../../device/system-services';
import { useNowMs } from '../../device/use-now';
import { useUserScope } from '../../runtime/runtime-context';
import type { QueryState } from '../../ui/query-content';
import { useDhikrList } from '../dhikr/dhikr-queries';
import { useTargets } from '../targets/target-queries';
import { TASBIH_DAY } from './tasbih-repository';
import { openTasbihStore, type TasbihStore } from './tasbih-store';

/** Returns the scope's store, and reloads its counts when a record or the date changes. */
export function useTasbihStore(): UseQueryResult<TasbihStore> {
  const scope = useUserScope();
  const { clock } = useDevice();
  const today = getLocalDate(useNowMs(MINUTE_MS));
  return useQuery({
    queryKey: [TASBIH_DAY.name, 'store', today],
    async queryFn() {
      // Cached for the life of the scope, so that unsaved taps outlive the screen on which they were made.
      const store = await scope.queryClient.fetchQuery({
        queryKey: ['tasbihStore'],
        queryFn: () => openTasbihStore(scope, clock),
        staleTime: 'static',
        gcTime: Infinity,
      });
      await store.reloadCounts();
      return store;
    },
    placeholderData: keepPreviousData,
  });
}

const skipSubscription = (): Unsubscribe => () => undefined;

/** Only the focused screen subscribes, so that a tap does not render the screens beneath the tasbih. */
export function useTasbihState(store: TasbihStore): TasbihState {
  const subscribe = useIsFocused() ? store.state.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, () => store.state.getState().today);
}

export interface TasbihData {
  store: TasbihStore;
  targets: DhikrTargets;
  dhikrList: Dhikr[];
}

export function useTasbihData(): QueryState<TasbihData> {
  const queries = [useTasbihStore(), useTargets(), useDhikrList()] as const;
  const [{ data: store }, { data: targets }, { data: dhikrList }] = queries;
  return {
    data: store && targets && dhikrList && { store, targets, dhikrList },
    error: queries.find((query) => query.error)?.error ?? null,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
