import campusLoopTrack from '../../../mobile/test/fakes/campus-loop-track.json' with { type: 'json' };
import { createUser } from '../../../server/test/factories/user-factories.ts';
import { expect, test } from '../support/fixtures.ts';

const ONE_KILOMETER_PATTERN = /^Distance: (0\.9[7-9]|1\.0[0-3]) km$/;

const listServerRecords = async (campus, user) =>
  (await campus.request(user, 'GET', '/sync/records')).body.items;

async function recordCampusLoop(phone) {
  await phone.openTab('Run');
  await phone.setConditions({ replaySpeed: 120 });
  await phone.pressButton('Start run');
  await phone.pressButton('Start');
  await expect.poll(() => phone.readHardware('replayedPointCount')).toBe(campusLoopTrack.points.length);
}

async function saveRun(phone) {
  await phone.pressButton('Pause');
  await phone.pressButton('Finish');
  await phone.pressButton('Save run');
  await phone.getText('Run saved').waitFor();
}

test('acceptance check 5: with location refused, Start run shows the settings prompt', async ({
  campus,
  phone,
}) => {
  await phone.launchApp(await createUser(campus), '/run', { locationAccess: 'denied' });

  await phone.pressButton('Start run');
  await phone.pressButton('Open settings');

  expect(await phone.readHardware('openedSettingsCount')).toBe(1);
});

test('acceptance check 8: a GPS file along 1.00 km is saved as 0.97–1.03 km, and deleting the run removes it', async ({
  campus,
  phone,
}) => {
  const student = await createUser(campus);
  await phone.launchApp(student);
  await recordCampusLoop(phone);

  await saveRun(phone);
  await expect(phone.page.getByLabel(ONE_KILOMETER_PATTERN)).toBeVisible();
  await expect.poll(() => listServerRecords(campus, student)).toMatchObject([{ kind: 'run' }]);

  await phone.pressButton('Delete run');
  await phone.answerDialog('Delete run');
  await expect(phone.getText('No runs yet')).toBeVisible();
  await expect.poll(() => listServerRecords(campus, student)).toMatchObject([{ kind: 'run', data: null }]);
});

test('after the app is killed, the next launch explains the interruption and offers Resume and Finish', async ({
  campus,
  phone,
}) => {
  await phone.launchApp(await createUser(campus));
  await recordCampusLoop(phone);
  await phone.page.getByLabel(ONE_KILOMETER_PATTERN).waitFor();

  await phone.restartApp();

  await expect(phone.getText(/^Recording stopped on 11 Jan, .* when the app was closed/)).toBeVisible();
  await expect(phone.page.getByLabel(ONE_KILOMETER_PATTERN)).toBeVisible();
  await expect(phone.getControl('Resume')).toBeVisible();
  await expect(phone.getControl('Finish')).toBeVisible();
});

test('a guest’s run is in the history after a restart', async ({ phone }) => {
  await phone.launchApp(null, '/', { isOnline: false });
  await phone.fillField('E-mail', 'siti@campus.example');
  await phone.fillField('Password', 'password');
  await phone.pressButton('Sign in');
  await phone.pressButton('Continue without an account');
  await recordCampusLoop(phone);
  await saveRun(phone);

  await phone.restartApp('/run');
  await phone.pressRow('Mon, 11 Jan');

  await expect(phone.page.getByLabel(ONE_KILOMETER_PATTERN)).toBeVisible();
});
