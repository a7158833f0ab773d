import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../../../test/attendance-fixture.ts';

const REPLICA_ID = randomUUID();

function putTasbihDay(campus, user, { date = '2027-01-11', ...overrides } = {}) {
  const body = { version: 1, replicaId: REPLICA_ID, counts: {}, dailyTarget: 0, ...overrides };
  return campus.request(user, 'PUT', `/tasbih/${date}`, body);
}

async function listStoredCounts(campus, user) {
  const { body } = await campus.request(user, 'GET', '/sync/records');
  return body.items.map((record) => record.data.counts);
}

test('a repeated request does not add its counts again', async ({ campus, student }) => {
  await putTasbihDay(campus, student, { counts: { tahlil: 20 } });

  await putTasbihDay(campus, student, { counts: { tahlil: 20 } });

  expect(await listStoredCounts(campus, student)).toEqual([{ tahlil: 20 }]);
});

test('a newer version can lower a count', async ({ campus, student }) => {
  await putTasbihDay(campus, student, { version: 1, counts: { tahlil: 33 } });

  await putTasbihDay(campus, student, { version: 2, counts: { tahlil: 32 } });

  expect(await listStoredCounts(campus, student)).toEqual([{ tahlil: 32 }]);
});

test('keeps the counts of each replica', async ({ campus, student }) => {
  await putTasbihDay(campus, student, { counts: { tahlil: 20 } });

  await putTasbihDay(campus, student, { replicaId: randomUUID(), counts: { tahlil: 13 } });

  expect(await listStoredCounts(campus, student)).toEqual([{ tahlil: 20 }, { tahlil: 13 }]);
});

test.for([
  { date: '2027-02-30' },
  { counts: { tahlil: -1 } },
  { counts: { tahlil: 1.5 } },
  { counts: { 'Not an id': 1 } },
  { dailyTarget: 100_001 },
])('returns 400 for %o', async (overrides, { campus, student }) => {
  expect((await putTasbihDay(campus, student, overrides)).status).toBe(400);
});

test('returns 401 without a token', async ({ campus }) => {
  expect((await putTasbihDay(campus, null)).status).toBe(401);
});
