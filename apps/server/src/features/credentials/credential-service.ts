import type { AuthResult, Language, PasswordChange, PasswordReset, ResetRequest, User } from '@campus/domain';
import { ApiError } from '../../api-error.ts';
import type { Database } from '../../database/schema.ts';
import type { ServerContext } from '../../server-context.ts';
import { consumeAttempt, resetAttempts } from '../auth/attempt-throttle.ts';
import * as authRepository from '../auth/auth-repository.ts';
import { startAuthSession } from '../auth/auth-service.ts';
import { hashPassword, verifyPassword } from '../auth/password-hashing.ts';
import { redeemCode, requestCode } from '../email-codes/email-code-service.ts';
import * as linkRepository from '../roster-links/link-repository.ts';
import * as userRepository from '../users/user-repository.ts';
import { getUser, getUserRow } from '../users/user-service.ts';

async function markEmailVerified(transaction: Database, userId: string): Promise<void> {
  await userRepository.updateUser(transaction, userId, { isEmailVerified: true });
  await linkRepository.linkByVerifiedEmail(transaction, { userId });
}

export async function requestVerificationCode(
  context: ServerContext,
  userId: string,
  language: Language,
): Promise<void> {
  const { email } = await getUserRow(context.database, userId);
  await requestCode(context, 'verification', email, language);
}

export async function verifyEmail(context: ServerContext, userId: string, code: string): Promise<User> {
  const { email, isEmailVerified } = await getUserRow(context.database, userId);
  if (!isEmailVerified) {
    await redeemCode(context, 'verification', email, code);
    await context.database.transaction().execute((transaction) => markEmailVerified(transaction, userId));
  }
  return getUser(context, userId);
}

export function requestResetCode(context: ServerContext, { email, language }: ResetRequest): Promise<void> {
  return requestCode(context, 'reset', email, language);
}

/** Signs out every installation and signs in this one. Receiving the code also verifies the e-mail. */
export async function resetPassword(
  context: ServerContext,
  { email, code, newPassword }: PasswordReset,
): Promise<AuthResult> {
  const userId = await redeemCode(context, 'reset', email, code);
  const passwordHash = await hashPassword(newPassword);
  await context.database.transaction().execute(async (transaction) => {
    await userRepository.updateUser(transaction, userId, { passwordHash });
    await markEmailVerified(transaction, userId);
    await authRepository.deleteUserAuthSessions(transaction, userId, null);
    await resetAttempts(transaction, 'password', email);
  });
  return startAuthSession(context, await getUserRow(context.database, userId));
}

/** Signs out every other installation. */
export async function changePassword(
  context: ServerContext,
  actor: authRepository.Actor,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const user = await getUserRow(context.database, actor.userId);
  await consumeAttempt(context, 'password', user.email);
  if (!(await verifyPassword(currentPassword, user.passwordHash)))
    throw new ApiError('incorrect_password', 'currentPassword is incorrect');

  const passwordHash = await hashPassword(newPassword);
  await context.database.transaction().execute(async (transaction) => {
    await userRepository.updateUser(transaction, user.id, { passwordHash });
    await authRepository.deleteUserAuthSessions(transaction, user.id, actor.authSessionId);
    await resetAttempts(transaction, 'password', user.email);
  });
}
