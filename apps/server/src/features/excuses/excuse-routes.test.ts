import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createSession } from '../../../test/factories/attendance-factories.ts';
import { createCourse, createExcuse, requestExcuse } from '../../../test/factories/term-factories.ts';
import { test } from '../../../test/term-fixture.ts';

const listOwnExcuses = async (campus, student) =>
  (await campus.request(student, 'GET', '/excuses')).body.items;
const decideExcuse = (campus, lecturer, excuse, status) =>
  campus.request(lecturer, 'POST', `/lecturer/excuses/${excuse.id}/decision`, { status });

async function listOutcomesNextDay(campus, student) {
  campus.clock.setTime('2027-01-12T12:00:00+07:00');
  return (await campus.request(student, 'GET', '/courses')).body.items[0].meetings.map(
    (meeting) => meeting.outcome,
  );
}

test.for([
  ['approved', 'excused'],
  ['declined', 'absent'],
])(
  'an excuse that is %s makes the meeting %s',
  async ([status, outcome], { campus, student, lecturer, session }) => {
    const excuse = await createExcuse(campus, student, { sessionId: session.id });

    await decideExcuse(campus, lecturer, excuse, status);

    expect(await listOutcomesNextDay(campus, student)).toEqual([outcome]);
  },
);

test('an excuse recorded for one session does not cover another on the same day', async ({
  campus,
  course,
  student,
  lecturer,
  session,
}) => {
  await createSession(campus, { courseId: course.id, startTime: '13:00', endTime: '14:40' });

  await campus.request(lecturer, 'POST', '/lecturer/excuses', {
    requestId: randomUUID(),
    rosterEntryId: student.rosterEntryId,
    sessionId: session.id,
    startDate: session.date,
    endDate: session.date,
    kind: 'technical',
    note: '',
  });

  expect(await listOutcomesNextDay(campus, student)).toEqual(['excused', 'absent']);
});

test('the student sees who decided and when', async ({ campus, student, lecturer, session }) => {
  await decideExcuse(
    campus,
    lecturer,
    await createExcuse(campus, student, { sessionId: session.id }),
    'approved',
  );

  expect(await listOwnExcuses(campus, student)).toMatchObject([
    {
      status: 'approved',
      decisions: [
        { action: 'approved', deciderName: lecturer.fullName, decidedAt: '2027-01-11T08:10:00.000+07:00' },
      ],
    },
  ]);
});

test('a date range over two courses gives each lecturer only their own excuse', async ({
  campus,
  student,
  lecturer,
  session,
}) => {
  await createSession(campus, { courseId: (await createCourse(campus)).id, date: '2027-01-12' });

  await requestExcuse(campus, student, { startDate: '2027-01-11', endDate: '2027-01-12' });

  expect(await listOwnExcuses(campus, student)).toHaveLength(2);
  expect((await campus.request(lecturer, 'GET', '/lecturer/excuses')).body.items).toMatchObject([
    { courseId: session.courseId },
  ]);
});

test('a repeated request is stored once', async ({ campus, student, session }) => {
  const request = { requestId: randomUUID(), sessionId: session.id };

  await requestExcuse(campus, student, request);
  await requestExcuse(campus, student, request);

  expect(await listOwnExcuses(campus, student)).toHaveLength(1);
});

test('a date range without sessions is refused', async ({ campus, student }) => {
  expect(await requestExcuse(campus, student)).toMatchObject({
    status: 422,
    body: { code: 'no_sessions_to_excuse' },
  });
});
