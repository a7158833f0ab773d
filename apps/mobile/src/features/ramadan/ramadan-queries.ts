import type { RamadanDates, RamadanLog } from '@campus/domain';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useUserScope } from '../../runtime/runtime-context';
import { listRecords } from '../../sync/record-repository';
import { RAMADAN_DATES, RAMADAN_DAY } from './ramadan-record-kinds';
import { readRamadanLog, updateRamadanDay, type RamadanDayUpdater } from './ramadan-repository';

export function useRamadanLog(): UseQueryResult<RamadanLog> {
  const { database } = useUserScope();
  return useQuery({ queryKey: [RAMADAN_DAY.name], queryFn: () => readRamadanLog(database) });
}

export function useUpdateRamadanDay(date: string): UseMutationResult<void, Error, RamadanDayUpdater> {
  const { records } = useUserScope();
  return useMutation({ mutationFn: (updater) => updateRamadanDay(records, date, updater) });
}

export function usePersonalRamadanDates(): UseQueryResult<RamadanDates[]> {
  const { database } = useUserScope();
  return useQuery({
    queryKey: [RAMADAN_DATES.name],
    queryFn: async () => (await listRecords(database, RAMADAN_DATES)).map(({ data }) => data),
  });
}

export function useSavePersonalRamadanDates(): UseMutationResult<void, Error, RamadanDates> {
  const { records } = useUserScope();
  return useMutation({
    mutationFn: (dates) => records.saveRecord(RAMADAN_DATES, String(dates.hijriYear), dates),
  });
}
