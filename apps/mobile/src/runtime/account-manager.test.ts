import { describe, expect } from 'vitest';
import { test } from '../../../server/test/attendance-fixture';
import { createUser } from '../../../server/test/factories/user-factories';
import { queueCheckIn } from '../../test/queue-check-in';
import { loseResponse, startTestPhone } from '../../test/test-phone';
import { listRecentCheckIns } from '../features/attendance/check-in-repository';
import { ODOMETER_READING } from '../features/motorcycle/motorcycle-record-kinds';

const READING = { odometerKm: 1000, date: '2027-01-11' };

const listServerItems = async (campus, user, path) => (await campus.request(user, 'GET', path)).body.items;

/** Revokes the phone's sign-in on the server, and waits until the phone has noticed. */
async function expireSignIn(campus, phone) {
  const { tokens } = JSON.parse(await phone.device.secureStore.getItem('identity'));
  await campus.request(null, 'POST', '/auth/sign-out', tokens);
  phone.device.setConditions({ isOnline: true });
  phone.device.returnToForeground();
  await expect.poll(() => phone.scope, { timeout: 10_000 }).toBeNull();
}

describe('a check-in that is still queued when the sign-in expires', () => {
  async function startExpiredPhone(campus, student, session) {
    const phone = await startTestPhone(campus, student);
    phone.device.setConditions({ isOnline: false });
    await queueCheckIn(phone, session);
    await expireSignIn(campus, phone);
    return phone;
  }

  test('is neither shown to nor uploaded as the next user', async ({ campus, student, session }) => {
    const phone = await startExpiredPhone(campus, student, session);
    const nextUser = await createUser(campus);

    await phone.signIn(nextUser);

    expect(await listRecentCheckIns(phone.scope.database, 10)).toEqual([]);
    expect(await listServerItems(campus, nextUser, '/checkins?mine')).toEqual([]);
  });

  test('uploads when its user signs in again', async ({ campus, student, session }) => {
    const phone = await startExpiredPhone(campus, student, session);

    await phone.signIn(student);

    expect(await listServerItems(campus, student, '/checkins?mine')).toMatchObject([{ status: 'accepted' }]);
  });
});

describe('a guest’s records', () => {
  async function recordAsGuest(phone) {
    await phone.runtime.accounts.continueAsGuest();
    await phone.scope.records.saveRecord(ODOMETER_READING, 'current', READING);
  }

  test('upload to the next account that signs in', async ({ campus, student }) => {
    const phone = await startTestPhone(campus);
    await recordAsGuest(phone);
    await phone.restartApp();

    await phone.signIn(student);

    expect(await listServerItems(campus, student, '/sync/records')).toMatchObject([{ data: READING }]);
  });

  test('do not upload to an account that already has data on the phone', async ({ campus, student }) => {
    const phone = await startTestPhone(campus, student);
    await expireSignIn(campus, phone);
    await recordAsGuest(phone);

    await phone.signIn(student);

    expect(await listServerItems(campus, student, '/sync/records')).toEqual([]);
  });
});

test('sign-out erases the user’s database and files', async ({ campus, student, session }) => {
  const phone = await startTestPhone(campus, student);
  phone.device.setConditions({ isOnline: false });
  await queueCheckIn(phone, session);

  await phone.runtime.accounts.signOut();

  expect([...phone.device.sqlite.listDatabaseNames(), ...phone.device.listFilePaths()]).toEqual([]);
});

describe('after the account is deleted', () => {
  test('another phone erases its copy at its next contact', async ({ campus, student }) => {
    const otherPhone = await startTestPhone(campus, student);
    await campus.request(student, 'DELETE', '/me');

    otherPhone.device.returnToForeground();

    await expect.poll(otherPhone.device.sqlite.listDatabaseNames, { timeout: 10_000 }).toEqual([]);
  });

  test('the deleting phone erases its copy on the retry that follows a lost response', async ({
    campus,
    student,
  }) => {
    const phone = await startTestPhone(campus, student);
    const requestDeletion = () =>
      phone.scope.api.requestNoContent({ method: 'DELETE', path: '/me' }).catch(() => undefined);
    phone.interceptRequest = loseResponse;
    await requestDeletion();

    phone.interceptRequest = (sendRequest) => sendRequest();
    await requestDeletion();

    await expect.poll(phone.device.sqlite.listDatabaseNames, { timeout: 10_000 }).toEqual([]);
  });
});
