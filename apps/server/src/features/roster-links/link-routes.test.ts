import { describe, expect } from 'vitest';
import { submitCheckIn } from '../../../test/factories/attendance-factories.ts';
import { createRosterEntry } from '../../../test/factories/term-factories.ts';
import { createUser } from '../../../test/factories/user-factories.ts';
import { receiveCode } from '../../../test/receive-code.ts';
import { test } from '../../../test/term-fixture.ts';

const getProfile = async (campus, user) => (await campus.request(user, 'GET', '/me')).body;
const confirmLinks = (campus, staff, entry, users) =>
  campus.request(staff, 'POST', '/lecturer/links', {
    links: users.map((user) => ({ userId: user.id, rosterEntryId: entry.id })),
  });

describe('linking by e-mail', () => {
  test('does not link an unverified e-mail', async ({ campus }) => {
    const user = await createUser(campus, { isEmailVerified: false });

    await createRosterEntry(campus, { email: user.email, studentNumber: user.studentNumber });

    expect((await getProfile(campus, user)).rosterLink).toBe('pending');
  });

  test('links on verification and takes the roster’s number', async ({ campus }) => {
    const user = await createUser(campus, { isEmailVerified: false, studentNumber: '12345' });
    await createRosterEntry(campus, { email: user.email, studentNumber: '0012345' });
    await campus.request(user, 'POST', '/me/verification-code', {});

    const { body } = await campus.request(user, 'POST', '/me/verify-email', {
      code: await receiveCode(campus),
    });

    expect(body).toMatchObject({ rosterLink: 'linked', studentNumber: '0012345' });
  });
});

describe('an account that typed a linked student’s number', () => {
  test.for(['/sessions', '/courses'])(
    'sees nothing in GET %s',
    async (path, { campus, student, session }) => {
      await submitCheckIn(campus, student, session);
      const impostor = await createUser(campus, { studentNumber: student.studentNumber });

      expect((await campus.request(impostor, 'GET', path)).body.items).toEqual([]);
    },
  );

  test('cannot check in to the student’s course', async ({ campus, student, session }) => {
    const impostor = await createUser(campus, { studentNumber: student.studentNumber });

    expect(await submitCheckIn(campus, impostor, session)).toMatchObject({
      status: 403,
      body: { code: 'not_enrolled' },
    });
  });

  test('is marked as a duplicate in the Users list', async ({ campus, student, administrator }) => {
    await createUser(campus, { studentNumber: student.studentNumber });

    const { body } = await campus.request(
      administrator,
      'GET',
      `/admin/users?search=${student.studentNumber}`,
    );

    expect(body.items).toMatchObject([{ hasDuplicateNumber: true }, { hasDuplicateNumber: true }]);
  });
});

describe('confirmation by a lecturer', () => {
  test('lists only the requests of the lecturer’s classes', async ({ campus, lecturer }) => {
    for (const classGroup of ['TE-1A', 'TM-2B']) {
      await createUser(campus, {
        studentNumber: (await createRosterEntry(campus, { classGroup })).studentNumber,
      });
    }

    expect((await campus.request(lecturer, 'GET', '/lecturer/link-requests/classes')).body.items).toEqual([
      { classGroup: 'TE-1A', requestCount: 1 },
    ]);
  });

  test('lets the student check in', async ({ campus, lecturer, session }) => {
    const entry = await createRosterEntry(campus, { studentNumber: 'A.007' });
    const user = await createUser(campus, { studentNumber: 'a.007' });

    await confirmLinks(campus, lecturer, entry, [user]);

    expect((await submitCheckIn(campus, user, session)).status).toBe(201);
  });

  test('links neither of two accounts that are confirmed for one entry', async ({ campus, lecturer }) => {
    const entry = await createRosterEntry(campus, { studentNumber: '007' });
    const users = [
      await createUser(campus, { studentNumber: '007' }),
      await createUser(campus, { studentNumber: '007' }),
    ];

    expect((await confirmLinks(campus, lecturer, entry, users)).status).toBe(409);
    expect((await getProfile(campus, users[0])).rosterLink).toBe('pending');
  });

  test('is refused for a student of another class', async ({ campus, lecturer }) => {
    const entry = await createRosterEntry(campus, { studentNumber: '007', classGroup: 'TM-2B' });

    expect(
      (await confirmLinks(campus, lecturer, entry, [await createUser(campus, { studentNumber: '007' })]))
        .status,
    ).toBe(409);
  });
});

describe('a linked account', () => {
  test('cannot change its own number', async ({ campus, student }) => {
    expect(await campus.request(student, 'PATCH', '/me', { studentNumber: '999' })).toMatchObject({
      status: 409,
      body: { code: 'student_number_locked' },
    });
  });

  test('is unlinked when an administrator corrects its number', async ({
    campus,
    student,
    administrator,
  }) => {
    await campus.request(administrator, 'PUT', `/admin/users/${student.id}/student-number`, {
      studentNumber: '999',
    });

    expect(await getProfile(campus, student)).toMatchObject({ studentNumber: '999', rosterLink: 'pending' });
  });

  test('follows a corrected number in the roster', async ({ campus, student, administrator }) => {
    await campus.request(administrator, 'PUT', `/admin/roster/${student.rosterEntryId}`, {
      studentNumber: '999',
      fullName: 'Siti',
      classGroup: 'TE-1A',
    });

    expect(await getProfile(campus, student)).toMatchObject({ studentNumber: '999', rosterLink: 'linked' });
  });
});
