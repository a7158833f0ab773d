import { termSchema, type Term, type TermInput } from '@campus/domain';
import type { UseInfiniteQueryResult, UseMutationResult } from '@tanstack/react-query';
import { createSaveRequest } from '../../api/save-request';
import { usePagedApiQuery } from '../../api/use-api-query';
import { TERM_RECORDS_RESOURCE, useTermRecordDeletion, useTermRecordMutation } from '../admin/staff-api';

const TERMS_PATH = '/admin/terms';

export function useTerms(): UseInfiniteQueryResult<Term[]> {
  return usePagedApiQuery({ resource: TERM_RECORDS_RESOURCE, path: TERMS_PATH, schema: termSchema });
}

export function useSaveTerm(termId: string | undefined): UseMutationResult<Term, Error, TermInput> {
  return useTermRecordMutation((api, body) =>
    api.requestJson(createSaveRequest(TERMS_PATH, termId, body), termSchema),
  );
}

export function useDeleteTerm(termId: string): UseMutationResult<void, Error, void> {
  return useTermRecordDeletion(`${TERMS_PATH}/${termId}`);
}
