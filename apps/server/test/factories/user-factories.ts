import { randomUUID } from 'node:crypto';
import { startAuthSession } from '../../src/features/auth/auth-service.ts';
import { hashPassword } from '../../src/features/auth/password-hashing.ts';
import { insertUser } from '../../src/features/users/user-repository.ts';

export const TEST_PASSWORD = 'test-password';
const passwordHashPromise = hashPassword(TEST_PASSWORD);

/** Creates a signed-in student with a verified e-mail. `accessToken` stays valid when a test moves the clock. */
export async function createUser(campus, overrides = {}) {
  const uniqueSuffix = randomUUID().slice(0, 8);
  const row = await insertUser(campus.database, {
    email: `student-${uniqueSuffix}@campus.example`,
    fullName: 'Siti Nurhaliza',
    studentNumber: uniqueSuffix,
    isEmailVerified: true,
    passwordHash: await passwordHashPromise,
    createdAt: new Date(campus.clock.getNowMs()),
    ...overrides,
  });
  const { user, accessToken, refreshToken } = await startAuthSession(campus.context, row);
  const subject = campus.accessTokens.verifyToken(accessToken, campus.clock.getNowMs());
  return {
    ...user,
    refreshToken,
    installationId: randomUUID(),
    get accessToken() {
      return campus.accessTokens.signToken(subject, campus.clock.getNowMs());
    },
  };
}

export function createAdministrator(campus, overrides = {}) {
  return createUser(campus, { fullName: 'Ratna Kusumawati', isAdmin: true, ...overrides });
}
