import { offsetCoordinates } from '@campus/domain';
import {
  createArea,
  createCheckIn,
  createSession,
} from '../../../server/test/factories/attendance-factories.ts';
import { createAdministrator, createUser } from '../../../server/test/factories/user-factories.ts';
import { test } from '../support/fixtures.ts';

async function createPastCheckIn(campus, student, date, areaName) {
  const session = await createSession(campus, { date, area: await createArea(campus, { name: areaName }) });
  campus.clock.setTime(`${date}T08:04:00+07:00`);
  return createCheckIn(campus, student, session);
}

test('attendance: sessions and history', async ({ campus, phone, captureScreen }) => {
  const { t } = phone;
  const student = await createUser(campus);
  const { id } = await createPastCheckIn(campus, student, '2027-01-08', 'Automotive Workshop');
  await createPastCheckIn(campus, student, '2027-01-10', 'Main Hall');
  await campus.request(await createAdministrator(campus), 'POST', `/admin/checkins/${id}/reject`, {
    reason: 'Your face is not visible in the photo.',
  });
  await createSession(campus);
  await createSession(campus, {
    area: await createArea(campus, { name: 'Electronics Lab' }),
    startTime: '13:00',
    endTime: '14:40',
  });
  campus.clock.setTime('2027-01-11T08:36:00+07:00');
  await phone.launchApp(student);

  await captureScreen('attendance', t('attendance:status.rejected'));
  await phone.pressRow(t('attendance:status.rejected'));
  await captureScreen('attendance-detail-rejected', t('attendance:detail.accuracy'));
});

test('attendance: loading, error and empty', async ({ campus, page, phone, captureScreen }) => {
  const { t } = phone;
  const heldRequest = Promise.withResolvers();
  await page.route(`${campus.url}/sessions`, heldRequest.resolve, { times: 1 });
  await phone.launchApp(await createUser(campus));

  await captureScreen('attendance-loading', t('attendance:title'));
  await (await heldRequest.promise).abort();
  await captureScreen('attendance-error', t('loadFailed'));
  await phone.pressButton(t('retry'));
  await captureScreen('attendance-empty', t('attendance:noHistory.title'));
});

test('check-in: location states', async ({ campus, page, phone, captureScreen }) => {
  const { t } = phone;
  const session = await createSession(campus);
  await page.clock.install();
  await phone.launchApp(await createUser(campus));
  const states = [
    ['denied', { locationAccess: 'denied' }, t('locationRestriction.denied.title')],
    ['approximate', { locationAccess: 'approximate' }, t('locationRestriction.approximate.title')],
    ['disabled', { locationAccess: 'disabled' }, t('locationRestriction.disabled.title')],
    [
      'outside',
      { locationAccess: 'granted', position: offsetCoordinates(session.area, 300, 60) },
      t('checkIn:outside.title'),
    ],
    ['mocked', { isLocationMocked: true }, t('checkIn:mocked.title')],
  ];

  for (const [name, conditions, title] of states) {
    await phone.setConditions(conditions);
    await phone.pressButton(t('attendance:checkIn'));
    await captureScreen(`check-in-location-${name}`, title);
    await phone.pressButton(t('back'));
  }
  await phone.setConditions({ isLocationMocked: false, accuracyM: 120 });
  await phone.pressButton(t('attendance:checkIn'));
  await captureScreen('check-in-locating', t('checkIn:locating.title'));
  await page.clock.fastForward(20_000);
  await captureScreen('check-in-location-inaccurate', t('checkIn:inaccurate.title'));
  await phone.setTime('2027-01-11T09:41:00+07:00');
  await captureScreen('check-in-closed', t('checkIn:closed.title'));
});

test('check-in: camera states', async ({ campus, phone, captureScreen }) => {
  const { t } = phone;
  const session = await createSession(campus);
  await phone.launchApp(await createUser(campus), `/check-in/${session.id}`, { cameraStatus: 'open' });

  await captureScreen('check-in-inside', t('checkIn:inside.message'));
  await phone.page.waitForFunction(() => window.preview.hardware.cameraLaunchCount === 1);
  await phone.restartApp();
  await captureScreen('attendance-interrupted', t('attendance:interrupted.title'));
  await phone.setConditions({ cameraStatus: 'cancelled' });
  await phone.pressButton(t('attendance:interrupted.action'));
  await captureScreen('check-in-camera-cancelled', t('checkIn:cameraCancelled.title'));
  await phone.setConditions({ cameraStatus: 'unavailable' });
  await phone.pressButton(t('checkIn:openCamera'));
  await captureScreen('check-in-camera-unavailable', t('checkIn:cameraUnavailable.title'));
  await phone.setConditions({ cameraStatus: 'denied' });
  await phone.pressButton(t('checkIn:openCamera'));
  await captureScreen('check-in-camera-denied', t('checkIn:cameraDenied.title'));
});

test('check-in: upload states', async ({ campus, page, phone, captureScreen }) => {
  const { t } = phone;
  const session = await createSession(campus);
  const heldRequest = Promise.withResolvers();
  await page.route(`${campus.url}/checkins`, heldRequest.resolve, { times: 1 });
  await phone.launchApp(await createUser(campus), `/check-in/${session.id}`);

  await captureScreen('check-in-preview', t('checkIn:preview.hint'));
  await phone.pressButton(t('checkIn:preview.submit'));
  await captureScreen('check-in-uploading', t('checkIn:uploading.title'));
  await phone.setConditions({ isOnline: false });
  await (await heldRequest.promise).abort();
  await captureScreen('check-in-waiting', t('checkIn:waiting.toast'));
  await phone.restartApp();
  await captureScreen('attendance-offline', t('attendance:status.pending_upload'));
  await phone.pressButton(t('attendance:checkIn'));
  await phone.setConditions({ isOnline: true });
  await captureScreen('check-in-already', t('checkIn:alreadyCheckedIn.title'));
});

test('check-in: refused and accepted', async ({ campus, phone, captureScreen }) => {
  const { t } = phone;
  const [cancelledSession, session] = [await createSession(campus), await createSession(campus)];
  await phone.launchApp(await createUser(campus), `/check-in/${cancelledSession.id}`);
  await phone.getControl(t('checkIn:preview.submit')).waitFor();
  await campus.request(
    await createAdministrator(campus),
    'POST',
    `/admin/sessions/${cancelledSession.id}/cancel`,
  );

  await phone.pressButton(t('checkIn:preview.submit'));
  await captureScreen('check-in-refused', t('attendance:status.refused'));
  await phone.restartApp(`/check-in/${session.id}`);
  await phone.pressButton(t('checkIn:preview.submit'));
  await captureScreen('check-in-accepted', t('checkIn:accepted.title'));
});
