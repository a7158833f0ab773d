import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, onTestFinished } from 'vitest';
import { createPortraitJpeg } from '../../../dev/demo/demo-check-ins.ts';
import { createCheckIn, createSession } from '../../../test/factories/attendance-factories.ts';
import { createCourse, createExcuse, createLinkedStudent } from '../../../test/factories/term-factories.ts';
import { createAdministrator } from '../../../test/factories/user-factories.ts';
import { test } from '../../../test/term-fixture.ts';
import { startPgBossJobQueue } from '../../adapters/pg-boss-job-queue.ts';
import { JOBS } from '../../jobs.ts';
import { setProfilePhoto } from '../profile/profile-service.ts';

const ODOMETER_RECORD = {
  kind: 'odometer_reading',
  id: 'current',
  data: { odometerKm: 1234, date: '2027-01-11' },
};

async function createUserWithEveryRecord(campus) {
  await createAdministrator(campus);
  const user = await createLinkedStudent(campus, { isAdmin: true, studentNumber: '007' });
  const course = await createCourse(campus);
  const session = await createSession(campus, { courseId: course.id });
  const checkIn = await createCheckIn(campus, user, session);
  await createExcuse(campus, user, { note: 'Fever', image: await createPortraitJpeg(0) });
  await setProfilePhoto(campus.context, user.id, await createPortraitJpeg(0));
  await campus.request(user, 'GET', `/checkins/${checkIn.id}/thumbnail`);
  await campus.request(user, 'POST', `/admin/checkins/${checkIn.id}/reject`, { reason: 'Too dark' });
  await campus.request(user, 'POST', '/admin/sessions', { ...session, courseId: null, date: '2027-01-12' });
  await campus.request(user, 'PUT', `/admin/courses/${course.id}/lecturers/${user.id}`);
  await campus.request(user, 'POST', '/sync/records', {
    records: [{ ...ODOMETER_RECORD, version: 1, replicaId: randomUUID() }],
  });
  await campus.request(null, 'POST', '/auth/reset-code', { email: user.email });
  return user;
}

/** Searches every row of every table, including those of the job queue. */
async function listTablesContaining(campus, text) {
  const tableNames = [];
  for (const { schema, name } of await campus.database.introspection.getTables()) {
    const { rows } =
      await sql`select from ${sql.id(schema, name)} as candidate where strpos(candidate::text, ${text}) > 0`.execute(
        campus.database,
      );
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}

describe('DELETE /me', () => {
  test('the test user has a row in every table that references users', async ({ campus }) => {
    const user = await createUserWithEveryRecord(campus);

    const { rows } = await sql`
      select conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass
      union select table_name from information_schema.columns where table_schema = 'public' and column_name = 'user_id'
    `.execute(campus.database);

    expect(await listTablesContaining(campus, user.id)).toEqual(
      expect.arrayContaining(rows.map((row) => row.name)),
    );
  });

  test('leaves the user’s id and photo keys in no table or job, and no photo in the store', async ({
    campus,
  }) => {
    const jobQueue = await startPgBossJobQueue(campus.databaseUrl, 30_000, campus.logger);
    onTestFinished(() => jobQueue.stopWorkers());
    await jobQueue.startWorkers(JOBS, Object.assign(campus.context, { jobQueue }));
    const user = await createUserWithEveryRecord(campus);

    await campus.request(user, 'DELETE', '/me');

    await expect
      .poll(() => listTablesContaining(campus, '.jpg'), { timeout: 20_000, interval: 500 })
      .toEqual([]);
    expect(await listTablesContaining(campus, user.id)).toEqual([]);
    expect(campus.photoStore.listKeys()).toEqual([]);
  });

  test('leaves the e-mail only in the college’s roster', async ({ campus }) => {
    const user = await createUserWithEveryRecord(campus);

    await campus.request(user, 'DELETE', '/me');

    expect(await listTablesContaining(campus, user.email)).toEqual(['roster_entries']);
  });

  test('keeps the sessions that a deleted administrator created', async ({ campus, administrator }) => {
    await campus.request(await createUserWithEveryRecord(campus), 'DELETE', '/me');

    expect(
      (await campus.request(administrator, 'GET', '/admin/sessions?date=2027-01-12')).body.items,
    ).toMatchObject([{ createdBy: null }]);
  });

  test('revokes an access token that has not expired', async ({ campus, student }) => {
    await campus.request(student, 'DELETE', '/me');

    expect((await campus.request(student, 'GET', '/sessions')).status).toBe(401);
  });

  test('makes refresh answer account_deleted', async ({ campus, student }) => {
    await campus.request(student, 'DELETE', '/me');

    const response = await campus.request(null, 'POST', '/auth/refresh', {
      refreshToken: student.refreshToken,
    });

    expect(response).toMatchObject({ status: 401, body: { code: 'account_deleted' } });
  });

  test('returns 409 for the last administrator', async ({ campus, administrator }) => {
    expect(await campus.request(administrator, 'DELETE', '/me')).toMatchObject({
      status: 409,
      body: { code: 'last_administrator' },
    });
  });
});

test('GET /me/export returns every kind of record', async ({ campus }) => {
  const user = await createUserWithEveryRecord(campus);

  expect((await campus.request(user, 'GET', '/me/export')).body).toMatchObject({
    profile: { email: user.email },
    rosterEntry: { studentNumber: '007' },
    checkIns: [{ rejectReason: 'Too dark' }],
    excuses: [{ note: 'Fever' }],
    personalRecords: [ODOMETER_RECORD],
  });
});
