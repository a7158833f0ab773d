import { readFile } from 'node:fs/promises';
import { createPortraitJpeg } from '../../../server/dev/demo/demo-check-ins.ts';
import { seedDemoRuns } from '../../../server/dev/demo/demo-runs.ts';
import { createCheckIn, createSession } from '../../../server/test/factories/attendance-factories.ts';
import {
  createAdministrator,
  createUser,
  TEST_PASSWORD,
} from '../../../server/test/factories/user-factories.ts';
import { receiveCode } from '../../../server/test/receive-code.ts';
import { expect, test } from '../support/fixtures.ts';

async function signIn(phone, { email }) {
  await phone.fillField('E-mail', email);
  await phone.fillField('Password', TEST_PASSWORD);
  await phone.pressButton('Sign in');
}

test('acceptance check 11: after deletion, sign-in fails and the administrator no longer sees the check-ins', async ({
  campus,
  phone,
}) => {
  const [student, session] = [await createUser(campus), await createSession(campus)];
  await createCheckIn(campus, student, session);
  await seedDemoRuns(campus.context, student.id);
  await phone.launchApp(student, '/profile');

  await phone.pressButton('Delete account');
  await phone.answerDialog('Delete account');

  await signIn(phone, student);
  await expect(phone.getText('The e-mail or password is incorrect.')).toBeVisible();
  await signIn(phone, await createAdministrator(campus));
  await phone.pressButton('Admin');
  await phone.pressRow('Engineering Hall');
  await expect(phone.getText('Photos appear here as students check in.')).toBeVisible();
});

test('an edited profile and photo appear on the student card', async ({ campus, page, phone }) => {
  await phone.launchApp(await createUser(campus, { fullName: 'Siti' }), '/profile');
  await phone.pressButton('Edit profile');
  const fileChooser = page.waitForEvent('filechooser');

  await phone.pressButton('Choose a photo');
  await (
    await fileChooser
  ).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer: await createPortraitJpeg(0) });
  await expect(phone.getControl('Remove')).toBeVisible();
  await phone.fillField('Study programme', 'Electronics');
  await phone.pressButton('Save');

  await expect(phone.getText('Electronics')).toBeVisible();
  await expect(phone.getControl('Siti', 'img')).toBeVisible();
});

test('entering the mailed code removes the verification prompt', async ({ campus, phone }) => {
  await phone.launchApp(await createUser(campus, { isEmailVerified: false }));
  await phone.pressButton('Enter code');
  await phone.pressButton('Send a new code');
  await expect(phone.getText('A code is on its way')).toBeVisible();

  await phone.fillField('Code', await receiveCode(campus));
  await phone.pressButton('Verify');

  await expect(phone.getText('No check-ins yet')).toBeVisible();
  await expect(phone.getControl('Enter code')).toBeHidden();
});

test('a password reset signs the user in', async ({ campus, phone }) => {
  await createUser(campus, { email: 'siti@campus.example' });
  await phone.launchApp(null);
  await phone.fillField('E-mail', 'siti@campus.example');
  await phone.pressButton('Forgot password?');
  await phone.pressButton('Send code');

  await phone.fillField('New password', 'new-password');
  await phone.fillField('Code', await receiveCode(campus));
  await phone.pressButton('Set password and sign in');

  await expect(phone.getText('No check-ins yet')).toBeVisible();
});

test('Download my data shares one file with the user’s records', async ({ campus, page, phone }) => {
  const student = await createUser(campus);
  const { id } = await createCheckIn(campus, student, await createSession(campus));
  await phone.launchApp(student, '/profile');
  const download = page.waitForEvent('download');

  await phone.pressButton('Download my data');

  expect(JSON.parse(await readFile(await (await download).path(), 'utf8'))).toMatchObject({
    profile: { email: student.email },
    checkIns: [{ id }],
  });
});

test('a guest can sign in once the server is reachable again', async ({ campus, phone }) => {
  const student = await createUser(campus, { fullName: 'Budi Santoso' });
  await phone.launchApp(null, '/', { isOnline: false });
  await signIn(phone, student);
  await phone.pressButton('Continue without an account');
  await expect(phone.getControl('Worship', 'heading')).toBeVisible();
  await phone.setConditions({ isOnline: true });

  await phone.openTab('Profile');
  await phone.pressButton('Sign in');
  await signIn(phone, student);

  await phone.openTab('Profile');
  await expect(phone.getText('Budi Santoso')).toBeVisible();
});
