import { describe, expect, onTestFinished } from 'vitest';
import { createArea } from '../../../test/factories/attendance-factories.ts';
import {
  createCourse,
  createSchedule,
  createTerm,
  listCourseSessions,
} from '../../../test/factories/term-factories.ts';
import { test } from '../../../test/term-fixture.ts';
import { startTestCampus } from '../../../test/test-campus.ts';

/** Tuesdays 2, 9, 16 and 23 February 2027, 08:00–09:40. */
async function createFebruaryCourse(campus, termOverrides = {}) {
  const term = await createTerm(campus, { startDate: '2027-02-02', endDate: '2027-02-24', ...termOverrides });
  const course = await createCourse(campus, { term });
  const schedule = await createSchedule(campus, course, { weekday: 2, startTime: '08:00', endTime: '09:40' });
  const listSessions = () => listCourseSessions(campus, course);
  return {
    term,
    course,
    schedule,
    listSessions,
    listDays: async () => (await listSessions()).map(({ date }) => Number(date.slice(8))),
    listStartTimes: async () => (await listSessions()).map(({ startTime }) => startTime),
  };
}

test('Tuesdays and Wednesdays from 2 to 24 February give 8 sessions', async ({ campus }) => {
  const { course, listDays } = await createFebruaryCourse(campus);

  await createSchedule(campus, course, { weekday: 3 });

  expect(await listDays()).toEqual([2, 3, 9, 10, 16, 17, 23, 24]);
});

test('sessions stay at 09:00 local time across a clock change', async () => {
  const campus = await startTestCampus({ contextOverrides: { campusTimeZone: 'Europe/Prague' } });
  onTestFinished(campus.stop);
  const course = await createCourse(campus, {
    term: await createTerm(campus, { startDate: '2027-03-22', endDate: '2027-04-04' }),
  });

  await createSchedule(campus, course, { weekday: 2, startTime: '09:00' });

  expect((await listCourseSessions(campus, course)).map(({ startsAt }) => startsAt)).toEqual([
    '2027-03-23T09:00:00.000+01:00',
    '2027-03-30T09:00:00.000+02:00',
  ]);
});

test('a schedule added in mid-term generates no past sessions', async ({ campus }) => {
  campus.clock.setTime('2027-02-09T08:00:00+07:00');

  expect(await (await createFebruaryCourse(campus)).listDays()).toEqual([16, 23]);
});

describe('changing the term', () => {
  test('moves the skipped date with the holiday', async ({ campus, administrator }) => {
    const { term, listDays } = await createFebruaryCourse(campus, { holidays: ['2027-02-09'] });

    await campus.request(administrator, 'PUT', `/admin/terms/${term.id}`, {
      ...term,
      holidays: ['2027-02-16'],
    });

    expect(await listDays()).toEqual([2, 9, 23]);
  });

  test('keeps a moved and a cancelled session as they are', async ({ campus, administrator }) => {
    const { term, listSessions } = await createFebruaryCourse(campus);
    const [first, second] = await listSessions();
    await campus.request(administrator, 'PUT', `/admin/sessions/${first.id}`, {
      ...first,
      date: '2027-02-04',
    });
    await campus.request(administrator, 'POST', `/admin/sessions/${second.id}/cancel`);

    await campus.request(administrator, 'PUT', `/admin/terms/${term.id}`, { ...term, endDate: '2027-02-10' });

    expect(await listSessions()).toMatchObject([
      { date: '2027-02-04' },
      { date: '2027-02-09', isCancelled: true },
    ]);
  });
});

describe('on 9 February at 08:30, when two sessions have started', () => {
  async function createStartedCourse(campus) {
    const februaryCourse = await createFebruaryCourse(campus);
    campus.clock.setTime('2027-02-09T08:30:00+07:00');
    return februaryCourse;
  }

  test('new hours apply only to the later sessions', async ({ campus, administrator }) => {
    const { schedule, listStartTimes } = await createStartedCourse(campus);

    await campus.request(administrator, 'PUT', `/admin/schedules/${schedule.id}`, {
      ...schedule,
      startTime: '13:00',
      endTime: '14:40',
    });

    expect(await listStartTimes()).toEqual(['08:00', '08:00', '13:00', '13:00']);
  });

  test('a new weekday applies only to the later sessions', async ({ campus, administrator }) => {
    const { schedule, listDays } = await createStartedCourse(campus);

    await campus.request(administrator, 'PUT', `/admin/schedules/${schedule.id}`, {
      ...schedule,
      weekday: 1,
    });

    expect(await listDays()).toEqual([2, 9, 15, 22]);
  });

  test('a new area applies only to the later sessions', async ({ campus, administrator }) => {
    const { schedule, listSessions } = await createStartedCourse(campus);
    const { id: areaId } = await createArea(campus, { radiusM: 30 });

    await campus.request(administrator, 'PUT', `/admin/schedules/${schedule.id}`, { ...schedule, areaId });

    expect((await listSessions()).map(({ area }) => area.radiusM)).toEqual([100, 100, 30, 30]);
  });

  test('deleting the schedule keeps those two', async ({ campus, administrator }) => {
    const { schedule, listDays } = await createStartedCourse(campus);

    await campus.request(administrator, 'DELETE', `/admin/schedules/${schedule.id}`);

    expect(await listDays()).toEqual([2, 9]);
  });

  test('Ramadan hours apply to the later sessions within their dates', async ({ campus, administrator }) => {
    const { listStartTimes } = await createStartedCourse(campus);

    await campus.request(administrator, 'POST', '/admin/hours-changes', {
      startDate: '2027-02-08',
      endDate: '2027-02-20',
      currentSlot: { startTime: '08:00', endTime: '09:40' },
      startTime: '09:00',
      endTime: '10:10',
    });

    expect(await listStartTimes()).toEqual(['08:00', '08:00', '09:00', '08:00']);
  });

  test.for(['course', 'term'])('the %s cannot be deleted', async (entity, { campus, administrator }) => {
    const { id } = (await createStartedCourse(campus))[entity];

    expect(await campus.request(administrator, 'DELETE', `/admin/${entity}s/${id}`)).toMatchObject({
      status: 409,
      body: { code: 'has_held_sessions' },
    });
  });
});

test('a lecturer’s change of hours leaves other courses alone', async ({ campus, lecturer }) => {
  await createFebruaryCourse(campus);

  const { body } = await campus.request(lecturer, 'POST', '/lecturer/hours-changes', {
    startDate: '2027-02-01',
    endDate: '2027-02-28',
    currentSlot: { startTime: '08:00', endTime: '09:40' },
    startTime: '09:00',
    endTime: '10:10',
  });

  expect(body).toEqual({ sessionCount: 0 });
});

test('a make-up session cannot lie in the past', async ({ campus, lecturer, session }) => {
  const response = await campus.request(lecturer, 'POST', '/lecturer/sessions', {
    ...session,
    date: '2027-01-08',
  });

  expect(response).toMatchObject({ status: 422, body: { code: 'session_in_past' } });
});
