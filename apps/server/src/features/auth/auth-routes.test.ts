import { DAY_MS, MINUTE_MS } from '@campus/domain';
import { describe, expect } from 'vitest';
import { test } from '../../../test/campus-fixture.ts';
import { createUser, TEST_PASSWORD } from '../../../test/factories/user-factories.ts';
import { createAccessTokenCodec } from './access-token-codec.ts';

const SIGN_UP_INPUT = {
  email: 'siti@campus.example',
  password: '12345678',
  fullName: 'Siti',
  studentNumber: '1',
};

const signUp = (campus, overrides) =>
  campus.request(null, 'POST', '/auth/sign-up', { ...SIGN_UP_INPUT, ...overrides });
const signIn = (campus, email, password = TEST_PASSWORD) =>
  campus.request(null, 'POST', '/auth/sign-in', { email, password });
const refreshTokens = (campus, { refreshToken }) =>
  campus.request(null, 'POST', '/auth/refresh', { refreshToken });
const failSignIns = (campus, email, count) =>
  Promise.all(Array.from({ length: count }, () => signIn(campus, email, 'incorrect')));

describe('POST /auth/sign-up', () => {
  test('does not promote the first account', async ({ campus }) => {
    expect(await signUp(campus, {})).toMatchObject({ status: 201, body: { user: { isAdmin: false } } });
  });

  test('returns an access token for the new account', async ({ campus }) => {
    const { body: tokens } = await signUp(campus, { fullName: 'Budi' });

    expect((await campus.request(tokens, 'GET', '/me')).body.fullName).toBe('Budi');
  });

  test.for(['0012345', 'A11.2026.04321'])(
    'keeps the student number %s as text',
    async (studentNumber, { campus }) => {
      expect((await signUp(campus, { studentNumber })).body.user.studentNumber).toBe(studentNumber);
    },
  );

  test('returns 409 for an e-mail that differs only in case and surrounding spaces', async ({ campus }) => {
    await signUp(campus, { email: 'siti@campus.example' });

    expect(await signUp(campus, { email: ' Siti@Campus.Example ' })).toMatchObject({
      status: 409,
      body: { code: 'email_taken' },
    });
  });

  test('returns 400 for a password of 7 characters', async ({ campus }) => {
    expect(await signUp(campus, { password: '1234567' })).toMatchObject({
      status: 400,
      body: { details: { field: 'password' } },
    });
  });

  test('stores an Argon2id hash', async ({ campus }) => {
    await signUp(campus, {});

    const { passwordHash } = await campus.database
      .selectFrom('users')
      .select('passwordHash')
      .executeTakeFirst();
    expect(passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,/);
  });
});

describe('POST /auth/sign-in', () => {
  test('answers an incorrect password and an unknown e-mail alike', async ({ campus }) => {
    const user = await createUser(campus);

    const incorrectPassword = await signIn(campus, user.email, 'incorrect');

    expect(incorrectPassword.status).toBe(401);
    expect((await signIn(campus, 'nobody@campus.example')).body).toEqual(incorrectPassword.body);
  });

  test('returns 429 after 10 failures for one e-mail', async ({ campus }) => {
    const user = await createUser(campus);
    await failSignIns(campus, user.email, 10);

    expect(await signIn(campus, user.email)).toMatchObject({
      status: 429,
      body: { code: 'too_many_attempts' },
    });
  });

  test('admits a throttled e-mail again after 15 minutes', async ({ campus }) => {
    const user = await createUser(campus);
    await failSignIns(campus, user.email, 11);

    campus.clock.advanceTime(15 * MINUTE_MS);

    expect((await signIn(campus, user.email)).status).toBe(200);
  });

  test('admits 300 students from one address', async ({ campus }) => {
    const users = await Promise.all(Array.from({ length: 300 }, () => createUser(campus)));

    const responses = await Promise.all(users.map((user) => signIn(campus, user.email)));

    expect(responses.filter((response) => response.status === 200)).toHaveLength(300);
  });
});

describe('POST /auth/refresh', () => {
  test('accepts the previous token while its successor is unused', async ({ campus }) => {
    const user = await createUser(campus);
    await refreshTokens(campus, user);

    expect((await refreshTokens(campus, user)).status).toBe(200);
  });

  test('refuses the previous token once its successor was used', async ({ campus }) => {
    const user = await createUser(campus);
    const { body: successor } = await refreshTokens(campus, user);
    await refreshTokens(campus, successor);

    expect((await refreshTokens(campus, user)).status).toBe(401);
  });

  test('refuses a token that was unused for 120 days', async ({ campus }) => {
    const user = await createUser(campus);

    campus.clock.advanceTime(120 * DAY_MS);

    expect(await refreshTokens(campus, user)).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  });
});

describe('an access token', () => {
  test('is revoked by sign-out', async ({ campus }) => {
    const user = await createUser(campus);

    await campus.request(null, 'POST', '/auth/sign-out', { refreshToken: user.refreshToken });

    expect((await campus.request(user, 'GET', '/me')).status).toBe(401);
  });

  test('expires after 15 minutes', async ({ campus }) => {
    const { accessToken } = await createUser(campus);

    campus.clock.advanceTime(15 * MINUTE_MS);

    expect((await campus.request({ accessToken }, 'GET', '/me')).status).toBe(401);
  });

  test('is refused when signed with another secret', async ({ campus }) => {
    const nowMs = campus.clock.getNowMs();
    const subject = campus.accessTokens.verifyToken((await createUser(campus)).accessToken, nowMs);

    const accessToken = createAccessTokenCodec('another-secret-0123456789abcdefghij').signToken(
      subject,
      nowMs,
    );

    expect((await campus.request({ accessToken }, 'GET', '/me')).status).toBe(401);
  });
});
