import { countRoutePoints, getMovingSeconds, getRunSegments } from '@campus/domain';
import { expect, onTestFinished, test } from 'vitest';
import { buildLine } from '../../../../../packages/domain/test/run-factories';
import { createTestDevice } from '../../../test/create-test-device';
import { createFakeApi } from '../../../test/fakes/fake-api';
import { deliverPoints, freezeClock } from '../../../test/run-driver';
import { createAppRuntime } from '../../runtime/app-runtime';
import { findRecord } from '../../sync/record-repository';
import { RUN } from '../runs/run-record-kinds';
import { findActiveRun, hasActiveRun, listKeptPoints } from './active-run-repository';
import { extendLiveRoute } from './live-route';
import { getRunRecorder } from './run-task';

const API_URL = 'https://api.campus.example';
const NOTIFICATION = { title: 'Recording your run', body: 'Tap to open' };

/** Starts a process of the app for a guest, with no screen. A second call with the same device simulates a kill. */
async function launchApp(device) {
  const runtime = createAppRuntime(device, API_URL);
  await runtime.ensureStarted();
  if (!runtime.accounts.store.getState().scope) await runtime.accounts.continueAsGuest();
  const { scope } = runtime.accounts.store.getState();
  onTestFinished(() => device.backgroundTracking.stopTracking());
  return { device, runtime, database: scope.database, recorder: getRunRecorder(runtime, scope) };
}

async function startRun(deviceOptions = {}) {
  const app = await launchApp(createTestDevice({ conditions: { replaySpeed: 0 }, ...deviceOptions }));
  freezeClock(app.device, 0);
  await app.recorder.startRecording(NOTIFICATION);
  return app;
}

async function finishRun({ recorder, database }) {
  await recorder.pauseRun();
  return findRecord(database, RUN, await recorder.finishRun());
}

test('the background task records a run with no screen mounted', async () => {
  const app = await startRun();

  for (const point of buildLine(0, 600)) await deliverPoints(app.device, [point]);

  expect(await finishRun(app)).toMatchObject({ distanceM: expect.closeTo(600, 0), movingSeconds: 200 });
});

test('a pause adds neither distance nor time, and divides the route', async () => {
  const app = await startRun();
  await deliverPoints(app.device, buildLine(0, 60));
  await app.recorder.pauseRun();
  await deliverPoints(app.device, buildLine(66, 258, { startSeconds: 22 }));
  freezeClock(app.device, 100);

  await app.recorder.startRecording(NOTIFICATION);
  await deliverPoints(app.device, buildLine(260, 320, { startSeconds: 100 }));

  const run = await finishRun(app);
  expect(run).toMatchObject({ distanceM: expect.closeTo(120, 0), movingSeconds: 40 });
  expect(getRunSegments(run)).toHaveLength(2);
});

test('100 s without a fix count towards distance and time', async () => {
  const app = await startRun();
  await deliverPoints(app.device, buildLine(0, 60));

  await deliverPoints(app.device, buildLine(360, 420, { startSeconds: 120 }));

  expect(await finishRun(app)).toMatchObject({ distanceM: expect.closeTo(420, 0), movingSeconds: 140 });
});

test('a run killed at 2,000 m and 600 s keeps both an hour later', async () => {
  const { device } = await startRun();
  await deliverPoints(device, buildLine(0, 2000, { stepM: 10, stepSeconds: 3 }));
  freezeClock(device, 4200);

  const app = await launchApp(device);
  await app.recorder.recoverRun();

  expect(await finishRun(app)).toMatchObject({ distanceM: expect.closeTo(2000, 0), movingSeconds: 600 });
});

test('a run continues when the system restarts the task after 10 s', async () => {
  const { device } = await startRun();
  await deliverPoints(device, buildLine(0, 60));
  const { database, recorder } = await launchApp(device);

  await deliverPoints(device, buildLine(90, 150, { startSeconds: 30 }));
  await recorder.recoverRun();

  expect(await findActiveRun(database)).toMatchObject({
    status: 'recording',
    distanceM: expect.closeTo(150, 0),
  });
});

test('a run is interrupted when the system restarts the task after an hour', async () => {
  const { device, database } = await startRun();
  await deliverPoints(device, buildLine(0, 60));
  createAppRuntime(device, API_URL);

  await deliverPoints(device, buildLine(3000, 3060, { startSeconds: 3600 }));

  const run = await findActiveRun(database);
  expect(run).toMatchObject({ status: 'interrupted', distanceM: expect.closeTo(60, 0) });
  expect(getMovingSeconds(run)).toBe(20);
});

test('no run starts when the system refuses the location service', async () => {
  const { database, recorder } = await launchApp(
    createTestDevice({ conditions: { isTrackingRefused: true } }),
  );

  await expect(recorder.startRecording(NOTIFICATION)).rejects.toThrow('location service cannot start');

  expect(await hasActiveRun(database)).toBe(false);
});

test('a launch stops tracking that has no run', async () => {
  const { device, recorder } = await launchApp(createTestDevice());
  await device.backgroundTracking.startTracking(NOTIFICATION);

  await recorder.recoverRun();

  expect(device.hardware.trackingNotification).toBeNull();
});

test('the task stops tracking when nobody is signed in', async () => {
  const device = createTestDevice();
  createAppRuntime(device, API_URL);
  await device.backgroundTracking.startTracking(NOTIFICATION);

  await deliverPoints(device, buildLine(0, 6));

  expect(device.hardware.trackingNotification).toBeNull();
});

test('sign-out stops tracking', async () => {
  const { device, runtime } = await startRun();

  await runtime.accounts.signOut();

  expect(device.hardware.trackingNotification).toBeNull();
});

test('a discarded run leaves no points', async () => {
  const { device, database, recorder } = await startRun();
  await deliverPoints(device, buildLine(0, 60));
  await recorder.pauseRun();

  await recorder.discardRun();

  expect(await listKeptPoints(database)).toEqual([]);
});

test('a failed save keeps the active run', async () => {
  const app = await startRun();
  await deliverPoints(app.device, buildLine(0, 60));
  await app.database.schema.dropTable('runSummaries').execute();

  await expect(finishRun(app)).rejects.toThrow('no such table');

  expect(await findActiveRun(app.database)).toMatchObject({ distanceM: expect.closeTo(60, 0) });
});

test('finishing sends run_finished with only the distance', async () => {
  const api = createFakeApi({ 'POST /analytics/events': null });
  const app = await startRun({ fetch: api.fetch });
  await deliverPoints(app.device, buildLine(0, 60));

  await finishRun(app);

  expect(api.getRequestBodies('POST /analytics/events')).toEqual([{ name: 'run_finished', distanceM: 60 }]);
});

test('extending the live route equals reading it anew', async () => {
  const { device, database } = await startRun();
  await deliverPoints(device, buildLine(0, 60));
  const earlierRoute = await extendLiveRoute(database);
  await deliverPoints(device, buildLine(66, 120, { startSeconds: 22 }));

  expect(await extendLiveRoute(database, earlierRoute)).toEqual(await extendLiveRoute(database));
});

test('the live route of a straight four-hour run has two points', async () => {
  const { device, database } = await startRun();
  await deliverPoints(device, buildLine(0, 43_200));

  const { segments } = await extendLiveRoute(database);

  expect(countRoutePoints(segments)).toBe(2);
});
