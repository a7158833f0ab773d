import { expect } from 'vitest';
import { listCourseSessions } from '../../../../test/factories/term-factories.ts';
import { createUser } from '../../../../test/factories/user-factories.ts';
import { test } from '../../../../test/timetable-import-fixture.ts';

const TUESDAY_LINE = 'EL101;Electronics;TE-1A;Selasa;08.00-09.40;Hall';

test('creates a course with its lecturer and lateness limit', async ({
  campus,
  importLines,
  listCourses,
}) => {
  const { id } = await createUser(campus, { email: 'hendra@campus.example' });

  await importLines([`${TUESDAY_LINE};Hendra@campus.example;15 menit`]);

  expect(await listCourses()).toMatchObject([
    { code: 'EL101', name: 'Electronics', classGroup: 'TE-1A', lateAfterMinutes: 15, lecturers: [{ id }] },
  ]);
});

test('a student of the class gets the sessions', async ({ campus, student, importLines }) => {
  await importLines(["EL101;Electronics;te-1a;Jum'at;08.00-09.40;hall"]);

  expect((await campus.request(student, 'GET', '/sessions')).body.items).toMatchObject([
    { date: '2027-01-15', startTime: '08:00', endTime: '09:40', area: { name: 'Hall' } },
  ]);
});

test('a preview counts the sessions without storing them', async ({ importLines, listCourses }) => {
  const preview = await importLines([TUESDAY_LINE], { dryRun: true });

  expect(preview).toMatchObject({ rows: [{ change: 'added' }], courseCount: 1, sessionCount: 16 });
  expect(await listCourses()).toEqual([]);
});

test('creates two courses that meet at one time', async ({ importLines, listCourses }) => {
  await importLines([TUESDAY_LINE, 'MA101;Mathematics;TE-1A;Selasa;08.00-09.40;Hall']);

  expect(await listCourses()).toMatchObject([{ code: 'EL101' }, { code: 'MA101' }]);
});

test('a second import of the file changes nothing', async ({ campus, importLines }) => {
  const lines = [TUESDAY_LINE, 'MA101;Mathematics;TE-1A;Selasa;08.00-09.40;Hall'];
  const sessionQuery = campus.database.selectFrom('attendanceSessions').selectAll().orderBy('id');
  await importLines(lines);
  const expectedSessions = await sessionQuery.execute();

  const { rows } = await importLines(lines);

  expect(rows).toMatchObject([{ change: 'unchanged' }, { change: 'unchanged' }]);
  expect(await sessionQuery.execute()).toEqual(expectedSessions);
});

test('a corrected time and area move only the sessions that have not started', async ({
  campus,
  importLines,
  listCourses,
}) => {
  await importLines([TUESDAY_LINE]);
  campus.clock.setTime('2027-01-12T08:30:00+07:00');

  await importLines(['EL101;Electronics;TE-1A;Selasa;10.00-11.40;Lab']);

  const [course] = await listCourses();
  const sessions = await listCourseSessions(campus, course);
  expect(sessions.map(({ startTime, area }) => `${startTime} ${area.name}`)).toEqual([
    '08:00 Hall',
    ...Array(15).fill('10:00 Lab'),
  ]);
});

test('a corrected day replaces the stored one', async ({ importLines }) => {
  await importLines([TUESDAY_LINE]);

  expect(await importLines(['EL101;Electronics;TE-1A;Kamis;08.00-09.40;Hall'])).toMatchObject({
    rows: [{ change: 'updated', differences: [{ column: 'weekday', oldValue: '2', newValue: '4' }] }],
    sessionCount: 16,
  });
});

test('reports the removal of a schedule that a listed course no longer has', async ({ importLines }) => {
  await importLines([TUESDAY_LINE, 'EL101;Electronics;TE-1A;Kamis;13.00-14.40;Lab']);

  expect(await importLines([TUESDAY_LINE])).toMatchObject({
    rows: [
      { weekday: 2, change: 'unchanged' },
      { weekday: 4, change: 'removed' },
    ],
    sessionCount: 16,
  });
});

test('keeps the sessions of a course that the file does not list', async ({
  campus,
  importLines,
  listCourses,
}) => {
  await importLines([TUESDAY_LINE]);
  const [course] = await listCourses();

  await importLines(['MA101;Mathematics;TE-1A;Rabu;08.00-09.40;Hall']);

  expect(await listCourseSessions(campus, course)).toHaveLength(16);
});

test('empty cells keep the stored lecturer and lateness limit', async ({
  campus,
  importLines,
  listCourses,
}) => {
  const { id, email } = await createUser(campus);
  await importLines([`${TUESDAY_LINE};${email};15`]);

  await importLines(['EL101;Circuits;TE-1A;Selasa;08.00-09.40;Hall;;']);

  expect(await listCourses()).toMatchObject([
    { name: 'Circuits', lateAfterMinutes: 15, lecturers: [{ id }] },
  ]);
});

test('a row that is repeated for each lecturer gives one schedule', async ({ campus, importLines }) => {
  await createUser(campus, { email: 'hendra@campus.example' });
  await createUser(campus, { email: 'wati@campus.example' });

  const { rows } = await importLines([
    `${TUESDAY_LINE};hendra@campus.example`,
    `${TUESDAY_LINE};wati@campus.example`,
  ]);

  expect(rows).toMatchObject([{ lecturerEmails: ['hendra@campus.example', 'wati@campus.example'] }]);
});

test('a later import assigns a lecturer who has signed up since', async ({
  campus,
  importLines,
  listCourses,
}) => {
  await importLines([`${TUESDAY_LINE};hendra@campus.example`]);
  const { id } = await createUser(campus, { email: 'hendra@campus.example' });

  await importLines([`${TUESDAY_LINE};hendra@campus.example`]);

  expect(await listCourses()).toMatchObject([{ lecturers: [{ id }] }]);
});
