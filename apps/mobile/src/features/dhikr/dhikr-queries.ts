import type { CustomDhikr, Dhikr } from '@campus/domain';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useDevice } from '../../device/device-context';
import { useLanguage } from '../../i18n/use-language';
import { useUserScope } from '../../runtime/runtime-context';
import { CUSTOM_DHIKR, deleteCustomDhikr, listDhikr } from './dhikr-repository';

export function useDhikrList(): UseQueryResult<Dhikr[]> {
  const { database } = useUserScope();
  const language = useLanguage();
  return useQuery({ queryKey: [CUSTOM_DHIKR.name, language], queryFn: () => listDhikr(database, language) });
}

/** Creates a dhikr when `dhikrId` is undefined. */
export function useSaveCustomDhikr(dhikrId: string | undefined): UseMutationResult<void, Error, CustomDhikr> {
  const { records } = useUserScope();
  const { system } = useDevice();
  return useMutation({
    mutationFn: (dhikr) => records.saveRecord(CUSTOM_DHIKR, dhikrId ?? system.createUuid(), dhikr),
  });
}

export function useDeleteCustomDhikr(dhikrId: string): UseMutationResult<void, Error, void> {
  const { records } = useUserScope();
  return useMutation({ mutationFn: () => deleteCustomDhikr(records, dhikrId) });
}
