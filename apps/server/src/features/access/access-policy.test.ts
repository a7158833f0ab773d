import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createPortraitJpeg } from '../../../dev/demo/demo-check-ins.ts';
import { createCheckIn, createSession } from '../../../test/factories/attendance-factories.ts';
import {
  createCourse,
  createExcuse,
  createLecturer,
  createLinkedStudent,
  createRosterEntry,
  createSchedule,
} from '../../../test/factories/term-factories.ts';
import { createAdministrator, createUser } from '../../../test/factories/user-factories.ts';
import { startTestCampus } from '../../../test/test-campus.ts';

const PUBLIC_ROUTES = [
  'GET /health',
  'GET /openapi.json',
  'GET /privacy',
  'POST /analytics/events',
  'POST /auth/refresh',
  'POST /auth/reset-code',
  'POST /auth/reset-password',
  'POST /auth/sign-in',
  'POST /auth/sign-out',
  'POST /auth/sign-up',
];

/** For each /lecturer route, what the lecturer of another course gets: a status, or a list's items. */
const OTHER_LECTURER_RESULTS = {
  'GET /areas': 200,
  'GET /courses': [expect.objectContaining({ name: 'Own course' })],
  'GET /courses/:id': 403,
  'GET /courses/:id/attendance': 403,
  'GET /courses/:id/report': 403,
  'GET /courses/:id/schedules': 403,
  'GET /courses/:id/sessions': 403,
  'GET /excuses': [],
  'GET /link-requests': [],
  'GET /link-requests/classes': [],
  'GET /sessions': [],
  'GET /sessions/:id': 403,
  'GET /sessions/:id/attendance': 403,
  'GET /sessions/:id/checkins': 403,
  'GET /time-slots': [],
  'POST /checkins/:id/reject': 403,
  'POST /checkins/:id/restore': 403,
  'POST /excuses': 422,
  'POST /excuses/:id/decision': 403,
  'POST /hours-changes': 403,
  'POST /links': 409,
  'POST /sessions': 403,
  'POST /sessions/:id/cancel': 403,
  'PUT /sessions/:id': 403,
};

const routes = [];
let campus;

beforeAll(async () => {
  const recordRoute = ({ method, url }) => method !== 'HEAD' && routes.push(`${method} ${url}`);
  campus = await startTestCampus({
    httpOptions: { registerPlugins: async (server) => void server.addHook('onRoute', recordRoute) },
  });
});
afterAll(() => campus.stop());

const listRoutesUnder = (prefix) => routes.filter((route) => route.includes(` ${prefix}/`));

async function listRoutesNotAnswering(status, user, candidateRoutes) {
  const matchingRoutes = [];
  for (const route of candidateRoutes) {
    const [method, url] = route.split(' ');
    const response = await campus.request(user, method, url.replace(/:\w+/g, randomUUID()));
    if (response.status !== status) matchingRoutes.push(route);
  }
  return matchingRoutes.sort();
}

/** Creates a course with one record of each kind, and a function that sends a valid request about them. */
async function createCourseRecords() {
  const classGroup = randomUUID();
  const course = await createCourse(campus, { classGroup });
  const student = await createLinkedStudent(campus, { classGroup });
  const session = await createSession(campus, { courseId: course.id });
  const checkIn = await createCheckIn(campus, student, session);
  const excuse = await createExcuse(campus, student, { image: await createPortraitJpeg(0) });
  const entry = await createRosterEntry(campus, { classGroup });
  const pendingUser = await createUser(campus, { studentNumber: entry.studentNumber });
  await createSchedule(campus, course);

  const idsByCollection = {
    courses: course.id,
    sessions: session.id,
    checkins: checkIn.id,
    excuses: excuse.id,
  };
  // Each route's schema picks its own fields from this body.
  const body = {
    ...excuse,
    ...session,
    currentSlot: session,
    reason: 'Too dark',
    status: 'approved',
    rosterEntryId: student.rosterEntryId,
    links: [{ userId: pendingUser.id, rosterEntryId: entry.id }],
  };

  function sendRequest(user, prefix, route) {
    const [method, url] = route.split(' ');
    const path = `${prefix}${url.replace(':id', idsByCollection[url.split('/')[1]])}?date=${session.date}`;
    return campus.request(user, method, path, method === 'GET' ? undefined : body);
  }

  return { student, lecturer: await createLecturer(campus, course), sendRequest };
}

const createOtherLecturer = async () =>
  createLecturer(campus, await createCourse(campus, { name: 'Own course', classGroup: randomUUID() }));

test('only the public routes answer without a token', async () => {
  expect(await listRoutesNotAnswering(401, null, routes)).toEqual(PUBLIC_ROUTES);
});

test.each(['/admin', '/lecturer'])('every route under %s answers a student with 403', async (prefix) => {
  expect(await listRoutesNotAnswering(403, await createUser(campus), listRoutesUnder(prefix))).toEqual([]);
});

test('every route under /admin answers a lecturer with 403', async () => {
  expect(await listRoutesNotAnswering(403, await createOtherLecturer(), listRoutesUnder('/admin'))).toEqual(
    [],
  );
});

test('no route under /admin answers an administrator with 403', async () => {
  const adminRoutes = listRoutesUnder('/admin').sort();

  expect(await listRoutesNotAnswering(403, await createAdministrator(campus), adminRoutes)).toEqual(
    adminRoutes,
  );
});

test('OTHER_LECTURER_RESULTS lists every route under /lecturer', () => {
  const lecturerRoutes = listRoutesUnder('/lecturer').map((route) => route.replace('/lecturer', ''));

  expect(Object.keys(OTHER_LECTURER_RESULTS)).toEqual(lecturerRoutes.sort());
});

test.each(Object.keys(OTHER_LECTURER_RESULTS))('%s succeeds for the course’s lecturer', async (route) => {
  const { lecturer, sendRequest } = await createCourseRecords();

  expect((await sendRequest(lecturer, '/lecturer', route)).status).toBeLessThan(300);
});

test.each(Object.entries(OTHER_LECTURER_RESULTS))('%s gives another lecturer %j', async (route, expected) => {
  const { sendRequest } = await createCourseRecords();

  const { status, body } = await sendRequest(await createOtherLecturer(), '/lecturer', route);

  expect(Array.isArray(expected) ? body.items : status).toEqual(expected);
});

test.each(['GET /checkins/:id/photo', 'GET /checkins/:id/thumbnail', 'GET /excuses/:id/image'])(
  '%s is visible only to the student, their lecturer and an administrator',
  async (route) => {
    const { student, lecturer, sendRequest } = await createCourseRecords();
    const getStatus = async (user) => (await sendRequest(user, '', route)).status;

    expect({
      student: await getStatus(student),
      lecturer: await getStatus(lecturer),
      administrator: await getStatus(await createAdministrator(campus)),
      otherStudent: await getStatus(await createUser(campus)),
      otherLecturer: await getStatus(await createOtherLecturer()),
    }).toEqual({ student: 200, lecturer: 200, administrator: 200, otherStudent: 404, otherLecturer: 404 });
  },
);
