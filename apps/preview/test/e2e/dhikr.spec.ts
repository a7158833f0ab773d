import { seedDemoDhikr } from '../../../server/dev/demo/demo-dhikr.ts';
import { createUser } from '../../../server/test/factories/user-factories.ts';
import { expect, test } from '../support/fixtures.ts';
import { tapTasbih } from '../support/tap-tasbih.ts';

async function readUploadedCounts(campus, user) {
  const { body } = await campus.request(user, 'GET', '/sync/records');
  return body.items.find((record) => record.kind === 'tasbih_day')?.data.counts;
}

test('acceptance check 7: 33 taps reach a target of 33, and Undo makes it 32', async ({ campus, phone }) => {
  await phone.launchApp(await createUser(campus), '/worship');
  await phone.pressButton('Target');
  await phone.pressButton('Set daily target');
  await phone.fillField('Recitations a day', '33');
  await phone.pressButton('Save');
  await phone.getText('Target saved').click();
  await phone.pressButton('Back');
  await phone.pressRow('Subhanallah');

  await tapTasbih(phone, 33);

  await expect(phone.getText('33 / 33')).toBeVisible();
  await expect(phone.getText('100%')).toBeVisible();
  expect(await phone.readHardware('playedHaptics')).toEqual([...Array(32).fill('tap'), 'strong']);

  await phone.pressButton('Undo');

  await expect(phone.getText('32 / 33')).toBeVisible();
});

test('taps made offline are uploaded on reconnection', async ({ campus, phone }) => {
  const student = await createUser(campus);
  await phone.launchApp(student, '/worship/tasbih/tahlil', { isOnline: false });
  await tapTasbih(phone, 21);

  await phone.setConditions({ isOnline: true });

  await expect.poll(() => readUploadedCounts(campus, student)).toEqual({ tahlil: 21 });
});

test('a collection resumes at the same step and count after a restart', async ({ campus, phone }) => {
  const student = await createUser(campus);
  await phone.launchApp(student, '/worship/collections/morning');
  await phone.pressButton('Start reciting');
  await tapTasbih(phone, 3);
  await expect
    .poll(() => readUploadedCounts(campus, student))
    .toEqual({ 'ayat-al-kursi': 1, 'al-ikhlas': 2 });

  await phone.restartApp('/worship/collections/morning');
  await phone.pressButton('Continue reciting');

  await expect(phone.getText('Morning · 2/24')).toBeVisible();
  await expect(phone.getControl('Count')).toHaveText(/^2\s*of 3$/);
});

test('deleting a custom dhikr keeps its counts in today’s total', async ({ campus, phone }) => {
  await phone.launchApp(await createUser(campus), '/worship/dhikr');
  await phone.pressButton('Add your own dhikr');
  await phone.fillField('Name', 'Ya Latif');
  await phone.pressButton('Save');
  await phone.pressRow('Ya Latif');
  await tapTasbih(phone, 17);
  await phone.pressButton('Back');

  await phone.pressButton('Edit Ya Latif');
  await phone.pressButton('Delete dhikr');
  await phone.answerDialog('Delete dhikr');
  await expect(phone.getText('Dhikr deleted')).toBeVisible();
  await phone.restartApp('/worship/target');

  await expect(phone.getText('17')).toBeVisible();
});

test('a new phone shows the account’s streak', async ({ campus, phone }) => {
  const student = await createUser(campus);
  await seedDemoDhikr(campus.context, student.id);

  await phone.launchApp(student, '/worship');

  await expect(phone.getText('4-day streak')).toBeVisible();
});
