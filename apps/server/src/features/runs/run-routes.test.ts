import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { buildLine, buildPoint, buildRun } from '../../../../../packages/domain/test/run-factories.ts';
import { test } from '../../../test/attendance-fixture.ts';

const uploadRun = (campus, user, run, id = randomUUID()) =>
  campus.request(user, 'POST', '/runs', { id, status: 'finished', ...run });
const listRecords = async (campus, user) => (await campus.request(user, 'GET', '/sync/records')).body.items;

test('stores a run as a personal record', async ({ campus, student }) => {
  const run = buildRun();

  const { body } = await uploadRun(campus, student, run);

  expect(await listRecords(campus, student)).toMatchObject([{ kind: 'run', id: body.id, data: run }]);
});

test('treats a run without segmentStartIndices as one segment', async ({ campus, student }) => {
  await uploadRun(campus, student, buildRun({ segmentStartIndices: undefined }));

  expect(await listRecords(campus, student)).toMatchObject([{ data: { segmentStartIndices: [0] } }]);
});

test('a second upload of an id changes nothing', async ({ campus, student }) => {
  const { body } = await uploadRun(campus, student, buildRun({ distanceM: 60 }));

  await uploadRun(campus, student, buildRun({ distanceM: 999 }), body.id);

  expect(await listRecords(campus, student)).toMatchObject([{ data: { distanceM: 60 } }]);
});

test('admits a 24-hour run with one point a second', async ({ campus, student }) => {
  const points = buildLine(0, 259_200, { stepM: 3, stepSeconds: 1 });

  const { status } = await uploadRun(campus, student, buildRun({ points, movingSeconds: 86_400 }));

  expect(status).toBe(201);
});

test.for([
  ['movingSeconds must be at most 86400, received 86401', { movingSeconds: 86_401 }],
  [
    'points.length must be at most 100000, received 100001',
    { points: Array(100_001).fill(buildPoint(0, 0)) },
  ],
])('returns 422 with "%s"', async ([message, overrides], { campus, student }) => {
  const response = await uploadRun(campus, student, buildRun(overrides));

  expect(response).toMatchObject({ status: 422, body: { code: 'run_too_long', message } });
});

test.for([
  { status: 'recording' },
  { distanceM: -1 },
  { endedAt: '2020-01-01T00:00:00Z' },
  { points: [{ lat: 91, lng: 0, t: 0, acc: 5 }] },
  { segmentStartIndices: [1] },
  { segmentStartIndices: [0, 5, 3] },
  { segmentStartIndices: [0, 500] },
])('returns 400 for %j', async (overrides, { campus, student }) => {
  const { status } = await uploadRun(campus, student, buildRun(overrides));

  expect(status).toBe(400);
});

test('returns 401 without a token', async ({ campus }) => {
  const { status } = await uploadRun(campus, null, buildRun());

  expect(status).toBe(401);
});
