import { type PasswordChange, type PasswordReset, type User } from '@campus/domain';
import type { UseMutationResult } from '@tanstack/react-query';
import { useApiMutation } from '../../api/use-api-query';
import { useLanguage } from '../../i18n/use-language';
import { useRuntime } from '../../runtime/runtime-context';
import { useAuthentication } from '../auth/auth-mutations';
import { useUserMutation } from '../auth/current-user-queries';

export function useRequestVerificationCode(): UseMutationResult<void, Error, void> {
  const language = useLanguage();
  return useApiMutation([], (api) =>
    api.requestNoContent({ method: 'POST', path: '/me/verification-code', body: { language } }),
  );
}

export function useVerifyEmail(): UseMutationResult<User, Error, { code: string }> {
  return useUserMutation((body) => ({ method: 'POST', path: '/me/verify-email', body }));
}

export function useChangePassword(): UseMutationResult<void, Error, PasswordChange> {
  return useApiMutation([], (api, body) =>
    api.requestNoContent({ method: 'PUT', path: '/me/password', body }),
  );
}

export function useResetCodeRequest(): (email: string) => Promise<void> {
  const { publicApi } = useRuntime();
  const language = useLanguage();
  return (email) =>
    publicApi.requestNoContent({ method: 'POST', path: '/auth/reset-code', body: { email, language } });
}

export function useResetPassword(): UseMutationResult<void, Error, PasswordReset> {
  return useAuthentication('/auth/reset-password');
}
