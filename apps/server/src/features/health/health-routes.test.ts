import { expect } from 'vitest';
import { test } from '../../../test/campus-fixture.ts';
import { setDatabaseAvailability } from '../../../test/test-database.ts';

test('returns 503 while the database is down', async ({ campus }) => {
  await setDatabaseAvailability(campus.databaseName, false);

  expect(await campus.request(null, 'GET', '/health')).toMatchObject({
    status: 503,
    body: { code: 'service_unavailable' },
  });
});

test('returns 200 after the database comes back', async ({ campus }) => {
  await setDatabaseAvailability(campus.databaseName, false);
  await setDatabaseAvailability(campus.databaseName, true);

  expect((await campus.request(null, 'GET', '/health')).status).toBe(200);
});
