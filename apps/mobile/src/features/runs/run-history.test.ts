import { DAY_MS } from '@campus/domain';
import { expect } from 'vitest';
import { buildLine, START_MS } from '../../../../../packages/domain/test/run-factories';
import { test as campusTest } from '../../../../server/test/attendance-fixture';
import { saveRun } from '../../../test/run-driver';
import { loseResponse, startTestPhone } from '../../../test/test-phone';
import { listPersonalBests } from './personal-bests';
import { findRunDetail } from './run-detail';
import { RUN } from './run-record-kinds';
import { listRuns } from './run-repository';
import { listWeeklyTotals } from './weekly-totals';

const test = campusTest.extend({
  phone: async ({ campus, student }, provide) => provide(await startTestPhone(campus, student)),
});

test('a new phone restores a run with its segments', async ({ campus, student, phone }) => {
  const segments = [buildLine(0, 600), buildLine(800, 1400, { startSeconds: 300 })];
  const runId = await saveRun(phone.scope, { segments });
  await phone.scope.sync.uploadNow();

  const { scope } = await startTestPhone(campus, student);

  expect(await listRuns(scope.database)).toMatchObject([{ id: runId, distanceM: 1200 }]);
  expect(await findRunDetail(scope.database, runId)).toMatchObject({ drawnSegments: segments });
});

test('a run deleted on one phone leaves the history of another', async ({ campus, student, phone }) => {
  const runId = await saveRun(phone.scope);
  await phone.scope.sync.uploadNow();
  const otherPhone = await startTestPhone(campus, student);

  await otherPhone.scope.records.deleteRecord(RUN, runId);
  await otherPhone.scope.sync.uploadNow();
  await phone.scope.sync.synchronize();

  expect(await listRuns(phone.scope.database)).toEqual([]);
});

test('a run whose response is lost still waits to upload', async ({ phone }) => {
  phone.interceptRequest = loseResponse;
  await saveRun(phone.scope);

  await phone.scope.sync.uploadNow();

  expect(await listRuns(phone.scope.database)).toMatchObject([
    { outboxEntryId: expect.any(Number), errorCode: null },
  ]);
});

test('a 25-hour run stays on the phone with the reason for its refusal', async ({ phone: { scope } }) => {
  const runId = await saveRun(scope, { movingSeconds: 90_000 });

  await scope.sync.uploadNow();

  expect(await findRunDetail(scope.database, runId)).toMatchObject({ uploadErrorCode: 'run_too_long' });
});

test('the second page continues after the first, newest first', async ({ phone: { scope } }) => {
  const runIds = [];
  for (let daysAgo = 0; daysAgo < 15; daysAgo++) {
    runIds.push(await saveRun(scope, { startedAt: new Date(START_MS - daysAgo * DAY_MS).toISOString() }));
  }

  const firstPage = await listRuns(scope.database);
  const secondPage = await listRuns(scope.database, firstPage.at(-1));

  expect([...firstPage, ...secondPage].map(({ id }) => id)).toEqual(runIds);
});

test('a week starts on Monday at local midnight', async ({ phone: { scope } }) => {
  await saveRun(scope, { startedAt: new Date('2027-01-10T23:59').toISOString(), distanceM: 1000 });
  await saveRun(scope, { startedAt: new Date('2027-01-11T00:00').toISOString(), distanceM: 2000 });
  await saveRun(scope, { startedAt: new Date('2027-01-13T06:00').toISOString(), distanceM: 3000 });

  const weeks = await listWeeklyTotals(scope.database, '2027-01-13');

  expect(weeks.slice(-3)).toMatchObject([
    { startDate: '2026-12-28', distanceM: 0, runCount: 0 },
    { startDate: '2027-01-04', distanceM: 1000, runCount: 1 },
    { startDate: '2027-01-11', distanceM: 5000, runCount: 2 },
  ]);
});

test('each personal best belongs to the run that set it', async ({ phone: { scope } }) => {
  const longRunId = await saveRun(scope, { segments: [buildLine(0, 6000, { stepM: 5 })] });
  const fastRunId = await saveRun(scope, { segments: [buildLine(0, 1200, { stepM: 8 })] });

  expect(await listPersonalBests(scope.database, fastRunId)).toMatchObject([
    { metric: 'fastestOneKmSeconds', bestRunId: fastRunId, bestValue: expect.closeTo(250) },
    {
      metric: 'fastestFiveKmSeconds',
      bestRunId: longRunId,
      bestValue: expect.closeTo(2000),
      comparedValue: null,
    },
    { metric: 'distanceM', bestRunId: longRunId, bestValue: 6000, comparedValue: 1200 },
  ]);
});

test('deleting a run passes its personal best to the next best run', async ({ phone: { scope } }) => {
  const shorterRunId = await saveRun(scope, { distanceM: 400 });
  const longerRunId = await saveRun(scope, { distanceM: 800 });

  await scope.records.deleteRecord(RUN, longerRunId);

  expect(await listPersonalBests(scope.database, shorterRunId)).toMatchObject([{ bestValue: 400 }]);
});
