import { readdir } from 'node:fs/promises';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createPortraitJpeg } from '../../dev/demo/demo-check-ins.ts';
import { createCheckInForm, submitCheckIn } from '../factories/attendance-factories.ts';
import { createUser } from '../factories/user-factories.ts';
import { createOpenSession, readStoredCheckIns, runCheckInBurst } from '../production/check-in-burst.ts';
import { createDeployment } from '../production/deployment.ts';
import { signUp, waitForRecipients } from '../production/sign-up.ts';
import { createS3Storage } from './s3-storage.ts';

async function startTwoInstances() {
  const deployment = await createDeployment(createS3Storage);
  const instances = await Promise.all([deployment.startInstance(), deployment.startInstance()]);
  return { deployment, instances };
}

test('applies each migration once when both instances start on an empty database', async () => {
  const deployment = await createDeployment(createS3Storage);
  await sql`drop schema public cascade; create schema public`.execute(deployment.database);

  await Promise.all([deployment.startInstance(), deployment.startInstance()]);

  const { rows } = await sql`select name from kysely_migration order by name`.execute(deployment.database);
  const fileNames = await readdir(new URL('../../src/database/migrations', import.meta.url));
  expect(rows.map(({ name }) => `${name}.ts`)).toEqual(fileNames);
});

test('serves a photo that the other instance stored', async () => {
  const { deployment, instances } = await startTwoInstances();
  const student = await createUser(deployment);
  const photo = await createPortraitJpeg(0);
  const form = await createCheckInForm(deployment, student, await createOpenSession(deployment), { photo });
  const { body: checkIn } = await instances[0].request(student, 'POST', '/checkins', form);

  const response = await instances[1].request(student, 'GET', `/checkins/${checkIn.id}/photo`);

  expect(response.body).toEqual(photo);
});

test('accepts one of the parallel check-ins that a student sends to both instances', async () => {
  const { deployment } = await startTwoInstances();
  const student = await createUser(deployment);
  const session = await createOpenSession(deployment);

  const responses = await Promise.all(
    Array.from({ length: 4 }, () => submitCheckIn(deployment, student, session)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
  expect(await Array.fromAsync(deployment.photoStore.listPhotos())).toHaveLength(1);
});

test('allows 10 failed sign-ins across both instances', async () => {
  const { deployment } = await startTwoInstances();
  const { email } = await createUser(deployment);
  const signIn = () => deployment.request(null, 'POST', '/auth/sign-in', { email, password: 'incorrect' });

  const responses = await Promise.all(Array.from({ length: 12 }, signIn));

  expect(responses.map(({ status }) => status).sort()).toEqual([...Array(10).fill(401), 429, 429]);
});

test('sends each verification mail once', async () => {
  const { deployment } = await startTwoInstances();
  const emails = Array.from({ length: 10 }, (_, index) => `student${index}@campus.example`);

  await Promise.all(emails.map((email) => signUp(deployment, email)));

  expect(await waitForRecipients(deployment)).toEqual(emails);
});

test('stores every check-in once when one instance is killed during a burst', async () => {
  const { deployment, instances } = await startTwoInstances();

  const burst = await runCheckInBurst(deployment, {
    studentCount: 60,
    faults: { 20: { begin: () => instances[0].stop('SIGKILL') } },
  });

  expect(burst.failureStatuses).toEqual(['network_error']);
  expect(await readStoredCheckIns(deployment)).toEqual(burst.acknowledgedCheckIns);
});
