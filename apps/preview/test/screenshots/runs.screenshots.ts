import { seedDemoRuns } from '../../../server/dev/demo/demo-runs.ts';
import { createUser } from '../../../server/test/factories/user-factories.ts';
import { test } from '../support/fixtures.ts';

const waitForReplay = (page, pointCount) =>
  page.waitForFunction((count) => window.preview.hardware.replayedPointCount >= count, pointCount);

test('runs: history and detail', async ({ campus, phone, captureScreen }) => {
  const { t } = phone;
  campus.clock.setTime('2027-01-15T08:10:00+07:00');
  const student = await createUser(campus);
  await seedDemoRuns(campus.context, student.id);
  await phone.launchApp(student, '/run');

  await captureScreen('run-history', t('runs:runCount', { count: 2 }));
  await phone.pressRow('06:15');
  await captureScreen('run-detail', t('runs:splits.title'));
  await phone.getControl(t('runs:delete.action')).scrollIntoViewIfNeeded();
  await captureScreen('run-detail-records', t('runs:personalBests.title'));
  await phone.pressButton(t('runs:map.open'));
  await captureScreen('run-map', t('runs:name.morning'));
});

test('runs: before the start', async ({ campus, phone, captureScreen }) => {
  const { t } = phone;
  await phone.launchApp(await createUser(campus), '/run', { locationAccess: 'denied', accuracyM: 60 });

  await captureScreen('run-empty', t('runs:noRuns.title'));
  await phone.pressButton(t('runs:startRun'));
  await captureScreen('run-location-denied', t('locationRestriction.denied.title'));
  await phone.setConditions({ locationAccess: 'granted' });
  await phone.returnToForeground();
  await captureScreen('run-gps-weak', t('runRecording:gps.weak'));
  await phone.setConditions({ accuracyM: 8, isTrackingRefused: true });
  await captureScreen('run-gps-ready', t('runRecording:gps.ready'));
  await phone.pressButton(t('runRecording:start'));
  await captureScreen('run-start-failed', t('runRecording:notice.startFailed'));
});

test('runs: no fix yet', async ({ campus, page, phone, captureScreen }) => {
  await phone.launchApp(await createUser(campus), '/run');
  await page.evaluate(() => {
    window.preview.runtime.device.location.watchFixes = () => new Promise(() => {});
  });

  await phone.pressButton(phone.t('runs:startRun'));
  await captureScreen('run-gps-searching', phone.t('runRecording:gps.searching'));
});

test('runs: recording', async ({ campus, page, phone, captureScreen }) => {
  const { t } = phone;
  await phone.launchApp(await createUser(campus), '/run/record', { replaySpeed: 90 });
  await phone.pressButton(t('runRecording:start'));
  await waitForReplay(page, 270);
  await phone.setConditions({ replaySpeed: 1 });

  await captureScreen('run-recording', t('runRecording:gps.tracking'));
  await phone.setConditions({ replaySpeed: 0, isOnline: false });
  await phone.setTime('2027-01-11T08:16:00+07:00');
  await captureScreen('run-signal-lost', t('runRecording:gps.lost'));
  await phone.pressButton(t('back'));
  await phone.openTab(t('tabs.run'));
  await captureScreen('run-tab-recording', t('runs:noRuns.title'));
  await phone.openTab(t('tabs.profile'));
  await captureScreen('run-banner', t('runRecording:status.recording'));
  await phone.setConditions({ isOnline: true });
  await phone.restartApp();
  await captureScreen('run-interrupted', t('runRecording:resume'));
  await phone.pressButton(t('runRecording:resume'));
  await phone.pressButton(t('runRecording:pause'));
  await captureScreen('run-paused', t('runRecording:resume'));
  await phone.pressButton(t('runRecording:finish'));
  await captureScreen('run-finish', t('runRecording:finishSheet.title'));
  await phone.pressButton(t('runRecording:finishSheet.cancel'));
  await phone.setConditions({ locationAccess: 'disabled', isOnline: false });
  await phone.pressButton(t('runRecording:resume'));
  await captureScreen('run-paused-location-off', t('locationRestriction.disabled.title'));
  await phone.pressButton(t('runRecording:finish'));
  await phone.pressButton(t('runRecording:finishSheet.save'));
  await captureScreen('run-saved', t('runs:splits.title'));
  await phone.restartApp('/run');
  await captureScreen('run-waiting', t('runs:upload.waiting'));
});

test('runs: no distance in 25 hours', async ({ campus, phone, captureScreen }) => {
  const { t } = phone;
  await phone.launchApp(await createUser(campus), '/run/record', { replaySpeed: 0 });
  await phone.pressButton(t('runRecording:start'));
  await phone.getControl(t('runRecording:pause')).waitFor();
  await phone.setTime('2027-01-12T09:15:00+07:00');
  await phone.pressButton(t('runRecording:pause'));
  await phone.pressButton(t('runRecording:finish'));

  await captureScreen('run-finish-short', t('runRecording:finishSheet.shortTitle'));
  await phone.pressButton(t('runRecording:finishSheet.save'));
  await phone.getText(t('runRecording:finishSheet.saved')).waitFor();
  await phone.page.reload();
  await captureScreen('run-detail-refused', t('errors:run_too_long'));
});
