import { expect } from 'vitest';
import { createCheckIn, createSession, submitCheckIn } from '../../../test/factories/attendance-factories.ts';
import {
  createCourse,
  createLinkedStudent,
  createSchedule,
  listCourseSessions,
} from '../../../test/factories/term-factories.ts';
import { test } from '../../../test/term-fixture.ts';

async function listOutcomes(campus, student) {
  const { body } = await campus.request(student, 'GET', '/courses');
  return body.items.flatMap((course) => course.meetings.map((meeting) => meeting.outcome));
}

test('a student sees their own course’s sessions and the open ones', async ({ campus, student, session }) => {
  const openSession = await createSession(campus, { startTime: '09:00' });
  await createSession(campus, { courseId: (await createCourse(campus, { classGroup: 'TM-2B' })).id });

  expect((await campus.request(student, 'GET', '/sessions')).body.items).toMatchObject([
    { id: session.id },
    { id: openSession.id },
  ]);
});

test('an open session counts for a student who has checked in, and not yet for another', async ({
  campus,
  student,
  session,
}) => {
  const classmate = await createLinkedStudent(campus);

  await createCheckIn(campus, student, session);

  expect(await listOutcomes(campus, student)).toEqual(['present']);
  expect(await listOutcomes(campus, classmate)).toEqual([null]);
});

test('a cancelled session does not count', async ({ campus, student, lecturer, session }) => {
  await createCheckIn(campus, student, session);

  await campus.request(lecturer, 'POST', `/lecturer/sessions/${session.id}/cancel`);

  expect(await listOutcomes(campus, student)).toEqual([]);
});

test('an offline upload replaces an absence', async ({ campus, student, session }) => {
  campus.clock.setTime('2027-01-11T18:00:00+07:00');
  expect(await listOutcomes(campus, student)).toEqual(['absent']);

  await createCheckIn(campus, student, session, { takenAt: '2027-01-11T08:10:00+07:00' });

  expect(await listOutcomes(campus, student)).toEqual(['present']);
});

test('a student enrolled after meeting 2 of 16 has 14 meetings', async ({
  campus,
  course,
  administrator,
}) => {
  await createSchedule(campus, course);
  const student = await createLinkedStudent(campus, { classGroup: 'TM-2B' });
  const laterSessions = (await listCourseSessions(campus, course)).slice(2);

  await campus.request(administrator, 'POST', `/admin/courses/${course.id}/enrollments`, {
    rosterEntryId: student.rosterEntryId,
    isEnrolled: true,
    fromDate: '2027-01-20',
  });
  for (const session of laterSessions) {
    campus.clock.setTime(session.startsAt);
    await createCheckIn(campus, student, session);
  }

  expect(await listOutcomes(campus, student)).toEqual(Array(14).fill('present'));
});

test('a student who was removed cannot check in', async ({
  campus,
  course,
  student,
  administrator,
  session,
}) => {
  await campus.request(administrator, 'POST', `/admin/courses/${course.id}/enrollments`, {
    rosterEntryId: student.rosterEntryId,
    isEnrolled: false,
    fromDate: '2027-01-11',
  });

  expect((await submitCheckIn(campus, student, session)).status).toBe(403);
});

test('a change of class keeps earlier meetings and drops later ones', async ({
  campus,
  course,
  student,
  administrator,
  session,
}) => {
  await createCheckIn(campus, student, session);
  await createSession(campus, { courseId: course.id, date: '2027-01-18' });
  campus.clock.setTime('2027-01-13T12:00:00+07:00');

  await campus.request(administrator, 'PUT', `/admin/roster/${student.rosterEntryId}`, {
    ...student,
    classGroup: 'TM-2B',
  });

  expect(await listOutcomes(campus, student)).toEqual(['present']);
});

test('the live view lists who is in and who is missing', async ({ campus, lecturer, session }) => {
  await createCheckIn(campus, await createLinkedStudent(campus, { studentNumber: '1' }), session);
  await createLinkedStudent(campus, { studentNumber: '2' });

  const { body } = await campus.request(lecturer, 'GET', `/lecturer/sessions/${session.id}/attendance`);

  expect(body.items).toMatchObject([
    { studentNumber: '1', meetings: [{ outcome: 'present' }] },
    { studentNumber: '2', meetings: [{ outcome: null }] },
  ]);
});
