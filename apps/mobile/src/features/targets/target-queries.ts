import { getLocalDate, type DhikrTargets } from '@campus/domain';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDevice } from '../../device/device-context';
import { useUserScope } from '../../runtime/runtime-context';
import { listWeekTotals, readStreakDayCount, type DailyTotal } from '../tasbih/daily-total-repository';
import { TASBIH_DAY } from '../tasbih/tasbih-repository';
import { saveTarget, type TargetChange } from './save-target';
import { DHIKR_TARGET, readTargets } from './target-repository';

export function useTargets(): UseQueryResult<DhikrTargets> {
  const { database } = useUserScope();
  return useQuery({ queryKey: [DHIKR_TARGET.name], queryFn: () => readTargets(database) });
}

export function useWeekTotals(today: string): UseQueryResult<DailyTotal[]> {
  const { database } = useUserScope();
  return useQuery({
    queryKey: [TASBIH_DAY.name, 'week', today],
    queryFn: () => listWeekTotals(database, today),
  });
}

export function useStreakDayCount(today: string): UseQueryResult<number> {
  const { database } = useUserScope();
  return useQuery({
    queryKey: [TASBIH_DAY.name, 'streak', today],
    queryFn: () => readStreakDayCount(database, today),
    placeholderData: keepPreviousData,
  });
}

function useTargetWriter(): (change: TargetChange) => Promise<void> {
  const scope = useUserScope();
  const { clock } = useDevice();
  return (change) => saveTarget(scope, change, getLocalDate(clock.getNowMs()));
}

export function useSaveTarget(): UseMutationResult<void, Error, TargetChange> {
  return useMutation({ mutationFn: useTargetWriter() });
}

export function useClearTarget(targetId: string): UseMutationResult<void, Error, void> {
  const writeTarget = useTargetWriter();
  return useMutation({ mutationFn: () => writeTarget({ targetId, count: null }) });
}
