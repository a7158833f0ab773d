import {
  createArea,
  createCheckIn,
  createSession,
} from '../../../server/test/factories/attendance-factories.ts';
import { createAdministrator, createUser } from '../../../server/test/factories/user-factories.ts';
import { expect, test } from '../support/fixtures.ts';

test('an area created with the map appears in the list', async ({ campus, phone }) => {
  await phone.launchApp(await createAdministrator(campus));
  await phone.pressButton('Admin');
  await phone.pressRow('Areas');
  await phone.pressButton('New area');

  await phone.fillField('Name', 'Library');
  await phone.pressButton('Map. Tap to choose the position.', 'img');
  await phone.fillField('Radius', '60');
  await phone.pressButton('Save');

  await expect(phone.getControl(/Library Radius 60\sm/)).toBeVisible();
});

test('leaving an edited form asks before discarding it', async ({ campus, phone }) => {
  await phone.launchApp(await createAdministrator(campus), '/admin/areas');
  await phone.pressButton('New area');
  await phone.fillField('Name', 'Library');

  await phone.pressButton('Back');
  await phone.answerDialog('Discard');

  await expect(phone.getControl('No areas yet', 'heading')).toBeVisible();
});

test('a new session reaches students', async ({ campus, phone }) => {
  await createArea(campus, { name: 'Library' });
  await phone.launchApp(await createAdministrator(campus), '/admin/sessions');
  await phone.pressButton('New session');

  await phone.selectOption('Area', 'Library');
  await phone.pickDateTime('Start', '10:00');
  await phone.pickDateTime('End', '11:40');
  await phone.pressButton('Save');

  await expect(phone.getText('Session saved')).toBeVisible();
  const { body } = await campus.request(await createUser(campus), 'GET', '/sessions');
  expect(body.items).toMatchObject([
    { date: '2027-01-11', startTime: '10:00', endTime: '11:40', area: { name: 'Library' } },
  ]);
});

test('cancelling a session marks it as cancelled', async ({ campus, phone }) => {
  const session = await createSession(campus);
  await phone.launchApp(await createAdministrator(campus), `/admin/sessions/${session.id}`);

  await phone.pressButton('Edit session');
  await phone.pressButton('Cancel session');
  await phone.answerDialog('Cancel session');

  await expect(phone.getText('Cancelled')).toBeVisible();
});

test('cancelling an edited session does not ask about discarding', async ({ campus, phone }) => {
  const session = await createSession(campus);
  await phone.launchApp(await createAdministrator(campus), `/admin/sessions/${session.id}`);
  await phone.pressButton('Edit session');
  await phone.pickDateTime('End', '11:00');

  await phone.pressButton('Cancel session');
  await phone.answerDialog('Cancel session');

  await expect(phone.getText('Cancelled')).toBeVisible();
  await expect(phone.page.getByRole('alertdialog')).toBeHidden();
});

test('rejecting a check-in stores the reason', async ({ campus, phone }) => {
  const session = await createSession(campus);
  const student = await createUser(campus, { fullName: 'Budi Santoso' });
  await createCheckIn(campus, student, session);
  await phone.launchApp(await createAdministrator(campus), `/admin/sessions/${session.id}`);

  await phone.pressRow('Budi Santoso');
  await phone.pressButton('Reject');
  await phone.fillField('Reason', 'Not in the room');
  await phone.pressButton('Reject check-in');

  await expect(phone.getText('Rejected')).toBeVisible();
  expect((await campus.request(student, 'GET', '/checkins?mine')).body.items).toMatchObject([
    { rejectReason: 'Not in the room' },
  ]);
});

test('a user found by search can be made an administrator', async ({ campus, phone }) => {
  const user = await createUser(campus, { fullName: 'Budi Santoso' });
  await phone.launchApp(await createAdministrator(campus, { fullName: 'Ratna' }), '/admin/users');
  await expect(phone.getText('Ratna')).toBeVisible();
  await phone.fillField('Name, number or e-mail', 'budi');
  await expect(phone.getText('Ratna')).toBeHidden();

  await phone.pressRow('Budi Santoso');
  await phone.pressButton('Make administrator');
  await phone.answerDialog('Make administrator');

  await expect(phone.getText('Budi Santoso is now an administrator')).toBeVisible();
  expect((await campus.request(user, 'GET', '/me')).body.isAdmin).toBe(true);
});
