import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { saveRecords } from '../../src/features/sync/sync-service.ts';
import { createCheckIn, createSession } from '../factories/attendance-factories.ts';
import {
  createCourse,
  createExcuse,
  createLecturer,
  createLinkedStudent,
} from '../factories/term-factories.ts';
import { createAdministrator } from '../factories/user-factories.ts';
import { startTestCampus } from '../test-campus.ts';
import { VALID_JPEG } from './sample-values.ts';

/** Marks the response to a request that passed the onRequest hooks, which check the token and the role. */
export const GUARDS_PASSED_HEADER = 'x-guards-passed';

/** Creates a student with a profile photo, a check-in, an excuse and a personal record. */
async function createStudentWithData(campus, session, fullName) {
  const student = await createLinkedStudent(campus, { fullName });
  const photoForm = new FormData();
  photoForm.append('photo', new Blob([VALID_JPEG]), 'photo.jpg');
  await campus.request(student, 'PUT', '/me/photo', photoForm);
  await createCheckIn(campus, student, session, { photo: VALID_JPEG });
  await createExcuse(campus, student, { note: `Note of ${fullName}`, image: VALID_JPEG });
  const record = { kind: 'odometer_reading', id: 'current', version: 1, replicaId: randomUUID() };
  await saveRecords(campus.context, student.id, [
    { ...record, data: { odometerKm: 1200, date: '2027-01-11' } },
  ]);
  return student;
}

/** Starts a server with a user in each role, and records the routes that it registers. */
export async function startPopulatedCampus() {
  const routes = [];
  async function registerPlugins(server) {
    server.addHook('onRoute', (route) => void routes.push(route));
    server.addHook('preParsing', async (_request, reply) => void reply.header(GUARDS_PASSED_HEADER, 'true'));
  }
  const campus = await startTestCampus({ httpOptions: { registerPlugins } });
  onTestFinished(campus.stop);

  const course = await createCourse(campus);
  const session = await createSession(campus, { courseId: course.id });
  const owner = await createStudentWithData(campus, session, 'Dewi Anggraini');
  const usersByRole = {
    'an anonymous client': null,
    'a classmate': await createStudentWithData(campus, session, 'Budi Santoso'),
    'the lecturer of another class': await createLecturer(
      campus,
      await createCourse(campus, { classGroup: 'TM-2B' }),
    ),
    'the lecturer of the class': await createLecturer(campus, course),
    'an administrator': await createAdministrator(campus),
  };
  return { ...campus, routes, course, owner, usersByRole };
}
