import { randomUUID } from 'node:crypto';
import * as courseService from '../../src/features/courses/course-service.ts';
import * as rosterService from '../../src/features/roster/roster-service.ts';
import * as scheduleService from '../../src/features/schedules/schedule-service.ts';
import * as sessionService from '../../src/features/sessions/session-service.ts';
import * as termService from '../../src/features/terms/term-service.ts';
import { createArea } from './attendance-factories.ts';
import { createUser } from './user-factories.ts';

const ADMINISTRATOR = { userId: null, isAdmin: true };
const createSuffix = () => randomUUID().slice(0, 8);

/** Defaults to the 16 weeks from Monday 11 January 2027, on which the test clock starts. */
export function createTerm(campus, overrides = {}) {
  return termService.createTerm(campus.context, {
    name: `Term ${createSuffix()}`,
    startDate: '2027-01-11',
    endDate: '2027-05-02',
    minimumPercent: 75,
    holidays: [],
    ...overrides,
  });
}

/** Defaults to "Digital Electronics" for the class group TE-1A, in a new term. */
export async function createCourse(campus, { term = undefined, ...overrides } = {}) {
  const { id: termId } = term ?? (await createTerm(campus));
  return courseService.createCourse(campus.context, ADMINISTRATOR, {
    termId,
    code: 'EL101',
    name: 'Digital Electronics',
    classGroup: 'TE-1A',
    lateAfterMinutes: null,
    ...overrides,
  });
}

/** Defaults to Tuesdays, 08:00–09:40. */
export async function createSchedule(campus, course, { area = undefined, ...overrides } = {}) {
  const input = {
    areaId: (area ?? (await createArea(campus))).id,
    weekday: 2,
    startTime: '08:00',
    endTime: '09:40',
    ...overrides,
  };
  await scheduleService.createSchedule(campus.context, course.id, input);
  const { items } = await scheduleService.listSchedules(campus.context, ADMINISTRATOR, course.id);
  return items.find(({ weekday, startTime }) => weekday === input.weekday && startTime === input.startTime);
}

export async function listCourseSessions(campus, course) {
  return (await sessionService.listStaffSessions(campus.context, ADMINISTRATOR, { courseId: course.id }))
    .items;
}

/** Defaults to the class group TE-1A. */
export function createRosterEntry(campus, overrides = {}) {
  return rosterService.createEntry(campus.context, {
    studentNumber: createSuffix(),
    fullName: 'Siti Nurhaliza',
    classGroup: 'TE-1A',
    email: null,
    ...overrides,
  });
}

/** Creates a signed-in student whose account is linked to a new roster entry. */
export async function createLinkedStudent(campus, { classGroup = 'TE-1A', ...overrides } = {}) {
  const user = await createUser(campus, overrides);
  const entry = await createRosterEntry(campus, {
    studentNumber: user.studentNumber,
    fullName: user.fullName,
    email: user.email,
    classGroup,
  });
  return Object.assign(user, { rosterEntryId: entry.id, rosterLink: 'linked' });
}

export async function createLecturer(campus, course, overrides = {}) {
  const user = await createUser(campus, { fullName: 'Hendra Wijaya', ...overrides });
  await courseService.addLecturer(campus.context, course.id, user.id);
  return Object.assign(user, { isLecturer: true, rosterLink: 'none' });
}

/** Sends `POST /excuses`, by default for sickness on 11 January 2027, and returns the response. */
export function requestExcuse(campus, student, { image = undefined, ...overrides } = {}) {
  const form = new FormData();
  form.append(
    'excuse',
    JSON.stringify({
      requestId: randomUUID(),
      kind: 'sick',
      note: 'Fever',
      startDate: '2027-01-11',
      endDate: '2027-01-11',
      ...overrides,
    }),
  );
  if (image) form.append('image', new Blob([image]), 'letter.jpg');
  return campus.request(student, 'POST', '/excuses', form);
}

/** Returns a pending excuse. */
export async function createExcuse(campus, student, overrides = {}) {
  const requestId = randomUUID();
  await requestExcuse(campus, student, { requestId, ...overrides });
  return (await campus.request(student, 'GET', '/excuses')).body.items.find(
    (excuse) => excuse.requestId === requestId,
  );
}
