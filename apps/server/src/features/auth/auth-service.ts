import { hash, randomBytes } from 'node:crypto';
import { DAY_MS, type AuthResult, type SignInInput, type SignUpInput, type TokenPair } from '@campus/domain';
import { ApiError } from '../../api-error.ts';
import type { ServerContext } from '../../server-context.ts';
import { requestCode } from '../email-codes/email-code-service.ts';
import { toUser } from '../users/user-mapper.ts';
import * as userRepository from '../users/user-repository.ts';
import { consumeAttempt, resetAttempts } from './attempt-throttle.ts';
import * as authRepository from './auth-repository.ts';
import { hashPassword, verifyPassword } from './password-hashing.ts';

// Longer than the break between two terms.
const REFRESH_TOKEN_LIFETIME_MS = 120 * DAY_MS;

function createRefreshToken(): string {
  return randomBytes(32).toString('base64url');
}

function hashRefreshToken(refreshToken: string): Buffer {
  return hash('sha256', refreshToken, 'buffer');
}

export async function startAuthSession(
  context: ServerContext,
  user: userRepository.UserRow,
): Promise<AuthResult> {
  const nowMs = context.clock.getNowMs();
  const refreshToken = createRefreshToken();
  const authSession = await authRepository.insertAuthSession(context.database, {
    userId: user.id,
    refreshTokenHash: hashRefreshToken(refreshToken),
    expiresAt: new Date(nowMs + REFRESH_TOKEN_LIFETIME_MS),
  });
  const accessToken = context.accessTokens.signToken(
    { userId: user.id, authSessionId: authSession.id },
    nowMs,
  );
  return { accessToken, refreshToken, user: toUser(user) };
}

export async function signUp(
  context: ServerContext,
  { password, language, ...profile }: SignUpInput,
): Promise<AuthResult> {
  const user = await userRepository.insertUser(context.database, {
    ...profile,
    passwordHash: await hashPassword(password),
    createdAt: new Date(context.clock.getNowMs()),
  });
  if (!user) throw new ApiError('email_taken', 'email already belongs to an account');
  // The account exists by now, so a throttled or failed request must not fail the sign-up. The app offers to resend.
  await requestCode(context, 'verification', user.email, language).catch((error: unknown) =>
    context.logger.warn({ err: error }, 'verification code was not requested'),
  );
  return startAuthSession(context, user);
}

export async function signIn(context: ServerContext, { email, password }: SignInInput): Promise<AuthResult> {
  await consumeAttempt(context, 'password', email);
  const user = await userRepository.findUserByEmail(context.database, email);
  const isPasswordCorrect = await verifyPassword(password, user?.passwordHash);
  if (!user || !isPasswordCorrect)
    throw new ApiError('invalid_credentials', 'email or password is incorrect');
  await resetAttempts(context.database, 'password', email);
  return startAuthSession(context, user);
}

export async function refreshTokens(context: ServerContext, presentedToken: string): Promise<TokenPair> {
  const nowMs = context.clock.getNowMs();
  const presentedHash = hashRefreshToken(presentedToken);
  const refreshToken = createRefreshToken();
  const authSession = await authRepository.rotateRefreshToken(context.database, {
    presentedHash,
    nextHash: hashRefreshToken(refreshToken),
    now: new Date(nowMs),
    expiresAt: new Date(nowMs + REFRESH_TOKEN_LIFETIME_MS),
  });
  if (authSession) {
    const subject = { userId: authSession.userId, authSessionId: authSession.id };
    return { accessToken: context.accessTokens.signToken(subject, nowMs), refreshToken };
  }
  if (await authRepository.isTokenOfDeletedAccount(context.database, presentedHash)) {
    throw new ApiError('account_deleted', 'refreshToken belongs to a deleted account');
  }
  throw new ApiError('unauthorized', 'refreshToken is unknown or expired');
}

export function signOut(context: ServerContext, refreshToken: string): Promise<void> {
  return authRepository.deleteAuthSession(context.database, hashRefreshToken(refreshToken));
}

/** Reads the database on every call, so that sign-out, deletion and demotion take effect at once. */
export async function authenticateAccessToken(
  context: ServerContext,
  accessToken: string,
): Promise<authRepository.Actor> {
  const subject = context.accessTokens.verifyToken(accessToken, context.clock.getNowMs());
  const actor = subject && (await authRepository.findActor(context.database, subject));
  if (!actor) throw new ApiError('unauthorized', 'accessToken is invalid, expired or revoked');
  return actor;
}
