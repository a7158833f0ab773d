import { createUser, TEST_PASSWORD } from '../../../server/test/factories/user-factories.ts';
import { expect, test } from '../support/fixtures.ts';

test('acceptance check 1: sign-up opens Home with no records', async ({ phone }) => {
  await phone.launchApp(null);
  await phone.pressButton('New here? Create an account');

  await phone.fillField('Full name', 'Siti Nurhaliza');
  await phone.fillField('Student number', '0012345');
  await phone.fillField('E-mail', 'siti@campus.example');
  await phone.fillField('Password', '12345678');
  await phone.pressButton('Create account');

  await expect(phone.getText('No check-ins yet')).toBeVisible();
  await phone.openTab('Run');
  await expect(phone.getText('No runs yet')).toBeVisible();
  await phone.openTab('Worship');
  await expect(phone.page.getByLabel('Today’s total: 0')).toBeVisible();
});

test('a sign-in lasts through a restart', async ({ campus, phone }) => {
  await createUser(campus, { email: 'budi@campus.example', fullName: 'Budi Santoso' });
  await phone.launchApp(null);
  await phone.fillField('E-mail', ' Budi@Campus.example ');
  await phone.fillField('Password', TEST_PASSWORD);
  await phone.pressButton('Sign in');
  await expect(phone.getText('No check-ins yet')).toBeVisible();

  await phone.restartApp('/profile');

  await expect(phone.getText('Budi Santoso')).toBeVisible();
});

test('sign-out returns to sign-in and revokes the tokens', async ({ campus, phone }) => {
  const student = await createUser(campus);
  await phone.launchApp(student, '/profile');

  await phone.pressButton('Sign out');

  await expect(phone.getControl('Sign in')).toBeVisible();
  await expect.poll(async () => (await campus.request(student, 'GET', '/me')).status).toBe(401);
});
