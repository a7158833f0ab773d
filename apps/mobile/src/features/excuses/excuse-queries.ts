import {
  excuseSchema,
  type Excuse,
  type ExcuseDecision,
  type ExcuseFilter,
  type ExcuseRequest,
} from '@campus/domain';
import type { UseInfiniteQueryResult, UseMutationResult } from '@tanstack/react-query';
import { EXTENDED_TIMEOUT_MS } from '../../api/http-transport';
import { usePagedApiQuery } from '../../api/use-api-query';
import type { DeviceFile } from '../../device/storage-services';
import { TERM_RECORDS_RESOURCE, useStaffPrefix, useTermRecordMutation } from '../admin/staff-api';

const EXCUSES_QUERY = { resource: TERM_RECORDS_RESOURCE, schema: excuseSchema };

export function useOwnExcuses(): UseInfiniteQueryResult<Excuse[]> {
  return usePagedApiQuery({ ...EXCUSES_QUERY, path: '/excuses' });
}

export function useStaffExcuses(state: ExcuseFilter['state']): UseInfiniteQueryResult<Excuse[]> {
  return usePagedApiQuery({ ...EXCUSES_QUERY, path: `${useStaffPrefix()}/excuses`, query: { state } });
}

export function useRequestExcuse(image: DeviceFile | null): UseMutationResult<void, Error, ExcuseRequest> {
  return useTermRecordMutation((api, excuse) => {
    const form = new FormData();
    form.append('excuse', JSON.stringify(excuse));
    if (image) form.append('image', image.blob, image.name);
    return api.requestNoContent({
      method: 'POST',
      path: '/excuses',
      createForm: () => form,
      timeoutMs: EXTENDED_TIMEOUT_MS,
    });
  });
}

export function useRecordExcuse(rosterEntryId: string): UseMutationResult<void, Error, ExcuseRequest> {
  const path = `${useStaffPrefix()}/excuses`;
  return useTermRecordMutation((api, excuse) =>
    api.requestNoContent({ method: 'POST', path, body: { ...excuse, rosterEntryId } }),
  );
}

export function useDecideExcuse(excuseId: string): UseMutationResult<void, Error, ExcuseDecision> {
  const path = `${useStaffPrefix()}/excuses/${excuseId}/decision`;
  return useTermRecordMutation((api, body) => api.requestNoContent({ method: 'POST', path, body }));
}
