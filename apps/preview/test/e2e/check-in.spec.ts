import { offsetCoordinates } from '@campus/domain';
import {
  createArea,
  createCheckIn,
  createSession,
} from '../../../server/test/factories/attendance-factories.ts';
import { createAdministrator, createUser } from '../../../server/test/factories/user-factories.ts';
import { expect, test } from '../support/fixtures.ts';
import { createPhoneDriver } from '../support/phone-driver.ts';

const listHistory = async (campus, user) => (await campus.request(user, 'GET', '/checkins?mine')).body.items;

async function checkInOffline(phone) {
  await expect(phone.getControl('Check in')).toBeVisible();
  await phone.setConditions({ isOnline: false });
  await phone.pressButton('Check in');
  await phone.pressButton('Submit check-in');
  await expect(phone.getControl('Waiting to upload', 'heading')).toBeVisible();
}

test('acceptance check 2: a student 40 m away checks in, and the administrator sees the photo and distance', async ({
  browser,
  campus,
  phone,
}) => {
  const session = await createSession(campus, { area: await createArea(campus, { radiusM: 100 }) });
  await phone.launchApp(await createUser(campus, { fullName: 'Budi Santoso' }), '/', {
    position: offsetCoordinates(session.area, 40),
    accuracyM: 10,
  });

  await phone.pressButton('Check in');
  await phone.pressButton('Submit check-in');
  await expect(phone.getText('Checked in at Engineering Hall')).toBeVisible();
  await phone.pressButton('Done');

  await expect(phone.getText('Checked in')).toBeVisible();
  const adminPhone = createPhoneDriver(await browser.newPage(), campus);
  await adminPhone.launchApp(await createAdministrator(campus), `/admin/sessions/${session.id}`);
  await expect(adminPhone.getControl('Photo of Budi Santoso', 'img')).toBeVisible();
  await expect(adminPhone.getText(/· 40\sm$/)).toBeVisible();
  await adminPhone.page.close();
});

test('acceptance check 3: 300 m away, the message states the distance and radius and the camera stays closed', async ({
  campus,
  phone,
}) => {
  const session = await createSession(campus, { area: await createArea(campus, { radiusM: 100 }) });
  await phone.launchApp(await createUser(campus), '/', { position: offsetCoordinates(session.area, 300) });

  await phone.pressButton('Check in');

  await expect(
    phone.getText('You are 300 m from Engineering Hall. Move within 100 m to check in.'),
  ).toBeVisible();
  expect(await phone.readHardware('cameraLaunchCount')).toBe(0);
});

test('acceptance check 4: a second check-in shows "Already checked in" and creates no record', async ({
  campus,
  phone,
}) => {
  const student = await createUser(campus);
  await createCheckIn(campus, student, await createSession(campus));
  await phone.launchApp(student);

  await phone.pressButton('Check in');

  await expect(phone.getText('Already checked in')).toBeVisible();
  expect(await listHistory(campus, student)).toHaveLength(1);
});

test('acceptance check 5: with location refused, Check in shows the settings prompt', async ({
  campus,
  phone,
}) => {
  await createSession(campus);
  await phone.launchApp(await createUser(campus), '/', { locationAccess: 'denied' });

  await phone.pressButton('Check in');
  await phone.pressButton('Open settings');

  expect(await phone.readHardware('openedSettingsCount')).toBe(1);
});

test('acceptance check 6: an offline check-in waits through a restart, and is accepted once online', async ({
  campus,
  phone,
}) => {
  const student = await createUser(campus);
  await createSession(campus);
  await phone.launchApp(student);
  await checkInOffline(phone);
  await phone.restartApp();
  await expect(phone.getText('Waiting to upload')).toBeVisible();

  await phone.setConditions({ isOnline: true });

  await expect(phone.getText('Checked in')).toBeVisible();
  expect(await listHistory(campus, student)).toMatchObject([{ status: 'accepted' }]);
});

test('a check-in uploaded 25 hours later shows the reason in the history', async ({ campus, phone }) => {
  await createSession(campus);
  await phone.launchApp(await createUser(campus));
  await checkInOffline(phone);
  await phone.pressButton('Done');

  await phone.setTime('2027-01-12T09:10:00+07:00');
  await phone.setConditions({ isOnline: true });
  await phone.pressRow('Not accepted');

  await expect(phone.getText('It wasn’t uploaded within 24 hours.')).toBeVisible();
});

test('offers to continue a check-in after the app was killed with the camera open', async ({
  campus,
  phone,
}) => {
  await createSession(campus);
  await phone.launchApp(await createUser(campus), '/', { cameraStatus: 'open' });
  await phone.pressButton('Check in');
  await expect.poll(() => phone.readHardware('cameraLaunchCount')).toBe(1);

  await phone.restartApp();

  await expect(phone.getControl('Continue check-in')).toBeVisible();
});

test('a rejected check-in can be redone while the window is open', async ({ campus, phone }) => {
  const student = await createUser(campus);
  const { id } = await createCheckIn(campus, student, await createSession(campus));
  await campus.request(await createAdministrator(campus), 'POST', `/admin/checkins/${id}/reject`, {
    reason: 'Too dark',
  });
  await phone.launchApp(student);

  await phone.pressButton('Check in again');
  await phone.pressButton('Submit check-in');

  await expect(phone.getText('You’re checked in')).toBeVisible();
});

test.describe('on a phone in another time zone', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a session at 06:45 campus time is listed as today and accepted', async ({ campus, phone }) => {
    await createSession(campus, { date: '2027-01-11', startTime: '06:45', endTime: '08:00' });
    campus.clock.setTime('2027-01-10T23:50:00Z');
    await phone.launchApp(await createUser(campus));
    await expect(phone.getText('Monday, 11 January')).toBeVisible();

    await phone.pressButton('Check in');
    await phone.pressButton('Submit check-in');

    await expect(phone.getText('You’re checked in')).toBeVisible();
  });
});
