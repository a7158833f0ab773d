import { userSchema } from '@campus/domain';
import { useQuery } from '@tanstack/react-query';
import { useRuntime, useUser, useUserScope } from '../../runtime/runtime-context';

export const CURRENT_USER_RESOURCE = 'currentUser';

/** Keeps the stored user current, for example after an administrator has granted a role. */
export function useUserRefresh(): void {
  const { accounts } = useRuntime();
  const { api } = useUserScope();
  useQuery({
    queryKey: [CURRENT_USER_RESOURCE],
    async queryFn() {
      await accounts.updateUser(await api.requestJson({ path: '/me' }, userSchema));
      return null;
    },
    enabled: useUser() !== null,
  });
}
