import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { connectDatabase } from '../../src/database/connect-database.ts';
import { readStoredCheckIns, runCheckInBurst } from '../production/check-in-burst.ts';
import { createDeployment } from '../production/deployment.ts';
import { signUp, waitForRecipients } from '../production/sign-up.ts';
import { waitForLogEntry } from '../production/wait-until.ts';
import { startTestCampus } from '../test-campus.ts';
import { createTestDatabase, setDatabaseAvailability } from '../test-database.ts';
import { startDatabaseProxy } from './database-proxy.ts';

const QUERY_TIMEOUT_MS = 3000;

async function connectThroughProxy() {
  const testDatabase = await createTestDatabase();
  onTestFinished(testDatabase.drop);
  const proxy = await startDatabaseProxy(testDatabase.url);
  return { proxy, database: await connectDatabase(proxy.url, QUERY_TIMEOUT_MS) };
}

test('returns 503 while the connections are cut, and stores every retried check-in', async () => {
  const deployment = await createDeployment();
  await deployment.startInstance();
  const outage = {
    begin: () => setDatabaseAvailability(deployment.databaseName, false),
    end: () => setDatabaseAvailability(deployment.databaseName, true),
  };

  const burst = await runCheckInBurst(deployment, { studentCount: 60, faults: { 10: outage } });

  expect(burst.failureStatuses).toEqual([503]);
  expect(await readStoredCheckIns(deployment)).toEqual(burst.acknowledgedCheckIns);
});

test('resumes background jobs after the connections return', async () => {
  const deployment = await createDeployment();
  const instance = await deployment.startInstance();
  await setDatabaseAvailability(deployment.databaseName, false);
  await waitForLogEntry(instance, 'job queue failed');
  await setDatabaseAvailability(deployment.databaseName, true);

  await signUp(instance, 'siti@campus.example');

  expect(await waitForRecipients(deployment)).toEqual(['siti@campus.example']);
});

test('returns 503 when the database stops answering, and stores every retried check-in', async () => {
  const { proxy, database } = await connectThroughProxy();
  const campus = await startTestCampus({ contextOverrides: { database } });
  onTestFinished(campus.stop);

  const burst = await runCheckInBurst(campus, {
    studentCount: 40,
    faults: { 10: { begin: proxy.dropTraffic } },
  });

  expect(burst.failureStatuses).toEqual([503]);
  expect(await readStoredCheckIns(campus)).toEqual(burst.acknowledgedCheckIns);
});

test('does not reuse the connection of a transaction that timed out', async () => {
  const { proxy, database } = await connectThroughProxy();
  onTestFinished(() => database.destroy());

  const transactionPromise = database.transaction().execute((transaction) => {
    proxy.dropTraffic();
    return sql`select 1`.execute(transaction);
  });

  await expect(transactionPromise).rejects.toMatchObject({ code: 'service_unavailable' });
  expect((await sql`select 2 as value`.execute(database)).rows).toEqual([{ value: 2 }]);
});
