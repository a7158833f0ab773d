import {
  createArea,
  createCheckIn,
  createSession,
} from '../../../server/test/factories/attendance-factories.ts';
import {
  createCourse,
  createExcuse,
  createLecturer,
  createLinkedStudent,
  createRosterEntry,
  createSchedule,
} from '../../../server/test/factories/term-factories.ts';
import { createAdministrator, createUser } from '../../../server/test/factories/user-factories.ts';
import { expect, test } from '../support/fixtures.ts';

async function createCourseSession(campus) {
  const course = await createCourse(campus, { name: 'Digital Electronics' });
  return {
    course,
    session: await createSession(campus, { courseId: course.id }),
    lecturer: await createLecturer(campus, course),
  };
}

test('a student’s check-in appears in their course’s percentage', async ({ campus, phone }) => {
  await createCourseSession(campus);
  await phone.launchApp(await createLinkedStudent(campus));
  await phone.pressButton('Check in');
  await phone.pressButton('Submit check-in');
  await expect(phone.getText('You’re checked in')).toBeVisible();
  await phone.pressButton('Done');

  await phone.pressButton('Courses');

  await expect(phone.getControl('Attendance 100%', 'img')).toBeVisible();
});

test('a student requests an excuse for an absence', async ({ campus, phone }) => {
  await createCourseSession(campus);
  const student = await createLinkedStudent(campus);
  campus.clock.setTime('2027-01-11T12:00:00+07:00');
  await phone.launchApp(student, '/courses');
  await phone.pressRow('Digital Electronics');

  await phone.pressButton('Meeting 1, 11 Jan: Absent');
  await phone.fillField('Note', 'Fever');
  await phone.pressButton('Send request');

  await expect(phone.getControl('Digital Electronics Pending')).toBeVisible();
});

test('a lecturer approves an excuse', async ({ campus, phone }) => {
  const { lecturer } = await createCourseSession(campus);
  const student = await createLinkedStudent(campus, { fullName: 'Budi Santoso' });
  await createExcuse(campus, student);
  await phone.launchApp(lecturer);
  await phone.pressButton('Teaching');
  await phone.pressRow('Excuses');

  await phone.pressRow('Budi Santoso');
  await phone.pressButton('Approve');

  await expect(phone.getText('Nothing to decide')).toBeVisible();
  expect((await campus.request(student, 'GET', '/excuses')).body.items).toMatchObject([
    { status: 'approved' },
  ]);
});

test('a lecturer confirms an account from the live view', async ({ campus, phone }) => {
  const { lecturer, session } = await createCourseSession(campus);
  await createRosterEntry(campus, { studentNumber: '007', fullName: 'Budi' });
  const student = await createUser(campus, { studentNumber: '007', fullName: 'Budi' });
  await phone.launchApp(lecturer, `/admin/sessions/${session.id}`);

  await phone.pressButton('Confirm accounts');
  await phone.pressButton('Confirm 1 account');

  await expect(phone.getText('Accounts confirmed')).toBeVisible();
  expect((await campus.request(student, 'GET', '/me')).body.rosterLink).toBe('linked');
});

test('a lecturer excuses a missing student from the live view', async ({ campus, phone }) => {
  const { lecturer, session } = await createCourseSession(campus);
  await createLinkedStudent(campus, { fullName: 'Budi' });
  await phone.launchApp(lecturer, `/admin/sessions/${session.id}`);

  await phone.pressButton('Excuse Budi');
  await phone.pressButton('Save');

  await expect(phone.getText('Excused · 1')).toBeVisible();
});

test('a lecturer undoes a rejection', async ({ campus, phone }) => {
  const { lecturer, session } = await createCourseSession(campus);
  const { id } = await createCheckIn(campus, await createLinkedStudent(campus), session);
  await campus.request(lecturer, 'POST', `/lecturer/checkins/${id}/reject`, { reason: 'Too dark' });
  await phone.launchApp(lecturer, `/admin/sessions/${session.id}`);
  await phone.pressButton('Photos', 'radio');

  await phone.pressRow('Rejected');
  await phone.pressButton('Undo rejection');

  await phone.pressButton('Class list', 'radio');
  await expect(phone.getText('Checked in · 1')).toBeVisible();
});

test('a lecturer changes the hours for Ramadan', async ({ campus, phone }) => {
  const { course, lecturer } = await createCourseSession(campus);
  await createSchedule(campus, course, { weekday: 2 });
  await phone.launchApp(lecturer, '/admin/hours');

  await phone.pickDateTime('From', '2027-02-08');
  await phone.pickDateTime('Until', '2027-03-08');
  await phone.pickDateTime('New start', '09:00');
  await phone.pickDateTime('New end', '10:10');
  await phone.pressButton('Save');

  await expect(phone.getText('4 sessions changed')).toBeVisible();
});

test('an administrator creates a term, a course and its schedule, which generates sessions', async ({
  campus,
  phone,
}) => {
  await createArea(campus, { name: 'Library' });
  await phone.launchApp(await createAdministrator(campus), '/admin/courses/new');
  await phone.pressButton('Add a term');
  await phone.fillField('Name', 'Semester 1');
  await phone.pressButton('Save');
  await phone.fillField('Code', 'EL101');
  await phone.fillField('Name', 'Digital Electronics');
  await phone.fillField('Class', 'TE-1A');
  await phone.pressButton('Save');

  await phone.pressButton('Add a weekly time');
  await phone.selectOption('Day', 'Tuesday');
  await phone.pickDateTime('Start', '08:00');
  await phone.pickDateTime('End', '09:40');
  await phone.selectOption('Area', 'Library');
  await phone.pressButton('Save');

  await phone.pressButton('Sessions', 'radio');
  await expect(phone.getText('Tue, 19 Jan')).toBeVisible();
});
