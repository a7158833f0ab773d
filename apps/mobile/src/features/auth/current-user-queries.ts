import { SECOND_MS, userSchema, type User } from '@campus/domain';
import { useQuery, type UseMutationResult } from '@tanstack/react-query';
import type { HttpRequest } from '../../api/http-transport';
import { useApiMutation } from '../../api/use-api-query';
import { useRuntime, useUser, useUserScope } from '../../runtime/runtime-context';

export const CURRENT_USER_RESOURCE = 'currentUser';

// A student may be waiting in the first lecture for the lecturer's confirmation.
const PENDING_LINK_REFETCH_INTERVAL_MS = 15 * SECOND_MS;

/** Returns a function that sends a request which answers with the user, and stores that user. */
function useUserRequest(): (request: HttpRequest) => Promise<User> {
  const { accounts } = useRuntime();
  const { api, queryClient } = useUserScope();
  return async (request) => {
    const user = await api.requestJson(request, userSchema);
    const hasLinkChanged = user.rosterLink !== accounts.store.getState().user?.rosterLink;
    await accounts.updateUser(user);
    // The link decides which sessions and courses the user sees.
    if (hasLinkChanged) void queryClient.invalidateQueries();
    return user;
  };
}

/** Keeps the stored user current, for example after an administrator has granted a role. */
export function useUserRefresh(): void {
  const user = useUser();
  const requestUser = useUserRequest();
  useQuery({
    queryKey: [CURRENT_USER_RESOURCE],
    queryFn: () => requestUser({ path: '/me' }),
    enabled: user !== null,
    refetchInterval: user?.rosterLink === 'pending' && PENDING_LINK_REFETCH_INTERVAL_MS,
  });
}

export function useUserMutation<Input>(
  createRequest: (input: Input) => HttpRequest,
): UseMutationResult<User, Error, Input> {
  const requestUser = useUserRequest();
  return useApiMutation([], (_api, input) => requestUser(createRequest(input)));
}
