import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../../../test/attendance-fixture.ts';

const REPLICA_ID = randomUUID();

function createRecord({ odometerKm = 1000, ...overrides } = {}) {
  return {
    kind: 'odometer_reading',
    id: 'current',
    version: 1,
    replicaId: REPLICA_ID,
    data: { odometerKm, date: '2027-01-11' },
    ...overrides,
  };
}

const uploadRecords = (campus, user, records) => campus.request(user, 'POST', '/sync/records', { records });
const downloadChanges = async (campus, user, cursor = '0') =>
  (await campus.request(user, 'GET', `/sync/records?cursor=${cursor}`)).body;

test('an older version does not overwrite a newer one', async ({ campus, student }) => {
  await uploadRecords(campus, student, [createRecord({ version: 2, odometerKm: 2000 })]);

  await uploadRecords(campus, student, [createRecord({ version: 1, odometerKm: 1000 })]);

  expect((await downloadChanges(campus, student)).items).toEqual([
    createRecord({ version: 2, odometerKm: 2000 }),
  ]);
});

test('the newer of two versions in one upload wins', async ({ campus, student }) => {
  await uploadRecords(campus, student, [createRecord({ version: 2 }), createRecord({ version: 1 })]);

  expect((await downloadChanges(campus, student)).items).toMatchObject([{ version: 2 }]);
});

test('no upload overwrites a tombstone', async ({ campus, student }) => {
  await uploadRecords(campus, student, [createRecord({ version: 1, data: null })]);

  await uploadRecords(campus, student, [createRecord({ version: 2 })]);

  expect((await downloadChanges(campus, student)).items).toMatchObject([{ data: null }]);
});

test('returns only the changes after the cursor', async ({ campus, student }) => {
  await uploadRecords(campus, student, [createRecord({ id: 'first' })]);
  const { endCursor } = await downloadChanges(campus, student);

  await uploadRecords(campus, student, [createRecord({ id: 'second' })]);

  expect((await downloadChanges(campus, student, endCursor)).items).toMatchObject([{ id: 'second' }]);
});

test('pages through 1,100 records from parallel uploads', async ({ campus, student }) => {
  const createBatch = () => Array.from({ length: 100 }, () => createRecord({ id: randomUUID() }));
  await Promise.all(Array.from({ length: 11 }, () => uploadRecords(campus, student, createBatch())));

  const firstPage = await downloadChanges(campus, student);
  const lastPage = await downloadChanges(campus, student, firstPage.nextCursor);

  expect([firstPage.items.length, lastPage.items.length, lastPage.nextCursor]).toEqual([1000, 100, null]);
});

test('an administrator does not receive a student’s records', async ({ campus, student, administrator }) => {
  await uploadRecords(campus, student, [createRecord()]);

  expect((await downloadChanges(campus, administrator)).items).toEqual([]);
});

test.for([{ kind: 'unknown' }, { odometerKm: -1 }])(
  'returns 400 for a record with %o',
  async (overrides, { campus, student }) => {
    expect((await uploadRecords(campus, student, [createRecord(overrides)])).status).toBe(400);
  },
);

async function fillQuota(campus, user) {
  await uploadRecords(campus, user, [createRecord({ id: 'first' }), createRecord({ id: 'second' })]);
  await campus.database.updateTable('personalRecords').set({ byteCount: 1_100_000_000 }).execute();
}

test('returns 413 and stores nothing beyond the user’s quota', async ({ campus, student }) => {
  await fillQuota(campus, student);

  const response = await uploadRecords(campus, student, [createRecord({ id: 'third' })]);

  expect(response.status).toBe(413);
  expect((await downloadChanges(campus, student, '2')).items).toEqual([]);
});

test('a user beyond the quota can delete a record', async ({ campus, student }) => {
  await fillQuota(campus, student);

  const response = await uploadRecords(campus, student, [
    createRecord({ id: 'first', version: 2, data: null }),
  ]);

  expect(response.status).toBe(204);
});
