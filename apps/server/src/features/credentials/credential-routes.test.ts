import { MINUTE_MS } from '@campus/domain';
import { describe, expect } from 'vitest';
import { test } from '../../../test/attendance-fixture.ts';
import { createUser, TEST_PASSWORD } from '../../../test/factories/user-factories.ts';
import { receiveCode } from '../../../test/receive-code.ts';

const requestResetCode = (campus, { email }) => campus.request(null, 'POST', '/auth/reset-code', { email });
const resetPassword = (campus, { email }, code) =>
  campus.request(null, 'POST', '/auth/reset-password', { email, code, newPassword: 'new-password' });
const signIn = (campus, { email }, password) =>
  campus.request(null, 'POST', '/auth/sign-in', { email, password });

async function receiveResetCode(campus, user) {
  await requestResetCode(campus, user);
  return receiveCode(campus);
}

describe('e-mail verification', () => {
  async function signUp(campus, language = 'en') {
    const input = {
      email: 'siti@campus.example',
      password: TEST_PASSWORD,
      fullName: 'Siti',
      studentNumber: '1',
      language,
    };
    return (await campus.request(null, 'POST', '/auth/sign-up', input)).body;
  }

  test('sign-up mails a code in the user’s language', async ({ campus }) => {
    await signUp(campus, 'id');

    await receiveCode(campus);

    expect(campus.mailSender.sentMails).toMatchObject([
      { to: 'siti@campus.example', subject: 'Verifikasi emailmu' },
    ]);
  });

  test('accepts the code typed with a space', async ({ campus }) => {
    const user = await signUp(campus);
    const code = await receiveCode(campus);

    const { body } = await campus.request(user, 'POST', '/me/verify-email', {
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    });

    expect(body.isEmailVerified).toBe(true);
  });

  test('its code does not reset the password', async ({ campus }) => {
    const { user } = await signUp(campus);

    expect((await resetPassword(campus, user, await receiveCode(campus))).status).toBe(422);
  });
});

describe('password reset', () => {
  test('sets the new password', async ({ campus, student }) => {
    await resetPassword(campus, student, await receiveResetCode(campus, student));

    expect((await signIn(campus, student, 'new-password')).status).toBe(200);
  });

  test('signs out the other installations', async ({ campus, student }) => {
    await resetPassword(campus, student, await receiveResetCode(campus, student));

    expect((await campus.request(student, 'GET', '/me')).status).toBe(401);
  });

  test.for([true, false])(
    'answers four requests alike when the account’s existence is %s',
    async (hasAccount, { campus }) => {
      const user = hasAccount ? await createUser(campus) : { email: 'nobody@campus.example' };

      const statuses = [];
      for (let index = 0; index < 4; index++) statuses.push((await requestResetCode(campus, user)).status);

      expect(statuses).toEqual([204, 204, 204, 429]);
    },
  );

  test('stores the code hashed', async ({ campus, student }) => {
    await receiveResetCode(campus, student);

    expect(await campus.database.selectFrom('emailCodes').select('codeHash').execute()).toEqual([
      { codeHash: expect.stringMatching(/^\$argon2id\$/) },
    ]);
  });

  test('accepts a code once, even in parallel requests', async ({ campus, student }) => {
    const code = await receiveResetCode(campus, student);

    const responses = await Promise.all([
      resetPassword(campus, student, code),
      resetPassword(campus, student, code),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  test('refuses a code after 30 minutes', async ({ campus, student }) => {
    const code = await receiveResetCode(campus, student);

    campus.clock.advanceTime(30 * MINUTE_MS);

    expect(await resetPassword(campus, student, code)).toMatchObject({
      status: 422,
      body: { code: 'invalid_code' },
    });
  });

  test('refuses the correct code after 5 incorrect ones', async ({ campus, student }) => {
    const code = await receiveResetCode(campus, student);

    for (let index = 0; index < 5; index++)
      await resetPassword(campus, student, code === '000000' ? '111111' : '000000');

    expect((await resetPassword(campus, student, code)).status).toBe(422);
  });
});

describe('PUT /me/password', () => {
  const changePassword = (campus, user, currentPassword) =>
    campus.request(user, 'PUT', '/me/password', { currentPassword, newPassword: 'new-password' });

  test('sets the new password', async ({ campus, student }) => {
    await changePassword(campus, student, TEST_PASSWORD);

    expect((await signIn(campus, student, 'new-password')).status).toBe(200);
  });

  test('returns 403 for an incorrect current password', async ({ campus, student }) => {
    expect(await changePassword(campus, student, 'incorrect')).toMatchObject({
      status: 403,
      body: { code: 'incorrect_password' },
    });
  });

  test('signs out only the other installations', async ({ campus, student }) => {
    const { body: otherInstallation } = await signIn(campus, student, TEST_PASSWORD);

    await changePassword(campus, student, TEST_PASSWORD);

    expect((await campus.request(student, 'GET', '/me')).status).toBe(200);
    expect((await campus.request(otherInstallation, 'GET', '/me')).status).toBe(401);
  });
});
