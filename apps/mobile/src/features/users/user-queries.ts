import { userSchema, type User } from '@campus/domain';
import type { UseInfiniteQueryResult, UseMutationResult } from '@tanstack/react-query';
import { useApiMutation, usePagedApiQuery } from '../../api/use-api-query';
import { CURRENT_USER_RESOURCE } from '../auth/use-user-refresh';

const USERS_RESOURCE = 'users';

export function useUsers(search: string): UseInfiniteQueryResult<User[]> {
  return usePagedApiQuery({
    resource: USERS_RESOURCE,
    path: '/admin/users',
    query: { search },
    schema: userSchema,
  });
}

export function useSetAdminFlag(userId: string, isAdmin: boolean): UseMutationResult<User, Error, void> {
  return useApiMutation([USERS_RESOURCE, CURRENT_USER_RESOURCE], (api) =>
    api.requestJson({ method: 'PUT', path: `/admin/users/${userId}/admin`, body: { isAdmin } }, userSchema),
  );
}
