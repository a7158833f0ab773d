import { authResultSchema, type SignInInput, type SignUpInput } from '@campus/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRuntime } from '../../runtime/runtime-context';

/** For a route that answers with tokens and the user. */
export function useAuthentication<Input>(path: string): UseMutationResult<void, Error, Input> {
  const { publicApi, accounts } = useRuntime();
  return useMutation({
    async mutationFn(body) {
      await accounts.completeSignIn(
        await publicApi.requestJson({ method: 'POST', path, body }, authResultSchema),
      );
    },
  });
}

export function useSignIn(): UseMutationResult<void, Error, SignInInput> {
  return useAuthentication('/auth/sign-in');
}

export function useSignUp(): UseMutationResult<void, Error, SignUpInput> {
  return useAuthentication('/auth/sign-up');
}
