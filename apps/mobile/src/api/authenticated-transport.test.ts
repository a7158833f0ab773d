import { DAY_MS, HOUR_MS, userSchema } from '@campus/domain';
import { expect } from 'vitest';
import { test } from '../../../server/test/attendance-fixture';
import { loseResponse, startTestPhone } from '../../test/test-phone';

const requestUser = (phone) => phone.scope.api.requestJson({ path: '/me' }, userSchema);

test('parallel 401s cause one refresh', async ({ campus, student }) => {
  const phone = await startTestPhone(campus, student);
  campus.clock.advanceTime(HOUR_MS);

  await Promise.all([requestUser(phone), requestUser(phone), requestUser(phone)]);

  expect(phone.requests.filter((request) => request === 'POST /auth/refresh')).toHaveLength(1);
});

test('stays signed in after a lost refresh response', async ({ campus, student }) => {
  const phone = await startTestPhone(campus, student);
  campus.clock.advanceTime(HOUR_MS);
  phone.interceptRequest = (sendRequest, requestLine) =>
    requestLine === 'POST /auth/refresh' ? loseResponse(sendRequest) : sendRequest();
  await expect(requestUser(phone)).rejects.toMatchObject({ code: 'server_unreachable' });

  phone.interceptRequest = (sendRequest) => sendRequest();

  expect((await requestUser(phone)).id).toBe(student.id);
});

test('uses the rotated refresh token after a restart', async ({ campus, student }) => {
  const phone = await startTestPhone(campus, student);
  for (let rotationCount = 0; rotationCount < 3; rotationCount++) {
    await requestUser(phone);
    campus.clock.advanceTime(HOUR_MS);
  }

  await phone.restartApp();

  expect((await requestUser(phone)).id).toBe(student.id);
});

test('signs out when the refresh is answered with 401', async ({ campus, student }) => {
  const phone = await startTestPhone(campus, student);
  campus.clock.advanceTime(121 * DAY_MS);

  await expect(requestUser(phone)).rejects.toMatchObject({ status: 401 });

  await expect
    .poll(phone.runtime.accounts.store.getState)
    .toEqual({ user: null, scope: null, revocation: 'expired' });
});
