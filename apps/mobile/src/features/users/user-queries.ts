import { managedUserSchema, userSchema, type ManagedUser, type User } from '@campus/domain';
import type { UseInfiniteQueryResult, UseMutationResult } from '@tanstack/react-query';
import { useApiMutation, usePagedApiQuery } from '../../api/use-api-query';
import { CURRENT_USER_RESOURCE } from '../auth/current-user-queries';

const USERS_RESOURCE = 'users';

export function useUsers(search: string): UseInfiniteQueryResult<ManagedUser[]> {
  return usePagedApiQuery({
    resource: USERS_RESOURCE,
    path: '/admin/users',
    query: { search },
    schema: managedUserSchema,
  });
}

export function useSetAdminFlag(userId: string, isAdmin: boolean): UseMutationResult<User, Error, void> {
  return useApiMutation([USERS_RESOURCE, CURRENT_USER_RESOURCE], (api) =>
    api.requestJson({ method: 'PUT', path: `/admin/users/${userId}/admin`, body: { isAdmin } }, userSchema),
  );
}

export function useCorrectStudentNumber(
  userId: string,
): UseMutationResult<User, Error, { studentNumber: string }> {
  const path = `/admin/users/${userId}/student-number`;
  return useApiMutation([USERS_RESOURCE, CURRENT_USER_RESOURCE], (api, body) =>
    api.requestJson({ method: 'PUT', path, body }, userSchema),
  );
}
